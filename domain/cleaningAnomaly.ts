import { getAnomalyId, type AnomalyDraft } from './anomaly';
import type { Instant } from './businessDay';
import type { OccurrenceSnapshot } from './cleaningOccurrences';
import { getCleaningDeadline, type OccurrenceStatus } from './cleaningStatus';
import { formatDate } from './frenchFormat';

/** Returns the anomaly of a missed record or plan item, done late or not, and null for any other. */
export function getCleaningAnomaly(
  record: OccurrenceSnapshot & { id: string; status: OccurrenceStatus },
): AnomalyDraft | null {
  if (record.status !== 'missed') {
    return null;
  }
  return {
    id: getAnomalyId('cleaning', record.id),
    sourceType: 'cleaning',
    sourceId: record.id,
    equipmentId: null,
    title: `Nettoyage manqué : ${record.taskName}`,
    description: `La tâche « ${record.taskName} » (${record.zone}) du ${formatDate(record.dueDate)} n’a pas été faite à temps.`,
    openedAt: getCleaningDeadline(record.dueAt),
  };
}

/** Returns the fields of the corrective action that a task done late adds to its anomaly. */
export function getLateCleaningAction(recordId: string, doneAt: Instant, userId: string) {
  return {
    anomalyId: getAnomalyId('cleaning', recordId),
    type: 'recleaned' as const,
    description: 'Tâche faite en retard.',
    photoKey: null,
    at: doneAt,
    userId,
  };
}
