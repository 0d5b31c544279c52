import { tzOffset } from '@date-fns/tz';
import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';

/** An instant in `Date.toISOString()` form. Instants compare correctly as strings. */
export type Instant = string;
/** A calendar date, `yyyy-MM-dd`. */
export type IsoDate = string;
/** A wall-clock time, `HH:mm`. */
export type WallTime = string;

/** Business dates; both bounds are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const BUSINESS_DAY_START: WallTime = '04:00';
export const WALL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
/** ISO weekday numbers: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

export function listDates({ from, to }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    addDaysToDate(from, index),
  );
}

export function isDateInRange(date: IsoDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

/** Returns the range of dayCount dates that ends on lastDate. */
export function getTrailingRange(lastDate: IsoDate, dayCount: number): DateRange {
  return { from: addDaysToDate(lastDate, 1 - dayCount), to: lastDate };
}

export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function addMinutesToInstant(instant: Instant, minuteCount: number): Instant {
  return new Date(Date.parse(instant) + minuteCount * millisecondsInMinute).toISOString();
}

/** Returns the whole minutes from start to end, truncated toward zero. */
export function getElapsedMinutes(start: Instant, end: Instant): number {
  return Math.trunc((Date.parse(end) - Date.parse(start)) / millisecondsInMinute);
}

/** Returns the minutes since the midnight that starts the business date: `00:30` follows `23:00`. */
export function getBusinessMinute(time: WallTime): number {
  const minute = Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
  return time < BUSINESS_DAY_START ? minute + minutesInDay : minute;
}

// A time zone conversion calls Intl several times, which dominates list rendering on Hermes.
const MAX_MEMOIZED_INSTANT_COUNT = 20_000;
const memoizedInstants = new Map<string, Instant>();

/** Returns the instant of time on businessDate. A time before 04:00 is on the next calendar day. */
export function getBusinessInstant(
  businessDate: IsoDate,
  time: WallTime,
  timeZone: string,
): Instant {
  const key = `${businessDate} ${time} ${timeZone}`;
  let instant = memoizedInstants.get(key);
  if (instant === undefined) {
    const calendarDate = time < BUSINESS_DAY_START ? addDaysToDate(businessDate, 1) : businessDate;
    instant = getZonedInstant(calendarDate, time, timeZone);
    if (memoizedInstants.size >= MAX_MEMOIZED_INSTANT_COUNT) {
      memoizedInstants.clear();
    }
    memoizedInstants.set(key, instant);
  }
  return instant;
}

/**
 * Returns the instant at which clocks in timeZone show time on calendarDate. Around a clock change,
 * a repeated time is its second occurrence and a skipped time moves forward. TZDate resolves a
 * repeated time according to the host's time zone, so a phone and the server would disagree.
 */
export function getZonedInstant(calendarDate: IsoDate, time: WallTime, timeZone: string): Instant {
  const wallClockAsUtc = `${calendarDate}T${time}:00.000Z`;
  function applyOffsetAt(instant: Instant): Instant {
    return addMinutesToInstant(wallClockAsUtc, -tzOffset(timeZone, new Date(instant)));
  }
  const estimate = applyOffsetAt(addMinutesToInstant(wallClockAsUtc, minutesInDay));
  return applyOffsetAt(estimate);
}

/** Returns the date of the 04:00-to-04:00 business day that contains instant. */
export function getBusinessDate(instant: Instant, timeZone: string): IsoDate {
  // UTC offsets lie between -12 h and +14 h, so the result is within one day of the UTC date.
  const utcDate = instant.slice(0, 10);
  if (instant < getBusinessDayStart(utcDate, timeZone)) {
    return addDaysToDate(utcDate, -1);
  }
  const nextDate = addDaysToDate(utcDate, 1);
  return instant < getBusinessDayStart(nextDate, timeZone) ? utcDate : nextDate;
}

export function getBusinessDayStart(date: IsoDate, timeZone: string): Instant {
  return getBusinessInstant(date, BUSINESS_DAY_START, timeZone);
}

/** Returns the exclusive end of the business day. */
export function getBusinessDayEnd(date: IsoDate, timeZone: string): Instant {
  return getBusinessDayStart(addDaysToDate(date, 1), timeZone);
}
