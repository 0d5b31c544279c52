import type { CoolingCycle } from '../../services/api/types';
import { getMarkedEntry } from '../../services/selectors/cooling';
import RecordMarks from '../records/RecordMarks';

export default function CoolingMarks({ cycle }: { cycle: CoolingCycle }) {
  return <RecordMarks table="coolingCycles" {...getMarkedEntry(cycle)} />;
}
