import {
  addDaysToDate,
  addMinutesToInstant,
  getBusinessDate,
  getBusinessDayEnd,
  type Instant,
} from './businessDay';
import {
  listCleaningOccurrences,
  type CleaningOccurrence,
  type CleaningSchedule,
  type ScheduledTask,
} from './cleaningOccurrences';
import { getCleaningDeadline, MISSED_DELAY_MINUTES } from './cleaningStatus';

/** Bounds the memory and the lock time of one step of a catch-up. */
const MAX_STEP_DAY_COUNT = 31;

interface DetectionStep {
  /** The occurrences whose deadline is at or after checkFrom and before both now and nextCheckAt. */
  expiredOccurrences: CleaningOccurrence[];
  /** The checkFrom of the next step. When it precedes now, that step is already due. */
  nextCheckAt: Instant;
}

/** Returns one step of missed-task detection. Consecutive steps cover each deadline exactly once. */
export function getDetectionStep(
  tasks: ScheduledTask[],
  schedule: CleaningSchedule,
  checkFrom: Instant,
  now: Instant,
): DetectionStep {
  const { timeZone } = schedule;
  // A closure or a calendar can move checkFrom to long before the first task.
  const [planCreatedAt = now] = tasks.flatMap(task => task.scheduleVersions[0]?.from ?? []).sort();
  const firstDueAt = addMinutesToInstant(checkFrom, -MISSED_DELAY_MINUTES);
  const from = getBusinessDate(firstDueAt > planCreatedAt ? firstDueAt : planCreatedAt, timeZone);
  const isCatchingUp = addDaysToDate(from, 1) < getBusinessDate(now, timeZone);
  const to = addDaysToDate(from, isCatchingUp ? MAX_STEP_DAY_COUNT - 1 : 1);
  const occurrences = listCleaningOccurrences(tasks, schedule, { from, to }).filter(
    occurrence => occurrence.deadline >= checkFrom,
  );
  return {
    expiredOccurrences: occurrences.filter(occurrence => occurrence.deadline < now),
    nextCheckAt:
      occurrences.find(occurrence => occurrence.deadline >= now)?.deadline ??
      getCleaningDeadline(getBusinessDayEnd(to, timeZone)),
  };
}
