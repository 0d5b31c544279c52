import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import ReadingDetail from './ReadingDetail';

export default function ReadingDetailScreen({ route }: ScreenProps<'ReadingDetail'>) {
  return (
    <RecordLoader table="tempReadings" recordId={route.params.readingId}>
      {reading => <ReadingDetail reading={reading} />}
    </RecordLoader>
  );
}
