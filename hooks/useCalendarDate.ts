import { useStore } from 'zustand';
import type { Instant, IsoDate } from '../domain/businessDay';
import { getWallClock } from '../domain/wallClock';
import { useTimeZone } from './useEstablishment';
import { useAppServices } from './useServices';

/** Returns the calendar date of instant, or of now. Unlike the business date, it changes at midnight. */
export function useCalendarDate(instant?: Instant | null): IsoDate {
  const timeZone = useTimeZone();
  return useStore(
    useAppServices().clockStore,
    ({ now }) => getWallClock(instant ?? now, timeZone).date,
  );
}
