import min from 'lodash/min';
import { useMemo } from 'react';
import {
  addDaysToDate,
  getBusinessDate,
  type DateRange,
  type IsoDate,
} from '../../domain/businessDay';
import type { TempReading } from '../../services/api/types';
import { listLogEntries, type LogEntry } from '../../services/selectors/temperatureLog';
import { useEquipmentList } from '../equipment/useEquipment';
import { useSchedule, useTimeZone } from '../useEstablishment';
import { useHistory, usePagedHistory } from '../useHistory';
import { useNow, useToday } from '../useNow';

function useLogEntries(readings: TempReading[], { from, to }: DateRange): LogEntry[] {
  const schedule = useSchedule();
  const equipment = useEquipmentList();
  const now = useNow();
  return useMemo(
    () => listLogEntries({ schedule, equipment, readings }, { from, to }, now),
    [schedule, equipment, readings, from, to, now],
  );
}

/** Returns the log from today back to the first equipment or reading, by pages. */
export function useTemperatureLog() {
  const { rows, ...history } = usePagedHistory('tempReadings');
  const timeZone = useTimeZone();
  const now = useNow();
  const oldestReadingAt = rows.at(-1)?.takenAt ?? now;
  const creationTimes = useEquipmentList().map(equipment => equipment.createdAt);
  // The oldest loaded day can continue on the next page, so it waits for that page.
  const from = history.hasNextPage
    ? addDaysToDate(getBusinessDate(oldestReadingAt, timeZone), 1)
    : getBusinessDate(min([oldestReadingAt, ...creationTimes]) ?? now, timeZone);
  const entries = useLogEntries(rows, { from, to: useToday() });
  return { ...history, entries: history.isLoading || history.error ? [] : entries };
}

export function useTemperatureDay(date: IsoDate) {
  const range = { from: date, to: date };
  const { rows, ...status } = useHistory('tempReadings', range);
  return { ...status, entries: useLogEntries(rows, range) };
}
