import { useMemo } from 'react';
import { getBusinessDayStart, getTrailingRange } from '../../domain/businessDay';
import type { Equipment } from '../../services/api/types';
import { selectFryerStates, type FryerState } from '../../services/selectors/oil';
import { mergeRows } from '../../services/storage/rows';
import { useTimeZone } from '../useEstablishment';
import { useHistory } from '../useHistory';
import { useToday } from '../useNow';
import { useRows, useRowsWithDeleted } from '../useRows';

/** Twice the longest period, so the first bath that ends in a period has its start. */
const LOADED_DAY_COUNT = 180;

/** Returns the state of each active fryer. The caller re-renders when the date changes, not each minute. */
export function useFryerStates(): FryerState[] {
  const establishments = useRows('establishments');
  const calendars = useRows('calendars');
  const closures = useRows('closures');
  const equipment = useRows('equipment');
  const oilLogs = useRows('oilLogs');
  const dayStart = getBusinessDayStart(useToday(), useTimeZone());
  return useMemo(
    () => selectFryerStates({ establishments, calendars, closures, equipment, oilLogs }, dayStart),
    [establishments, calendars, closures, equipment, oilLogs, dayStart],
  );
}

/** Returns undefined for an inactive fryer. */
export function useFryerState(fryerId: string): FryerState | undefined {
  return useFryerStates().find(state => state.fryer.id === fryerId);
}

/** Also finds an inactive or deleted fryer, which old logs still reference. */
export function useFryer(fryerId: string): Equipment | undefined {
  return useRowsWithDeleted('equipment').find(equipment => equipment.id === fryerId);
}

/** Returns the fryer's logs of the last LOADED_DAY_COUNT days and of its current bath, in no order. */
export function useFryerLogs(fryerId: string) {
  const workingLogs = useRows('oilLogs');
  const { rows, ...status } = useHistory('oilLogs', getTrailingRange(useToday(), LOADED_DAY_COUNT));
  const logs = useMemo(
    () => mergeRows(rows, workingLogs).filter(log => log.fryerId === fryerId),
    [rows, workingLogs, fryerId],
  );
  return { ...status, logs };
}
