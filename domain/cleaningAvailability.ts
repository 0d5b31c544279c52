import {
  addDaysToDate,
  addMinutesToInstant,
  getBusinessDayStart,
  type Instant,
  type IsoDate,
} from './businessDay';
import type { Recurrence } from './cleaningSchedule';
import type { CleaningFrequency } from './enums';

export const EARLY_DAY_COUNT = 3;
export const PER_SERVICE_EARLY_MINUTES = 180;

interface DueTime {
  dueDate: IsoDate;
  dueAt: Instant;
}

/** Returns the first instant at which an occurrence can be done. */
export function getAvailableAt(
  frequency: CleaningFrequency,
  { dueDate, dueAt }: DueTime,
  timeZone: string,
): Instant {
  if (frequency === 'per_service') {
    return addMinutesToInstant(dueAt, -PER_SERVICE_EARLY_MINUTES);
  }
  const firstDate = frequency === 'daily' ? dueDate : addDaysToDate(dueDate, -EARLY_DAY_COUNT);
  return getBusinessDayStart(firstDate, timeZone);
}

/** Returns the lower bound of a record's doneAt, which may follow any frequency that task has had. */
export function getEarliestDoneAt(
  task: Recurrence & { scheduleVersions: Recurrence[] },
  record: DueTime,
  timeZone: string,
): Instant {
  return [task, ...task.scheduleVersions]
    .map(({ frequency }) => getAvailableAt(frequency, record, timeZone))
    .reduce((earliest, availableAt) => (availableAt < earliest ? availableAt : earliest));
}
