import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import OilLogDetail from './OilLogDetail';

export default function OilLogDetailScreen({ route }: ScreenProps<'OilLogDetail'>) {
  return (
    <RecordLoader table="oilLogs" recordId={route.params.oilLogId}>
      {log => <OilLogDetail log={log} />}
    </RecordLoader>
  );
}
