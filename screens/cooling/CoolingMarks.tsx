import type { CoolingCycle } from '../../services/api/types';
import { getMarkedEntry } from '../../services/selectors/cooling';
import RecordMarks from '../records/RecordMarks';

interface CoolingMarksProps {
  cycle: CoolingCycle;
  hasRefusalBanner?: boolean;
}

export default function CoolingMarks({ cycle, hasRefusalBanner }: CoolingMarksProps) {
  return (
    <RecordMarks
      table="coolingCycles"
      hasRefusalBanner={hasRefusalBanner}
      {...getMarkedEntry(cycle)}
    />
  );
}
