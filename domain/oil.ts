import { isActiveAt, type ActivePeriod } from './activePeriods';
import type { Instant, IsoDate } from './businessDay';
import { isOutOfService, listMealServices, type Schedule } from './calendar';
import type { OilLogType, OilVisual } from './enums';

export const POLAR_WARNING_PCT = 20;
export const POLAR_LIMIT_PCT = 25;

export type OilStatus = 'ok' | 'warning' | 'change_required';

export const OIL_STATUS_LABELS: Record<OilStatus, string> = {
  ok: 'Conforme',
  warning: 'À surveiller',
  change_required: 'À changer',
};

export interface OilCriteria {
  polarPct: number | null;
  visual: OilVisual | null;
}

export interface OilEntry extends OilCriteria {
  type: OilLogType;
  loggedAt: Instant;
}

interface FryerLog extends OilEntry {
  fryerId: string;
  isOilChanged: boolean;
}

interface Fryer {
  id: string;
  activePeriods: ActivePeriod[];
}

/** Returns the status of the worst criterion. A null criterion is ignored. */
export function evaluateOilCheck({ polarPct, visual }: OilCriteria): OilStatus {
  if ((polarPct ?? 0) >= POLAR_LIMIT_PCT || visual === 'bad') {
    return 'change_required';
  }
  return (polarPct ?? 0) >= POLAR_WARNING_PCT || visual === 'fair' ? 'warning' : 'ok';
}

export function isOilOverheated(log: { tempC: number | null; maxC: number | null }): boolean {
  return log.tempC !== null && log.maxC !== null && log.tempC > log.maxC;
}

export function hasPolarPct<Log extends OilCriteria>(log: Log): log is Log & { polarPct: number } {
  return log.polarPct !== null;
}

/** Returns true for a check and the change that was saved with it, in either order. */
export function areSavedTogether(first: FryerLog, second: FryerLog): boolean {
  return (
    first.fryerId === second.fryerId &&
    first.loggedAt === second.loggedAt &&
    first.type !== second.type &&
    (first.isOilChanged || second.isOilChanged)
  );
}

/** Returns logs oldest first. A check precedes a change of the same loggedAt: it judged the old oil. */
export function sortOilLogs<Log extends OilEntry>(logs: Log[]): Log[] {
  return [...logs].sort(
    (first, second) =>
      Date.parse(first.loggedAt) - Date.parse(second.loggedAt) ||
      Number(first.type === 'change') - Number(second.type === 'change'),
  );
}

/** Returns the end of the last meal service of date, or null when no check of fryer is expected. */
export function getOilCheckDueAt(fryer: Fryer, schedule: Schedule, date: IsoDate): Instant | null {
  const dueAt = listMealServices(schedule, date).at(-1)?.endAt;
  if (dueAt === undefined || isOutOfService(schedule, fryer.id, date)) {
    return null;
  }
  return isActiveAt(fryer.activePeriods, dueAt) ? dueAt : null;
}

export function isOilCheckExpected(fryer: Fryer, schedule: Schedule, date: IsoDate): boolean {
  return getOilCheckDueAt(fryer, schedule, date) !== null;
}
