import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { getBusinessDayStart, type IsoDate } from '../../domain/businessDay';
import {
  isOpenDay,
  isOutOfService,
  type Schedule,
  type ScheduledRound,
} from '../../domain/calendar';
import { isRoundKind } from '../../domain/rounds';
import type { Equipment, RowLists, TempReading } from '../api/types';
import { selectSchedule } from './establishment';

export type EquipmentStatus = 'ok' | 'alert' | 'due' | 'out_of_service' | 'closed' | 'optional';

export interface EquipmentOverview {
  equipment: Equipment;
  status: EquipmentStatus;
  /** Whether the current round expects a reading. */
  isInRound: boolean;
  /** Oldest first. */
  readings: TempReading[];
  /** The last reading of the current round if isInRound, otherwise of today. */
  currentReading: TempReading | undefined;
}

interface OverviewSource {
  schedule: Schedule;
  today: IsoDate;
  round: ScheduledRound | undefined;
  equipment: Equipment[];
  readings: TempReading[];
  /** The ids of the readings whose anomaly is open. */
  openAlertIds: Set<string>;
}

/** Returns equipment in round order. */
export function sortEquipment(equipment: Equipment[]): Equipment[] {
  return sortBy(equipment, ['sortOrder', 'name']);
}

export function selectRoundSource(
  rows: RowLists<'establishments' | 'calendars' | 'closures' | 'equipment' | 'tempReadings'>,
) {
  return { schedule: selectSchedule(rows), equipment: rows.equipment, readings: rows.tempReadings };
}

function getEquipmentStatus(
  { equipment, isInRound, readings, currentReading }: Omit<EquipmentOverview, 'status'>,
  { schedule, today, openAlertIds }: OverviewSource,
): EquipmentStatus {
  const lastReading = readings.at(-1);
  if (isOutOfService(schedule, equipment.id, today)) {
    return 'out_of_service';
  }
  if (currentReading) {
    return currentReading.status;
  }
  if (lastReading?.status === 'alert' && openAlertIds.has(lastReading.id)) {
    return 'alert';
  }
  if (isInRound) {
    return 'due';
  }
  return isOpenDay(schedule, today) ? 'optional' : 'closed';
}

/** Returns true for the equipment of the grid. A fryer's temperature belongs to its oil log. */
export function isOnTemperatureGrid(equipment: Equipment): boolean {
  return equipment.active && equipment.kind !== 'fryer';
}

export function listEquipmentOverviews(source: OverviewSource): EquipmentOverview[] {
  const { schedule, today, round } = source;
  const readingsByEquipmentId = groupBy(sortBy(source.readings, 'takenAt'), 'equipmentId');
  return source.equipment.filter(isOnTemperatureGrid).map(equipment => {
    const readings = readingsByEquipmentId[equipment.id] ?? [];
    const isInRound =
      round !== undefined &&
      isRoundKind(equipment.kind) &&
      !isOutOfService(schedule, equipment.id, today);
    const periodStart = isInRound ? round.startAt : getBusinessDayStart(today, schedule.timeZone);
    const currentReading = readings.filter(reading => reading.takenAt >= periodStart).at(-1);
    const overview = { equipment, isInRound, readings, currentReading };
    return { ...overview, status: getEquipmentStatus(overview, source) };
  });
}
