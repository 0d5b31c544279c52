import { addMinutesToInstant } from '../../domain/businessDay';
import {
  getOccurrenceSnapshot,
  listCleaningOccurrences,
  type CleaningSchedule,
} from '../../domain/cleaningOccurrences';
import type { CleaningTask } from '../../services/api/types';
import type { DemoDay, DemoOperation } from './DemoDay';

/** Leaves a few occurrences without a record, which the server's job then marks as missed. */
export function generateCleaningRecords(
  day: DemoDay,
  tasks: CleaningTask[],
  schedule: CleaningSchedule,
): DemoOperation[] {
  return listCleaningOccurrences(tasks, schedule, { from: day.date, to: day.date })
    .filter(() => !day.pickChance(120))
    .map(occurrence => {
      const isDoneInMorning = occurrence.mealServiceId === null && day.pickChance(2);
      const doneAt = isDoneInMorning
        ? day.pickInstant('08:15', 100)
        : addMinutesToInstant(occurrence.dueAt, -day.pickInteger(2, 45));
      return {
        author: day.pickAuthor(),
        table: 'cleaningRecords',
        createdAt: doneAt,
        payload: {
          ...getOccurrenceSnapshot(occurrence),
          id: occurrence.id,
          status: 'done',
          doneAt,
        },
      };
    });
}
