import { endPeriods, type ActivePeriod } from './activePeriods';
import {
  addDaysToDate,
  getWeekday,
  WEEKDAYS,
  type Instant,
  type IsoDate,
  type WallTime,
} from './businessDay';
import type { CleaningFrequency } from './enums';

export const MAX_DAY_OF_MONTH = 31;

export interface Recurrence {
  frequency: CleaningFrequency;
  /** Ignored when frequency is per_service. */
  dueTime: WallTime;
  weekdays: number[];
  dayOfMonth: number | null;
}

/** The recurrence that applies to the due times within a period. */
export interface ScheduleVersion extends Recurrence, ActivePeriod {}

/** Sorts weekdays and clears the fields that frequency does not use. */
export function normalizeRecurrence(recurrence: Recurrence): Recurrence {
  const { frequency, dueTime, weekdays, dayOfMonth } = recurrence;
  return {
    frequency,
    dueTime,
    weekdays: frequency === 'weekly' ? WEEKDAYS.filter(weekday => weekdays.includes(weekday)) : [],
    dayOfMonth: frequency === 'monthly' ? dayOfMonth : null,
  };
}

function isSameRecurrence(first: Recurrence, second: Recurrence): boolean {
  return JSON.stringify(normalizeRecurrence(first)) === JSON.stringify(normalizeRecurrence(second));
}

/** Returns versions after task is saved at changedAt. Nothing before changedAt changes. */
export function getScheduleVersions(
  versions: ScheduleVersion[],
  task: Recurrence & { active: boolean },
  changedAt: Instant,
): ScheduleVersion[] {
  const openVersion = versions.find(version => version.until === null);
  if (task.active && openVersion && isSameRecurrence(openVersion, task)) {
    return versions;
  }
  const endedVersions = endPeriods(versions, changedAt);
  return task.active
    ? [...endedVersions, { ...normalizeRecurrence(task), from: changedAt, until: null }]
    : endedVersions;
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** Returns true when recurrence falls on date, whether or not the establishment is open. */
export function isRecurrenceDate(recurrence: Recurrence, date: IsoDate): boolean {
  if (recurrence.frequency === 'weekly') {
    return recurrence.weekdays.includes(getWeekday(date));
  }
  if (recurrence.frequency === 'monthly') {
    const dueDay = recurrence.dayOfMonth ?? 1;
    const isMonthEnd = getDayOfMonth(addDaysToDate(date, 1)) === 1;
    return isMonthEnd ? dueDay >= getDayOfMonth(date) : dueDay === getDayOfMonth(date);
  }
  return true;
}
