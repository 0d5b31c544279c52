import { addMinutesToInstant, getBusinessDayStart, type Instant } from '@domain/businessDay';
import type { CleaningSchedule } from '@domain/cleaningOccurrences';
import { minutesInDay } from 'date-fns/constants';
import { Calendar } from '../calendars/entities/calendar.entity';
import { Closure } from '../calendars/entities/closure.entity';
import type { WriteTransaction } from '../sync/write-transaction';

interface ScheduleChange {
  revision: number;
  /** No occurrence with an earlier deadline depends on the changed row. */
  affectsFrom: Instant;
}

export interface StoredSchedule extends CleaningSchedule {
  /** The last change of each row that the schedule depends on, deleted rows included. */
  changes: ScheduleChange[];
}

export async function loadSchedule(transaction: WriteTransaction): Promise<StoredSchedule> {
  const { timezone, revision } = transaction.establishment;
  const calendars = await transaction.createQuery(Calendar).getMany();
  const closures = await transaction
    .createQuery(Closure)
    .andWhere('row.equipmentId IS NULL')
    .getMany();
  return {
    timeZone: timezone,
    calendars: calendars.filter(calendar => calendar.deletedAt === null),
    closures: closures.filter(closure => closure.deletedAt === null),
    changes: [
      // A change of time zone can move the next deadline into the last 24 hours.
      { revision, affectsFrom: addMinutesToInstant(transaction.now, -minutesInDay) },
      ...calendars.map(row => ({ revision: row.revision, affectsFrom: row.effectiveFrom })),
      ...closures.map(row => ({
        revision: row.revision,
        affectsFrom: getBusinessDayStart(row.startDate, timezone),
      })),
    ],
  };
}
