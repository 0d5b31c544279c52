import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import RecordForm from './RecordForm';

export default function CleaningRecordFormScreen({ route }: ScreenProps<'CleaningRecordForm'>) {
  const { recordId, editReason } = route.params;
  return (
    <RecordLoader table="cleaningRecords" recordId={recordId}>
      {record => <RecordForm record={record} editReason={editReason} />}
    </RecordLoader>
  );
}
