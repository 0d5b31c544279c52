import { minutesInDay } from 'date-fns/constants';
import { addMinutesToInstant, getElapsedMinutes, type Instant } from './businessDay';
import type { ReadingStatus } from './enums';

/** The next reading of the equipment can follow a closure of several weeks. */
export const RECHECK_SEARCH_DAY_COUNT = 45;

const RECHECK_DELAY_MINUTES = 30;

interface Reading {
  id: string;
  equipmentId: string | null;
  status: ReadingStatus;
  takenAt: Instant;
}

/** Returns the readings of alert's equipment, oldest first; none when alert is a service reading. */
function listEquipmentReadings<Row extends Reading>(alert: Reading, readings: Row[]): Row[] {
  return readings
    .filter(reading => alert.equipmentId !== null && reading.equipmentId === alert.equipmentId)
    .sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt));
}

/** Returns the next reading of alert's equipment, however early or late it was taken. */
export function findRecheckReading<Row extends Reading>(
  alert: Reading,
  readings: Row[],
): Row | undefined {
  return listEquipmentReadings(alert, readings).find(reading => reading.takenAt > alert.takenAt);
}

/** Returns true when reading is an alert that directly follows another one within 24 hours. */
export function isFailedRecheck(reading: Reading, readings: Reading[]): boolean {
  const previous = listEquipmentReadings(reading, readings)
    .filter(({ takenAt }) => takenAt < reading.takenAt)
    .pop();
  return (
    reading.status === 'alert' &&
    previous?.status === 'alert' &&
    getElapsedMinutes(previous.takenAt, reading.takenAt) <= minutesInDay
  );
}

/** Returns when the recheck of a storage alert is due, or null when it is done or none is expected. */
export function getRecheckDueAt(reading: Reading, readings: Reading[]): Instant | null {
  const isExpected =
    reading.status === 'alert' &&
    reading.equipmentId !== null &&
    !isFailedRecheck(reading, readings) &&
    !findRecheckReading(reading, readings);
  return isExpected ? addMinutesToInstant(reading.takenAt, RECHECK_DELAY_MINUTES) : null;
}
