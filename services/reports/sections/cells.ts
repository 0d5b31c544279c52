import memoize from 'lodash/memoize';
import { getAnomalyId } from '../../../domain/anomaly';
import { getWeekday, type Instant, type IsoDate } from '../../../domain/businessDay';
import type { AnomalySourceType } from '../../../domain/enums';
import { formatDate, formatTemperature, formatWallTime } from '../../../domain/frenchFormat';
import { getWallClock } from '../../../domain/wallClock';
import { formatWeekday } from '../../../utils/dateLabels';
import type { Cell, StyledCell } from '../pdf/table';
import type { ReportData } from '../reportData';
import { listActionLines } from '../reportLabels';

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

/** Builds the row of the corrective actions taken for a record. It is omitted when there is none. */
export function buildActionRow(
  data: ReportData,
  sourceType: AnomalySourceType,
  sourceId: string,
  columnCount: number,
): Cell[] {
  const lines = listActionLines(data, getAnomalyId(sourceType, sourceId));
  return buildNoteRow(lines.map(line => `Action corrective : ${line}`).join('\n'), '', columnCount);
}
