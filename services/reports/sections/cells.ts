import memoize from 'lodash/memoize';
import { getWeekday, type Instant, type IsoDate } from '../../../domain/businessDay';
import { formatDate, formatTemperature, formatWallTime } from '../../../domain/frenchFormat';
import { getWallClock } from '../../../domain/wallClock';
import { formatWeekday } from '../../../utils/dateLabels';
import type { Cell, StyledCell } from '../pdf/table';

const formatShortWeekday = memoize((weekday: number) => formatWeekday(weekday, 'EEE'));

/** Formats `08/01 ven.`. The page's header gives the year. */
export function formatDay(date: IsoDate): string {
  return `${formatDate(date).slice(0, 5)} ${formatShortWeekday(getWeekday(date))}`;
}

export function buildInstantCell(instant: Instant, timeZone: string): StyledCell {
  const { date, time } = getWallClock(instant, timeZone);
  return { text: formatDate(date), detail: formatWallTime(time) };
}

/** An out-of-range value is white on a dark fill, which survives a black-and-white print. */
export function buildTemperatureCell(tempC: number, isAlert: boolean): StyledCell {
  return { text: formatTemperature(tempC), style: isAlert ? 'inverse' : 'strong' };
}

/** Builds a row of free text and marks across all columns but the first. It is omitted when empty. */
export function buildNoteRow(text: string | null, marks: string, columnCount: number): Cell[] {
  return ['', { text: text ?? '', detail: marks, columnSpan: columnCount - 1 }];
}
