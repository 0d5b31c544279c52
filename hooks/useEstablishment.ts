import { useMemo } from 'react';
import type { Schedule } from '../domain/calendar';
import type { Establishment } from '../services/api/types';
import { selectSchedule } from '../services/selectors/establishment';
import { useRows } from './useRows';

export function useEstablishment(): Establishment {
  const [establishment] = useRows('establishments');
  if (!establishment) {
    throw new Error('useEstablishment requires a completed first sync');
  }
  return establishment;
}

export function useTimeZone(): string {
  return useEstablishment().timezone;
}

export function useSchedule(): Schedule {
  const establishments = useRows('establishments');
  const calendars = useRows('calendars');
  const closures = useRows('closures');
  return useMemo(
    () => selectSchedule({ establishments, calendars, closures }),
    [establishments, calendars, closures],
  );
}
