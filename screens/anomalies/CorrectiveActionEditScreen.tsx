import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import CorrectiveActionEditForm from './CorrectiveActionEditForm';

export default function CorrectiveActionEditScreen({ route }: ScreenProps<'CorrectiveActionEdit'>) {
  const { actionId, editReason } = route.params;
  return (
    <RecordLoader table="correctiveActions" recordId={actionId}>
      {action => <CorrectiveActionEditForm action={action} editReason={editReason} />}
    </RecordLoader>
  );
}
