import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import ReadingEditForm from './ReadingEditForm';

export default function ReadingEditScreen({ route }: ScreenProps<'ReadingEdit'>) {
  return (
    <RecordLoader table="tempReadings" recordId={route.params.readingId}>
      {reading => <ReadingEditForm reading={reading} editReason={route.params.editReason} />}
    </RecordLoader>
  );
}
