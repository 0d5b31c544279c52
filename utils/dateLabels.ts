import { format } from 'date-fns/format';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import {
  countDaysBetween,
  type DateRange,
  type Instant,
  type IsoDate,
} from '../domain/businessDay';
import { formatDate, formatWallTime } from '../domain/frenchFormat';
import { getWallClock } from '../domain/wallClock';

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'hier', 0: 'aujourd’hui', 1: 'demain' };

/** Formats date in French with a date-fns pattern. */
export function formatDatePattern(date: IsoDate, pattern: string): string {
  return format(parseISO(`${date}T12:00`), pattern, { locale: fr });
}

/** Formats `vendredi 8 janvier`, with the year when it differs from that of today. */
export function formatLongDate(date: IsoDate, today: IsoDate = date): string {
  const dayPattern = date.endsWith('-01') ? "'1er'" : 'd';
  const yearPattern = date.slice(0, 4) === today.slice(0, 4) ? '' : ' yyyy';
  return formatDatePattern(date, `EEEE ${dayPattern} MMMM${yearPattern}`);
}

/** Formats `Du 02/01/2027 au 08/01/2027`, or `Le 08/01/2027` for a single date. */
export function formatPeriod({ from, to }: DateRange): string {
  return from === to ? `Le ${formatDate(from)}` : `Du ${formatDate(from)} au ${formatDate(to)}`;
}

/** Formats an ISO weekday as `lundi`, or as `lun.` with the pattern `EEE`. */
export function formatWeekday(weekday: number, pattern = 'EEEE'): string {
  // 2024-01-01 is a Monday.
  return formatDatePattern(`2024-01-0${weekday}`, pattern);
}

/** Formats `aujourd’hui`, `hier`, `demain` or `lundi 4 janvier`. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  return RELATIVE_DAY_LABELS[countDaysBetween(today, date)] ?? formatLongDate(date, today);
}

/** Formats `aujourd’hui à 8 h 12`, `hier à 18 h` or `le 04/01/2027 à 9 h 05`. */
export function formatRelativeTime(instant: Instant, now: Instant, timeZone: string): string {
  const { date, time } = getWallClock(instant, timeZone);
  const dayLabel =
    RELATIVE_DAY_LABELS[countDaysBetween(getWallClock(now, timeZone).date, date)] ??
    `le ${formatDate(date)}`;
  return `${dayLabel} à ${formatWallTime(time)}`;
}
