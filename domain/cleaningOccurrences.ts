import { isActiveAt } from './activePeriods';
import {
  addDaysToDate,
  getBusinessInstant,
  listDates,
  type DateRange,
  type Instant,
  type IsoDate,
} from './businessDay';
import {
  isOpenDay,
  listMealServices,
  type Closure,
  type Schedule,
  type ScheduledMealService,
} from './calendar';
import { getAvailableAt } from './cleaningAvailability';
import { isRecurrenceDate, MAX_DAY_OF_MONTH, type ScheduleVersion } from './cleaningSchedule';
import { getCleaningDeadline } from './cleaningStatus';

/** A Schedule whose closures have their time of declaration. */
export interface CleaningSchedule extends Schedule {
  closures: (Closure & { createdAt: Instant })[];
}

export interface ScheduledTask {
  id: string;
  name: string;
  zone: string;
  scheduleVersions: ScheduleVersion[];
  deletedAt: Instant | null;
}

export interface OccurrenceKey {
  taskId: string;
  /** A business date. */
  dueDate: IsoDate;
  mealServiceId: string | null;
}

/** The fields that a record copies from its occurrence. */
export interface OccurrenceSnapshot extends OccurrenceKey {
  taskName: string;
  zone: string;
  dueAt: Instant;
}

export interface CleaningOccurrence extends OccurrenceSnapshot {
  /** Also the id of its record. */
  id: string;
  /** The first instant at which it can be done. */
  availableAt: Instant;
  /** It is missed after this instant. */
  deadline: Instant;
  mealServiceName: string | null;
}

interface DueSlot {
  dueAt: Instant;
  mealService?: ScheduledMealService;
}

export function getCleaningRecordId({ taskId, dueDate, mealServiceId }: OccurrenceKey): string {
  return mealServiceId ? `${taskId}:${dueDate}:${mealServiceId}` : `${taskId}:${dueDate}`;
}

export function parseDueDate(recordId: string): IsoDate | undefined {
  return /:(\d{4}-\d\d-\d\d)(:[\w-]+)?$/.exec(recordId)?.[1];
}

export function getOccurrenceSnapshot(source: OccurrenceSnapshot): OccurrenceSnapshot {
  const { taskId, dueDate, mealServiceId, taskName, zone, dueAt } = source;
  return { taskId, dueDate, mealServiceId, taskName, zone, dueAt };
}

/** Ignores the calendars that take effect after dueAt, so they neither add nor remove an occurrence. */
function isOpenAt(schedule: Schedule, date: IsoDate, dueAt: Instant): boolean {
  const calendars = schedule.calendars.filter(calendar => calendar.effectiveFrom <= dueAt);
  return isOpenDay({ ...schedule, calendars }, date);
}

/**
 * Returns true when version fell on one of the closed days that directly precede date. A closure
 * declared after dueAt moves nothing, because nobody could have done the moved occurrence.
 */
function hasMovedOccurrence(
  version: ScheduleVersion,
  schedule: CleaningSchedule,
  date: IsoDate,
  dueAt: Instant,
): boolean {
  const closures = schedule.closures.filter(closure => closure.createdAt <= dueAt);
  for (let dayCount = 1; dayCount <= MAX_DAY_OF_MONTH; dayCount++) {
    const earlierDate = addDaysToDate(date, -dayCount);
    const earlierDueAt = getBusinessInstant(earlierDate, version.dueTime, schedule.timeZone);
    if (
      earlierDueAt < version.from ||
      isOpenAt({ ...schedule, closures }, earlierDate, earlierDueAt)
    ) {
      return false;
    }
    if (isRecurrenceDate(version, earlierDate)) {
      return true;
    }
  }
  return false;
}

function listDueSlots(
  version: ScheduleVersion,
  schedule: CleaningSchedule,
  date: IsoDate,
  mealServices: ScheduledMealService[],
): DueSlot[] {
  if (version.frequency === 'per_service') {
    return mealServices
      .filter(mealService => isActiveAt([version], mealService.endAt))
      .map(mealService => ({ dueAt: mealService.endAt, mealService }));
  }
  const dueAt = getBusinessInstant(date, version.dueTime, schedule.timeZone);
  const isDue =
    isActiveAt([version], dueAt) &&
    (isRecurrenceDate(version, date) || hasMovedOccurrence(version, schedule, date, dueAt)) &&
    isOpenAt(schedule, date, dueAt);
  return isDue ? [{ dueAt }] : [];
}

function listTaskOccurrences(
  task: ScheduledTask,
  schedule: CleaningSchedule,
  dueDate: IsoDate,
  mealServices: ScheduledMealService[],
): CleaningOccurrence[] {
  const occurrences: CleaningOccurrence[] = [];
  for (const version of task.scheduleVersions) {
    for (const { dueAt, mealService } of listDueSlots(version, schedule, dueDate, mealServices)) {
      const key = { taskId: task.id, dueDate, mealServiceId: mealService?.id ?? null };
      const id = getCleaningRecordId(key);
      const deadline = getCleaningDeadline(dueAt);
      const isDeleted = task.deletedAt !== null && task.deletedAt <= deadline;
      // When a task is postponed after its due time, the occurrence of the earlier version remains.
      if (!isDeleted && !occurrences.some(occurrence => occurrence.id === id)) {
        occurrences.push({
          ...key,
          id,
          taskName: task.name,
          zone: task.zone,
          dueAt,
          deadline,
          availableAt: getAvailableAt(version.frequency, { dueDate, dueAt }, schedule.timeZone),
          mealServiceName: mealService?.name ?? null,
        });
      }
    }
  }
  return occurrences;
}

/** Returns each occurrence whose business date is in range exactly once, ordered by dueAt. */
export function listCleaningOccurrences(
  tasks: ScheduledTask[],
  schedule: CleaningSchedule,
  range: DateRange,
): CleaningOccurrence[] {
  return listDates(range).flatMap(date => {
    const mealServices = listMealServices(schedule, date);
    return tasks
      .flatMap(task => listTaskOccurrences(task, schedule, date, mealServices))
      .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt));
  });
}
