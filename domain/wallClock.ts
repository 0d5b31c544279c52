import { tzOffset } from '@date-fns/tz';
import { minutesInDay } from 'date-fns/constants';
import {
  addMinutesToInstant,
  BUSINESS_DAY_START,
  getBusinessDate,
  getBusinessDayEnd,
  getBusinessDayStart,
  getElapsedMinutes,
  type Instant,
  type IsoDate,
  type WallTime,
} from './businessDay';

/** Derives the offset from the memoized day bounds, so only days with a clock change call Intl. */
function getUtcOffsetMinutes(instant: Instant, timeZone: string): number {
  const date = getBusinessDate(instant, timeZone);
  const dayStart = getBusinessDayStart(date, timeZone);
  const hasClockChange =
    getElapsedMinutes(dayStart, getBusinessDayEnd(date, timeZone)) !== minutesInDay;
  return hasClockChange
    ? tzOffset(timeZone, new Date(instant))
    : getElapsedMinutes(dayStart, `${date}T${BUSINESS_DAY_START}:00.000Z`);
}

/** Returns the calendar date and time that clocks in timeZone show at instant. */
export function getWallClock(
  instant: Instant,
  timeZone: string,
): { date: IsoDate; time: WallTime } {
  const shifted = addMinutesToInstant(instant, getUtcOffsetMinutes(instant, timeZone));
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}
