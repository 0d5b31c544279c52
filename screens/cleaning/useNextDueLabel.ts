import type { ScheduledTask } from '../../domain/cleaningOccurrences';
import { useCleaningSchedule } from '../../hooks/cleaning/useCleaningPlan';
import { useNow } from '../../hooks/useNow';
import { findNextDueAt } from '../../services/selectors/upcomingCleaning';
import { formatDayAndTime } from './itemLabels';

/** Returns the words that follow « échéance : », such as `demain à 10 h`. */
export function useNextDueLabel(task: ScheduledTask, formatDueAt = formatDayAndTime): string {
  const now = useNow();
  const schedule = useCleaningSchedule();
  const dueAt = findNextDueAt(task, schedule, now);
  return dueAt ? formatDueAt(dueAt, now, schedule.timeZone) : 'à la réouverture';
}
