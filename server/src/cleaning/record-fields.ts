import { getBusinessDayEnd, getBusinessInstant, type Instant } from '@domain/businessDay';
import { listMealServices, type Schedule } from '@domain/calendar';
import { getEarliestDoneAt } from '@domain/cleaningAvailability';
import type { OccurrenceSnapshot } from '@domain/cleaningOccurrences';
import { getCleaningDeadline, getEntryStatus } from '@domain/cleaningStatus';
import { ApiError } from '../common/api-error';
import type { RowFields, RowWrite } from '../sync/table-handler';
import { capInstant } from '../sync/write-rules';
import type { CleaningRecordPayloadDto } from './dto/cleaning-record-payload.dto';
import type { CleaningRecord } from './entities/cleaning-record.entity';
import type { CleaningTask } from './entities/cleaning-task.entity';

export type RecordWrite = RowWrite<CleaningRecord, CleaningRecordPayloadDto>;

/** An entry that replaces another brings its own createdAt, which starts its 24-hour edit window. */
export type RecordFields = RowFields<CleaningRecord> & { createdAt: Instant };

/** Returns the occurrence as the sender saw it. The current plan fills what the payload omits. */
export function getPayloadSnapshot(
  { payload, current }: RecordWrite,
  task: CleaningTask,
  schedule: Schedule,
): OccurrenceSnapshot {
  const { id, taskId, dueDate } = payload;
  const mealServiceId = id.slice(`${taskId}:${dueDate}:`.length) || null;
  const dueAt =
    payload.dueAt ??
    current?.dueAt ??
    listMealServices(schedule, dueDate).find(service => service.id === mealServiceId)?.endAt ??
    getBusinessInstant(dueDate, task.dueTime, schedule.timeZone);
  return {
    taskId,
    dueDate,
    mealServiceId,
    taskName: payload.taskName ?? current?.taskName ?? task.name,
    zone: payload.zone ?? current?.zone ?? task.zone,
    dueAt: capInstant(dueAt, getBusinessDayEnd(dueDate, schedule.timeZone)),
  };
}

function getDoneAt({ payload, writtenAt }: RecordWrite, now: Instant): Instant | null {
  if (payload.status === 'not_done' || (payload.status === 'missed' && !payload.doneAt)) {
    return null;
  }
  return capInstant(payload.doneAt ?? writtenAt, now);
}

/** Returns the record that write describes, with the status that the server computes. */
export function buildRecordFields(
  write: RecordWrite,
  snapshot: OccurrenceSnapshot,
  { userId, createdAt }: Pick<CleaningRecord, 'userId' | 'createdAt'>,
  now: Instant,
): RecordFields {
  const { payload, current, writtenAt } = write;
  const doneAt = getDoneAt(write, now);
  const reason = payload.reason?.trim() ?? null;
  if (payload.status === 'not_done' && reason === null) {
    throw new ApiError('REASON_REQUIRED', 'reason is required when status is not_done');
  }
  const isDetectedMiss = doneAt === null && reason === null;
  const deadline = getCleaningDeadline(snapshot.dueAt);
  if (isDetectedMiss && now <= deadline) {
    throw new ApiError('INVALID_INPUT', `status cannot be missed before the deadline ${deadline}`);
  }
  const entry = { doneAt, reason, createdAt };
  // Only the job turns not_done into missed, because a closure may have cancelled the occurrence.
  const isMissRecorded = current?.status === 'missed' && current.deletedAt === null;
  return {
    ...snapshot,
    ...entry,
    status: getEntryStatus(snapshot.dueAt, entry, isMissRecorded ? now : writtenAt),
    comment: payload.comment ?? null,
    userId: isDetectedMiss ? null : userId,
  };
}

export function assertAvailable(fields: RecordFields, task: CleaningTask, timeZone: string): void {
  const availableAt = getEarliestDoneAt(task, fields, timeZone);
  if (fields.doneAt !== null && fields.doneAt < availableAt) {
    throw new ApiError(
      'INVALID_INPUT',
      `doneAt must not precede ${availableAt}, received ${fields.doneAt}`,
    );
  }
}
