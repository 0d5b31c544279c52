import type { Instant } from '../domain/businessDay';
import { MAX_DAY_OF_MONTH, type Recurrence } from '../domain/cleaningSchedule';
import type { OccurrenceStatus } from '../domain/cleaningStatus';
import { formatWallTime, joinWithAnd } from '../domain/frenchFormat';
import { CLEANING_FREQUENCY_LABELS, CLEANING_STATUS_LABELS } from '../domain/frenchLabels';
import { formatWeekday } from './dateLabels';

const OCCURRENCE_STATUS_LABELS: Record<OccurrenceStatus, string> = {
  due: 'À faire',
  overdue: 'En retard',
  ...CLEANING_STATUS_LABELS,
};

/** A missed task that was done afterwards stays missed and reads « Faite en retard ». */
export function formatRecordStatus(status: OccurrenceStatus, doneAt: Instant | null): string {
  return status === 'missed' && doneAt ? 'Faite en retard' : OCCURRENCE_STATUS_LABELS[status];
}

function formatDayOfMonth(dayOfMonth: number | null): string {
  if (dayOfMonth === MAX_DAY_OF_MONTH) {
    return 'dernier jour';
  }
  return dayOfMonth === 1 ? '1er' : String(dayOfMonth);
}

/** Formats `Chaque lundi et jeudi à 15 h` or `Le 1er de chaque mois à 23 h`. */
export function formatRecurrence({ frequency, dueTime, weekdays, dayOfMonth }: Recurrence): string {
  const time = `à ${formatWallTime(dueTime)}`;
  switch (frequency) {
    case 'per_service':
      return CLEANING_FREQUENCY_LABELS.per_service;
    case 'daily':
      return `${CLEANING_FREQUENCY_LABELS.daily} ${time}`;
    case 'weekly':
      return `Chaque ${joinWithAnd(weekdays.map(weekday => formatWeekday(weekday)))} ${time}`;
    case 'monthly':
      return `Le ${formatDayOfMonth(dayOfMonth)} de chaque mois ${time}`;
  }
}
