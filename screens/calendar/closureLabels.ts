import { countDaysBetween } from '../../domain/businessDay';
import type { Closure } from '../../domain/calendar';
import { formatCount, formatDate } from '../../domain/frenchFormat';

type ClosureDates = Pick<Closure, 'startDate' | 'endDate'>;

export function formatClosureDates({ startDate, endDate }: ClosureDates): string {
  if (endDate === null) {
    return `À partir du ${formatDate(startDate)}`;
  }
  return startDate === endDate
    ? `Le ${formatDate(startDate)}`
    : `Du ${formatDate(startDate)} au ${formatDate(endDate)}`;
}

export function formatClosureDuration({ startDate, endDate }: ClosureDates): string {
  return endDate === null
    ? 'jusqu’à nouvel ordre'
    : formatCount(countDaysBetween(startDate, endDate) + 1, 'jour');
}
