import { addMinutesToInstant, getBusinessInstant } from '../../domain/businessDay';
import { DEFAULT_CALENDAR, DEFAULT_TIME_ZONE } from '../../domain/calendar';
import { getCleaningRecordId } from '../../domain/cleaningOccurrences';
import { getScheduleVersions } from '../../domain/cleaningSchedule';
import { getCleaningDeadline } from '../../domain/cleaningStatus';
import type { CleaningRecord, CleaningTask } from '../../services/api/types';
import { buildRowMetadata, TEST_DAY_START } from './establishment';

/** By default « Trancheuse », due daily at 10:00 and created at the start of TEST_NOW's day. */
export function buildCleaningTask(fields: Partial<CleaningTask> = {}): CleaningTask {
  const task: Omit<CleaningTask, 'scheduleVersions'> = {
    ...buildRowMetadata(fields.createdAt ?? TEST_DAY_START),
    zone: 'Préparation froide',
    name: 'Trancheuse',
    frequency: 'daily',
    dueTime: '10:00',
    weekdays: [],
    dayOfMonth: null,
    product: null,
    dose: null,
    contactTime: null,
    method: null,
    active: true,
    ...fields,
  };
  return { scheduleVersions: getScheduleVersions([], task, task.createdAt), ...task };
}

/**
 * By default done by staff 70 minutes before its due time on TEST_NOW's day. With status 'missed' and
 * no doneAt, it is the row that the server generates.
 */
export function buildCleaningRecord(
  task: CleaningTask,
  fields: Partial<CleaningRecord> = {},
): CleaningRecord {
  const { dueDate = '2027-01-08', mealServiceId = null, status = 'done' } = fields;
  const key = { taskId: task.id, dueDate, mealServiceId };
  const mealService = DEFAULT_CALENDAR.mealServices.find(({ id }) => id === mealServiceId);
  const dueTime = mealService?.endTime ?? task.dueTime;
  const dueAt = fields.dueAt ?? getBusinessInstant(dueDate, dueTime, DEFAULT_TIME_ZONE);
  const enteredAt = fields.doneAt ?? addMinutesToInstant(dueAt, -70);
  const isGenerated = status === 'missed' && !fields.doneAt;
  return {
    ...buildRowMetadata(isGenerated ? getCleaningDeadline(dueAt) : enteredAt),
    ...key,
    id: getCleaningRecordId(key),
    taskName: task.name,
    zone: task.zone,
    dueAt,
    status,
    doneAt: status === 'done' ? enteredAt : null,
    reason: status === 'not_done' ? 'Matériel non utilisé' : null,
    comment: null,
    userId: isGenerated ? null : 'staff',
    ...fields,
  };
}
