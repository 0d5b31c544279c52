import { useMemo } from 'react';
import { listRounds, type ScheduledRound } from '../../domain/calendar';
import { isDuringRound } from '../../domain/rounds';
import {
  listEquipmentOverviews,
  type EquipmentOverview,
} from '../../services/selectors/temperatures';
import { useEquipmentList } from '../equipment/useEquipment';
import { useSchedule } from '../useEstablishment';
import { useNow, useToday } from '../useNow';
import { useOpenAlertIds } from './useReadings';
import { useRows } from '../useRows';

export interface StorageOverview {
  /** undefined on a closed day and before the first round starts. */
  round: ScheduledRound | undefined;
  items: EquipmentOverview[];
  /** The items that round expects, in round order. */
  roundItems: EquipmentOverview[];
  readCount: number;
}

export function useStorageOverview(): StorageOverview {
  const schedule = useSchedule();
  const today = useToday();
  const equipment = useEquipmentList();
  const readings = useRows('tempReadings');
  const openAlertIds = useOpenAlertIds();
  const rounds = useMemo(() => listRounds(schedule, today), [schedule, today]);
  const now = useNow();
  const round = rounds.find(candidate => isDuringRound(candidate, now));
  return useMemo(() => {
    const items = listEquipmentOverviews({
      schedule,
      today,
      round,
      equipment,
      readings,
      openAlertIds,
    });
    const roundItems = items.filter(item => item.isInRound);
    const readCount = roundItems.filter(item => item.currentReading).length;
    return { round, items, roundItems, readCount };
  }, [schedule, today, round, equipment, readings, openAlertIds]);
}
