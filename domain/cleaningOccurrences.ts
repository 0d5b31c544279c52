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

/** A Schedule whose closures have their time of declaration. An edit is a new declaration. */
export interface CleaningSchedule extends Schedule {
  closures: (Closure & { createdAt: Instant; editedAt: Instant | null })[];
}

export interface ScheduledTask {
  id: string;
  name: string;
  zone: string;
  scheduleVersions: ScheduleVersion[];
  deletedAt: Instant | null;
}

interface OccurrenceKey {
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

/** What all tasks share on one date. */
interface DayContext {
  date: IsoDate;
  timeZone: string;
  mealServices: ScheduledMealService[];
  /**
   * Ignores the calendars that take effect after dueAt, so they neither add nor remove an occurrence,
   * and the closures declared after declaredBy.
   */
  isOpen: (dueDate: IsoDate, dueAt: Instant, declaredBy?: Instant) => boolean;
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

/**
 * Returns true when version fell on one of the closed days that directly precede date. A closure
 * declared after dueAt moves nothing, because nobody could have done the moved occurrence.
 */
function hasMovedOccurrence(
  version: ScheduleVersion,
  { date, timeZone, isOpen }: DayContext,
  dueAt: Instant,
): boolean {
  for (let dayCount = 1; dayCount <= MAX_DAY_OF_MONTH; dayCount++) {
    const earlierDate = addDaysToDate(date, -dayCount);
    const earlierDueAt = getBusinessInstant(earlierDate, version.dueTime, timeZone);
    if (earlierDueAt < version.from || isOpen(earlierDate, earlierDueAt, dueAt)) {
      return false;
    }
    if (isRecurrenceDate(version, earlierDate)) {
      return true;
    }
  }
  return false;
}

function listDueSlots(version: ScheduleVersion, day: DayContext): DueSlot[] {
  if (version.frequency === 'per_service') {
    return day.mealServices
      .filter(mealService => isActiveAt([version], mealService.endAt))
      .map(mealService => ({ dueAt: mealService.endAt, mealService }));
  }
  const dueAt = getBusinessInstant(day.date, version.dueTime, day.timeZone);
  const isDue =
    isActiveAt([version], dueAt) &&
    day.isOpen(day.date, dueAt) &&
    (isRecurrenceDate(version, day.date) || hasMovedOccurrence(version, day, dueAt));
  return isDue ? [{ dueAt }] : [];
}

function listTaskOccurrences(task: ScheduledTask, day: DayContext): CleaningOccurrence[] {
  const { id: taskId, name: taskName, zone } = task;
  const dueDate = day.date;
  const occurrences: CleaningOccurrence[] = [];
  for (const version of task.scheduleVersions) {
    for (const { dueAt, mealService } of listDueSlots(version, day)) {
      const mealServiceId = mealService?.id ?? null;
      const id = getCleaningRecordId({ taskId, dueDate, mealServiceId });
      const deadline = getCleaningDeadline(dueAt);
      const isDeleted = task.deletedAt !== null && task.deletedAt <= deadline;
      // When a task is postponed after its due time, the occurrence of the earlier version remains.
      if (!isDeleted && !occurrences.some(occurrence => occurrence.id === id)) {
        occurrences.push({
          id,
          taskId,
          taskName,
          zone,
          dueDate,
          dueAt,
          deadline,
          availableAt: getAvailableAt(version.frequency, { dueDate, dueAt }, day.timeZone),
          mealServiceId,
          mealServiceName: mealService?.name ?? null,
        });
      }
    }
  }
  return occurrences;
}

function createDayContext(schedule: CleaningSchedule, date: IsoDate): DayContext {
  const { timeZone } = schedule;
  // Most tasks share a due time, and isOpenDay dominates the cost of a plan.
  const memoizedResults = new Map<string, boolean>();

  function isOpen(dueDate: IsoDate, dueAt: Instant, declaredBy?: Instant): boolean {
    const key = `${dueAt} ${declaredBy}`;
    let result = memoizedResults.get(key);
    if (result === undefined) {
      const calendars = schedule.calendars.filter(({ effectiveFrom }) => effectiveFrom <= dueAt);
      const closures = schedule.closures.filter(
        ({ createdAt, editedAt }) => !declaredBy || (editedAt ?? createdAt) <= declaredBy,
      );
      result = isOpenDay({ timeZone, calendars, closures }, dueDate);
      memoizedResults.set(key, result);
    }
    return result;
  }

  return { date, timeZone, mealServices: listMealServices(schedule, date), isOpen };
}

/** Returns each occurrence whose business date is in range exactly once, ordered by dueAt. */
export function listCleaningOccurrences(
  tasks: ScheduledTask[],
  schedule: CleaningSchedule,
  range: DateRange,
): CleaningOccurrence[] {
  return listDates(range).flatMap(date => {
    const day = createDayContext(schedule, date);
    return tasks
      .flatMap(task => listTaskOccurrences(task, day))
      .sort(
        (first, second) => Number(first.dueAt > second.dueAt) - Number(first.dueAt < second.dueAt),
      );
  });
}
