import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import CoolingEditForm from './CoolingEditForm';

export default function CoolingEditScreen({ route }: ScreenProps<'CoolingEdit'>) {
  return (
    <RecordLoader table="coolingCycles" recordId={route.params.cycleId}>
      {cycle => <CoolingEditForm cycle={cycle} editReason={route.params.editReason} />}
    </RecordLoader>
  );
}
