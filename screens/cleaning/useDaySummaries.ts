import groupBy from 'lodash/groupBy';
import { listDates, type DateRange } from '../../domain/businessDay';
import { isOpenDay } from '../../domain/calendar';
import { useSchedule } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import { getDayResult, type DisplayedItem } from '../../services/selectors/cleaningResults';
import { formatLongDate } from '../../utils/dateLabels';
import { DAY_APPEARANCES } from './cleaningAppearance';

/** Returns each date of range with the appearance of its result and a label for screen readers. */
export function useDaySummaries(range: DateRange, items: DisplayedItem[]) {
  const schedule = useSchedule();
  const today = useToday();
  const itemsByDate = groupBy(items, 'dueDate');
  return listDates(range).map(date => {
    const appearance =
      DAY_APPEARANCES[getDayResult(itemsByDate[date] ?? [], isOpenDay(schedule, date))];
    const label = [formatLongDate(date), appearance?.label].filter(Boolean).join(', ');
    return { date, appearance, label, isToday: date === today, isFuture: date > today };
  });
}
