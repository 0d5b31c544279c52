import uniqBy from 'lodash/uniqBy';
import { addDaysToDate, getBusinessDate, type Instant } from '../../domain/businessDay';
import { EARLY_DAY_COUNT } from '../../domain/cleaningAvailability';
import {
  listCleaningOccurrences,
  type CleaningSchedule,
  type ScheduledTask,
} from '../../domain/cleaningOccurrences';
import { selectCleaningPlan, type CleaningItem, type CleaningRows } from './cleaning';
import { selectTimeZone } from './establishment';

const MAX_SEARCH_DAY_COUNT = 92;

/** Returns the next due time of task, or null when it has none within three months. */
export function findNextDueAt(
  task: ScheduledTask,
  schedule: CleaningSchedule,
  now: Instant,
): Instant | null {
  const today = getBusinessDate(now, schedule.timeZone);
  for (let dayCount = 0; dayCount <= MAX_SEARCH_DAY_COUNT; dayCount++) {
    const date = addDaysToDate(today, dayCount);
    const occurrences = listCleaningOccurrences([task], schedule, { from: date, to: date });
    const nextOccurrence = occurrences.find(occurrence => occurrence.dueAt >= now);
    if (nextOccurrence) {
      return nextOccurrence.dueAt;
    }
  }
  return null;
}

/** Returns the next item of each weekly or monthly task that can be done early and is not due today. */
export function selectEarlyItems(rows: CleaningRows, now: Instant): CleaningItem[] {
  const today = getBusinessDate(now, selectTimeZone(rows));
  const cleaningTasks = rows.cleaningTasks.filter(
    task => task.frequency === 'weekly' || task.frequency === 'monthly',
  );
  const range = { from: today, to: addDaysToDate(today, EARLY_DAY_COUNT) };
  return uniqBy(selectCleaningPlan({ ...rows, cleaningTasks }, range, now), 'taskId').filter(
    item => item.dueDate > today,
  );
}
