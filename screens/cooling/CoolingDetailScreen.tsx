import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import CoolingDetail from './CoolingDetail';

export default function CoolingDetailScreen({ route }: ScreenProps<'CoolingDetail'>) {
  return (
    <RecordLoader table="coolingCycles" recordId={route.params.cycleId}>
      {cycle => <CoolingDetail cycle={cycle} />}
    </RecordLoader>
  );
}
