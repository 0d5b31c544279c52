import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import {
  getBusinessDate,
  listDates,
  type DateRange,
  type Instant,
  type IsoDate,
} from '../../domain/businessDay';
import { isOpenDay, type Schedule } from '../../domain/calendar';
import { isDuringRound, listRoundProgress, type RoundProgress } from '../../domain/rounds';
import type { Equipment, TempReading } from '../api/types';

/** One line of a day: a closure, a round, the storage readings outside rounds, or the service readings. */
export type LogEntry = { id: string; date: IsoDate; readings: TempReading[] } & (
  { kind: 'closed' | 'other' | 'service' } | { kind: 'round'; round: RoundProgress<Equipment> }
);

interface LogSource {
  schedule: Schedule;
  equipment: Equipment[];
  readings: TempReading[];
}

/** source.readings holds the readings of date only. */
function listDayEntries(source: LogSource, date: IsoDate, now: Instant): LogEntry[] {
  const entries: LogEntry[] = listRoundProgress(source, date, now)
    .filter(round => round.state !== 'upcoming')
    .map(round => ({
      id: `${date}:round:${round.id}`,
      date,
      kind: 'round',
      round,
      readings: source.readings.filter(
        reading =>
          isDuringRound(round, reading.takenAt) &&
          round.readEquipment.some(equipment => equipment.id === reading.equipmentId),
      ),
    }));
  const [serviceReadings, otherReadings] = partition(
    source.readings.filter(reading => !entries.some(entry => entry.readings.includes(reading))),
    reading => reading.kind === 'service',
  );
  if (!isOpenDay(source.schedule, date)) {
    entries.push({ id: `${date}:closed`, date, kind: 'closed', readings: [] });
  }
  if (otherReadings.length > 0) {
    entries.push({ id: `${date}:other`, date, kind: 'other', readings: otherReadings });
  }
  if (serviceReadings.length > 0) {
    entries.push({ id: `${date}:service`, date, kind: 'service', readings: serviceReadings });
  }
  return entries;
}

/** Returns the entries of range, newest day first. */
export function listLogEntries(source: LogSource, range: DateRange, now: Instant): LogEntry[] {
  const readingsByDate = groupBy(source.readings, reading =>
    getBusinessDate(reading.takenAt, source.schedule.timeZone),
  );
  return listDates(range)
    .reverse()
    .flatMap(date =>
      listDayEntries({ ...source, readings: readingsByDate[date] ?? [] }, date, now),
    );
}
