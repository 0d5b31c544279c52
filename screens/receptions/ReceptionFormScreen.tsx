import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import ReceptionForm from './ReceptionForm';

export default function ReceptionFormScreen(props: ScreenProps<'ReceptionForm'>) {
  const receptionId = props.route.params?.receptionId;
  if (!receptionId) {
    return <ReceptionForm {...props} />;
  }
  return (
    <RecordLoader table="receptions" recordId={receptionId}>
      {reception => <ReceptionForm {...props} reception={reception} />}
    </RecordLoader>
  );
}
