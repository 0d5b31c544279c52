import { getBusinessDate, type Instant, type IsoDate } from '../domain/businessDay';
import { useTimeZone } from './useEstablishment';
import { useScreenStore } from './useScreenStore';
import { useAppServices } from './useServices';

/** Returns the corrected time, updated each minute and after each save. Commands use clock.getNow(). */
export function useNow(): Instant {
  return useScreenStore(useAppServices().clockStore, state => state.now);
}

/** Returns a primitive derived from the time. The caller re-renders only when it changes. */
export function useNowSelector<Value extends string | boolean>(
  selector: (now: Instant) => Value,
): Value {
  return useScreenStore(useAppServices().clockStore, state => selector(state.now));
}

/** Returns the current business date. The caller re-renders only when it changes. */
export function useToday(): IsoDate {
  const timeZone = useTimeZone();
  return useNowSelector(now => getBusinessDate(now, timeZone));
}
