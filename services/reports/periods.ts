import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import {
  addDaysToDate,
  getTrailingRange,
  type DateRange,
  type IsoDate,
} from '../../domain/businessDay';

export type PeriodPreset = 'last7Days' | 'last30Days' | 'thisMonth' | 'lastMonth' | 'last3Months';

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: 'date' });
}

export function getPresetRange(preset: PeriodPreset, today: IsoDate): DateRange {
  const monthStart = getMonthStart(today);
  switch (preset) {
    case 'last7Days':
      return getTrailingRange(today, 7);
    case 'last30Days':
      return getTrailingRange(today, 30);
    case 'thisMonth':
      return { from: monthStart, to: today };
    case 'lastMonth':
      return { from: addMonthsToDate(monthStart, -1), to: addDaysToDate(monthStart, -1) };
    case 'last3Months':
      return { from: addDaysToDate(addMonthsToDate(today, -3), 1), to: today };
  }
}

/** Cuts range at each month boundary. */
export function listMonthRanges(range: DateRange): DateRange[] {
  const months: DateRange[] = [];
  let { from } = range;
  while (from <= range.to) {
    const nextMonthStart = addMonthsToDate(getMonthStart(from), 1);
    months.push({
      from,
      to: nextMonthStart > range.to ? range.to : addDaysToDate(nextMonthStart, -1),
    });
    from = nextMonthStart;
  }
  return months;
}
