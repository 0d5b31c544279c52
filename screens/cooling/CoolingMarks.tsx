import { isLateEntry } from '../../domain/recordRules';
import type { CoolingCycle } from '../../services/api/types';
import RecordMarks from '../records/RecordMarks';

/** RecordMarks for a cycle, which is a « Saisie différée » when its start or its end was entered late. */
export default function CoolingMarks({ cycle }: { cycle: CoolingCycle }) {
  const { endAt, endEnteredAt } = cycle;
  if (endAt !== null && endEnteredAt !== null && isLateEntry(endAt, endEnteredAt)) {
    const endEntry = { ...cycle, createdAt: endEnteredAt };
    return <RecordMarks table="coolingCycles" record={endEntry} recordedAt={endAt} />;
  }
  return <RecordMarks table="coolingCycles" record={cycle} recordedAt={cycle.startAt} />;
}
