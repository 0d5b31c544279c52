import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import ReceptionDetail from './ReceptionDetail';

export default function ReceptionDetailScreen({ route }: ScreenProps<'ReceptionDetail'>) {
  return (
    <RecordLoader table="receptions" recordId={route.params.receptionId}>
      {reception => <ReceptionDetail reception={reception} />}
    </RecordLoader>
  );
}
