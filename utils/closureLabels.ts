import { countDaysBetween } from '../domain/businessDay';
import type { Closure } from '../domain/calendar';
import { formatCount, formatDate } from '../domain/frenchFormat';
import { formatPeriod } from './dateLabels';

type ClosureDates = Pick<Closure, 'startDate' | 'endDate'>;

export function formatClosureDates({ startDate, endDate }: ClosureDates): string {
  if (endDate === null) {
    return `À partir du ${formatDate(startDate)}`;
  }
  return formatPeriod({ from: startDate, to: endDate });
}

export function formatClosureDuration({ startDate, endDate }: ClosureDates): string {
  return endDate === null
    ? 'jusqu’à nouvel ordre'
    : formatCount(countDaysBetween(startDate, endDate) + 1, 'jour');
}
