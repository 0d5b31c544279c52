import upperFirst from 'lodash/upperFirst';
import { getBusinessDate, type Instant } from '../domain/businessDay';
import { formatRelativeDate } from '../utils/dateLabels';
import { useTimeZone } from './useEstablishment';
import { useToday } from './useNow';

/** Returns a function from an instant to the title of its business day, such as « Hier ». */
export function useDayTitles(): (instant: Instant) => string {
  const timeZone = useTimeZone();
  const today = useToday();
  return instant => upperFirst(formatRelativeDate(getBusinessDate(instant, timeZone), today));
}
