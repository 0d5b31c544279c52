import groupBy from 'lodash/groupBy';
import { getBusinessDate, type Instant, type IsoDate } from '../../domain/businessDay';
import { isOutOfService, type Schedule } from '../../domain/calendar';
import {
  getOilCheckDueAt,
  hasPolarPct,
  isOilCheckExpected,
  type OilStatus,
} from '../../domain/oil';
import { getBathAgeDays, getBathStatus, splitOilBaths, type OilBath } from '../../domain/oilBaths';
import { estimateLimitInstant } from '../../domain/oilEstimate';
import type { Equipment, OilLog, RowLists } from '../api/types';
import { selectSchedule } from './establishment';
import { sortEquipment } from './temperatures';

export interface FryerState {
  fryer: Equipment;
  bath: OilBath<OilLog>;
  /** null while the current bath has no check. */
  status: OilStatus | null;
  /** null when no change is recorded. */
  ageDays: number | null;
  /** The last check of the current bath that has a percentage. */
  lastMeasurement: (OilLog & { polarPct: number }) | null;
  /** The estimated business date of the limit, which can be in the past. */
  limitDate: IsoDate | null;
  isOutOfService: boolean;
  /** Whether today's check is expected, done or not. */
  isCheckExpected: boolean;
  isCheckDone: boolean;
  /** The end of today's last meal service; null when no check is expected. */
  checkDueAt: Instant | null;
}

/** logs holds the non-deleted logs of fryer, from the start of its current bath at least. */
function getFryerState(
  fryer: Equipment,
  logs: OilLog[],
  schedule: Schedule,
  now: Instant,
): FryerState {
  const { timeZone } = schedule;
  const today = getBusinessDate(now, timeZone);
  const bath = splitOilBaths(logs).currentBath;
  const limitInstant = estimateLimitInstant(bath);
  return {
    fryer,
    bath,
    status: getBathStatus(bath),
    ageDays: getBathAgeDays(bath, now, timeZone),
    lastMeasurement: bath.checks.filter(hasPolarPct).at(-1) ?? null,
    limitDate: limitInstant && getBusinessDate(limitInstant, timeZone),
    isOutOfService: isOutOfService(schedule, fryer.id, today),
    isCheckExpected: isOilCheckExpected(fryer, schedule, today),
    isCheckDone: logs.some(
      log => log.type === 'check' && getBusinessDate(log.loggedAt, timeZone) === today,
    ),
    checkDueAt: getOilCheckDueAt(fryer, schedule, today),
  };
}

/** Returns the state of each active fryer, in equipment order. It depends on now's business date only. */
export function selectFryerStates(
  rows: RowLists<'establishments' | 'calendars' | 'closures' | 'equipment' | 'oilLogs'>,
  now: Instant,
): FryerState[] {
  const schedule = selectSchedule(rows);
  const logsByFryerId = groupBy(rows.oilLogs, log => log.fryerId);
  const fryers = rows.equipment.filter(({ kind, active }) => kind === 'fryer' && active);
  return sortEquipment(fryers).map(fryer =>
    getFryerState(fryer, logsByFryerId[fryer.id] ?? [], schedule, now),
  );
}
