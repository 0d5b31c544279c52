import type { Instant } from './businessDay';
import {
  getOccurrenceSnapshot,
  type CleaningOccurrence,
  type OccurrenceSnapshot,
} from './cleaningOccurrences';
import {
  getCleaningDeadline,
  getOccurrenceStatus,
  isSettlingReason,
  type CleaningEntry,
  type OccurrenceStatus,
} from './cleaningStatus';
import type { CleaningStatus } from './enums';

interface StoredRecord extends OccurrenceSnapshot, CleaningEntry {
  id: string;
  status: CleaningStatus;
}

export interface PlanItem<Row> extends CleaningOccurrence {
  record: Row | null;
  status: OccurrenceStatus;
  /** True when it becomes missed at its deadline unless somebody does it. */
  isPending: boolean;
}

/** Only a « Non faite » whose reason does not settle the occurrence leaves its outcome open. */
export function isFinalRecord(record: StoredRecord): boolean {
  return record.status !== 'not_done' || isSettlingReason(record.reason);
}

/** A final record keeps its name, zone and due time, and outlives its occurrence. */
export function getRecordedOccurrence(
  record: StoredRecord,
  occurrence?: CleaningOccurrence,
): CleaningOccurrence {
  return {
    ...getOccurrenceSnapshot(record),
    id: record.id,
    deadline: getCleaningDeadline(record.dueAt),
    availableAt: occurrence?.availableAt ?? record.createdAt,
    mealServiceName: occurrence?.mealServiceName ?? null,
  };
}

/** Joins occurrences with the non-deleted records of the same dates. */
export function buildCleaningPlan<Row extends StoredRecord>(
  occurrences: CleaningOccurrence[],
  records: Row[],
  now: Instant,
): PlanItem<Row>[] {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const occurrencesById = new Map(occurrences.map(occurrence => [occurrence.id, occurrence]));
  for (const record of records.filter(isFinalRecord)) {
    occurrencesById.set(record.id, getRecordedOccurrence(record, occurrencesById.get(record.id)));
  }
  return [...occurrencesById.values()].map(occurrence => {
    const record = recordsById.get(occurrence.id) ?? null;
    const status = getOccurrenceStatus(occurrence.dueAt, record, now);
    const isPending = status !== 'missed' && !(record && isFinalRecord(record));
    return { ...occurrence, record, status, isPending };
  });
}

/** Returns true when item is missed and no record says so yet. */
export function isUnrecordedMiss(item: PlanItem<StoredRecord>): boolean {
  return item.status === 'missed' && item.record?.status !== 'missed';
}
