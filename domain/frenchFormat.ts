import { minutesInHour } from 'date-fns/constants';
import type { Instant, IsoDate, WallTime } from './businessDay';
import type { TemperatureLimits } from './temperature';
import { getWallClock } from './wallClock';

export const NBSP = '\u00a0';

/** Formats value with a decimal comma and U+2212 as the minus sign. */
export function formatDecimal(value: number, fractionDigitCount = 1): string {
  const digits = Math.abs(value).toFixed(fractionDigitCount);
  const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
  return sign + digits.replace('.', ',');
}

/** Formats value with one decimal, or none when it is an integer. */
export function formatNumber(value: number): string {
  return formatDecimal(value, Number.isInteger(value) ? 0 : 1);
}

/** Formats a measured temperature: `3,0 °C`. */
export function formatTemperature(tempC: number): string {
  return `${formatDecimal(tempC)}${NBSP}°C`;
}

/** Formats a threshold: `4 °C`. */
export function formatThreshold(tempC: number): string {
  return `${formatNumber(tempC)}${NBSP}°C`;
}

export function formatLimits({ minC, maxC }: TemperatureLimits): string {
  if (minC !== null && maxC !== null) {
    return `${formatNumber(minC)} à ${formatThreshold(maxC)}`;
  }
  if (maxC !== null) {
    return `${formatThreshold(maxC)} max`;
  }
  return minC !== null ? `${formatThreshold(minC)} min` : 'sans limite';
}

export function formatPercent(percent: number): string {
  return `${formatNumber(percent)}${NBSP}%`;
}

/** Returns the form of a noun that agrees with count. French uses the singular for 0 and 1. */
export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count < 2 ? singular : plural;
}

/** Formats a count and its noun: `1 393 relevés`. */
export function formatCount(count: number, singular: string, plural?: string): string {
  const groupedDigits = formatNumber(count).replace(/\B(?=(\d{3})+\b)/g, NBSP);
  return `${groupedDigits} ${pluralizeNoun(count, singular, plural)}`;
}

/** Formats `14:30` as `14 h 30` and `08:00` as `8 h`. */
export function formatWallTime(time: WallTime): string {
  const hours = `${Number(time.slice(0, 2))}${NBSP}h`;
  const minutes = time.slice(3);
  return minutes === '00' ? hours : `${hours}${NBSP}${minutes}`;
}

export function formatTime(instant: Instant, timeZone: string): string {
  return formatWallTime(getWallClock(instant, timeZone).time);
}

/** Formats `2027-01-08` as `08/01/2027`. */
export function formatDate(date: IsoDate): string {
  return date.split('-').reverse().join('/');
}

/** Formats an instant as `08/01/2027 à 14 h 30`. */
export function formatDateTime(instant: Instant, timeZone: string): string {
  const { date, time } = getWallClock(instant, timeZone);
  return `${formatDate(date)} à ${formatWallTime(time)}`;
}

/** Formats 40 as `40 min` and 95 as `1 h 35`. */
export function formatDuration(minuteCount: number): string {
  if (minuteCount < minutesInHour) {
    return `${minuteCount}${NBSP}min`;
  }
  const hours = `${Math.floor(minuteCount / minutesInHour)}${NBSP}h`;
  const minutes = minuteCount % minutesInHour;
  return minutes === 0 ? hours : `${hours}${NBSP}${String(minutes).padStart(2, '0')}`;
}

/** Joins items as a French enumeration: `a, b et c`. */
export function joinWithAnd(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} et ${items.at(-1)}`;
}
