import type { Instant } from '@domain/businessDay';
import { getOccurrenceSnapshot } from '@domain/cleaningOccurrences';
import { canUndoEntry, isSettlingReason } from '@domain/cleaningStatus';
import type { WriteDecision } from '../sync/table-handler';
import { assertCanEdit } from '../sync/write-rules';
import type { CleaningRecord } from './entities/cleaning-record.entity';
import { buildRecordFields, type RecordFields, type RecordWrite } from './record-fields';

/** Of two entries for one occurrence, the one with the higher precedence is kept. */
const PRECEDENCE = { detectedMiss: 0, notDone: 1, doneLate: 2, settled: 3, doneInTime: 4 };

function getPrecedence({ status, doneAt, reason }: RecordFields): number {
  if (doneAt !== null) {
    return status === 'done' ? PRECEDENCE.doneInTime : PRECEDENCE.doneLate;
  }
  if (status === 'not_done' && isSettlingReason(reason)) {
    return PRECEDENCE.settled;
  }
  return reason === null ? PRECEDENCE.detectedMiss : PRECEDENCE.notDone;
}

/**
 * Decides how write combines with the stored record of its occurrence. entry is write as a new record.
 * Phones share the record's id, so a write to an existing row is often a second entry and not an edit.
 */
export function evaluateRecordWrite(
  write: RecordWrite,
  entry: RecordFields,
  now: Instant,
): WriteDecision<CleaningRecord> {
  const { payload, current, user } = write;
  if (!current) {
    return { fields: entry };
  }
  const superseded = { fields: entry, isTransition: true, isSuperseded: true };

  if (!payload.deletedAt && !payload.editReason) {
    const currentPrecedence = current.deletedAt ? PRECEDENCE.detectedMiss : getPrecedence(current);
    if (getPrecedence(entry) > currentPrecedence) {
      return { fields: entry, isTransition: true, restoresRow: true };
    }
    const hasSameAuthor = (payload.userId ?? user.id) === current.userId;
    if (getPrecedence(entry) < currentPrecedence || !hasSameAuthor) {
      return superseded;
    }
  }
  // The sender corrects or undoes their own entry, which lost to a colleague's.
  if (payload.userId === user.id && current.userId !== user.id) {
    return superseded;
  }

  assertCanEdit(write);
  const isUndo = Boolean(payload.deletedAt) && !payload.editReason;
  // A detected miss has no author, so its first correction gives it one.
  const authorship = { userId: current.userId ?? user.id, createdAt: current.createdAt };
  return {
    fields: buildRecordFields(write, getOccurrenceSnapshot(current), authorship, now),
    isTransition: isUndo && canUndoEntry(current, user.id, write.writtenAt),
  };
}
