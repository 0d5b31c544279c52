import { useStore } from 'zustand';
import { getBusinessDate, type Instant, type IsoDate } from '../domain/businessDay';
import { useTimeZone } from './useEstablishment';
import { useAppServices } from './useServices';

/** Returns the corrected time, updated each minute and after each save. Commands use clock.getNow(). */
export function useNow(): Instant {
  return useStore(useAppServices().clockStore, state => state.now);
}

/** Returns the current business date. The caller re-renders only when it changes. */
export function useToday(): IsoDate {
  const timeZone = useTimeZone();
  return useStore(useAppServices().clockStore, state => getBusinessDate(state.now, timeZone));
}
