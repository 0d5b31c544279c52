import { getBusinessDayStart, type Instant, type IsoDate } from '@domain/businessDay';
import { upsertRows } from '../database/bulk-write';
import { capInstant } from '../sync/write-rules';
import type { WriteTransaction } from '../sync/write-transaction';
import { CleaningCheckpoint } from './entities/cleaning-checkpoint.entity';
import { loadSchedule, type StoredSchedule } from './stored-schedule';

/**
 * Returns the stored nextCheckAt, moved back to cover the schedule changes made since it was saved.
 * Returns null for an establishment that never had a task.
 */
export async function loadNextCheckAt(
  transaction: WriteTransaction,
  schedule: StoredSchedule,
): Promise<Instant | null> {
  const checkpoint = await transaction.createQuery(CleaningCheckpoint).getOne();
  if (!checkpoint) {
    return null;
  }
  return schedule.changes
    .filter(change => change.revision > checkpoint.scheduleRevision)
    .map(change => change.affectsFrom)
    .reduce(capInstant, checkpoint.nextCheckAt);
}

export function saveCheckpoint(
  transaction: WriteTransaction,
  schedule: StoredSchedule,
  nextCheckAt: Instant,
): Promise<void> {
  const scheduleRevision = Math.max(...schedule.changes.map(change => change.revision));
  return upsertRows(transaction.manager, CleaningCheckpoint, [
    { establishmentId: transaction.establishment.id, nextCheckAt, scheduleRevision },
  ]);
}

/** Makes missed-task detection examine deadline and every later one. */
export async function rewindCheckpoint(
  transaction: WriteTransaction,
  schedule: StoredSchedule,
  deadline: Instant,
): Promise<void> {
  const nextCheckAt = await loadNextCheckAt(transaction, schedule);
  await saveCheckpoint(transaction, schedule, capInstant(nextCheckAt ?? deadline, deadline));
}

/** Makes missed-task detection examine the earliest of dates, if any, and every later date. */
export async function rewindCheckpointToDates(
  transaction: WriteTransaction,
  dates: IsoDate[],
): Promise<void> {
  const [firstDate] = dates.toSorted();
  if (firstDate) {
    const schedule = await loadSchedule(transaction);
    await rewindCheckpoint(
      transaction,
      schedule,
      getBusinessDayStart(firstDate, schedule.timeZone),
    );
  }
}
