import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import OilChangeForm from './OilChangeForm';
import OilCheckForm from './OilCheckForm';

export default function OilLogEditScreen({ route }: ScreenProps<'OilLogEdit'>) {
  return (
    <RecordLoader table="oilLogs" recordId={route.params.oilLogId}>
      {log => {
        const Form = log.type === 'check' ? OilCheckForm : OilChangeForm;
        return <Form fryerId={log.fryerId} edit={{ log, reason: route.params.editReason }} />;
      }}
    </RecordLoader>
  );
}
