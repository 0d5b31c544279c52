import { isActiveAt, type ActivePeriod } from './activePeriods';
import { countDaysBetween, getBusinessDate, type Instant, type IsoDate } from './businessDay';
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

/** The oil of one fryer from one change to the next. */
export interface OilBath<Log extends OilEntry = OilEntry> {
  /** null when no earlier change is recorded. */
  startChange: Log | null;
  /** null for the current bath. */
  endChange: Log | null;
  /** Oldest first. */
  checks: Log[];
}

export type PastOilBath<Log extends OilEntry> = OilBath<Log> & { endChange: Log };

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

/** Splits the non-deleted logs of one fryer, given in any order. pastBaths is oldest first. */
export function splitOilBaths<Log extends OilEntry>(
  logs: Log[],
): { pastBaths: PastOilBath<Log>[]; currentBath: OilBath<Log> } {
  const pastBaths: PastOilBath<Log>[] = [];
  let currentBath: OilBath<Log> = { startChange: null, endChange: null, checks: [] };
  for (const log of sortOilLogs(logs)) {
    if (log.type === 'check') {
      currentBath.checks.push(log);
    } else {
      pastBaths.push({ ...currentBath, endChange: log });
      currentBath = { startChange: log, endChange: null, checks: [] };
    }
  }
  return { pastBaths, currentBath };
}

/** Returns the logs that describe the bath's oil: the values on a change are those of the old oil. */
export function listBathLogs<Log extends OilEntry>({ checks, endChange }: OilBath<Log>): Log[] {
  return endChange ? [...checks, endChange] : checks;
}

/** Returns the last recorded value of each criterion. */
export function getLastCriteria(bath: OilBath): OilCriteria {
  const logs = listBathLogs(bath);
  return {
    polarPct: logs.filter(hasPolarPct).at(-1)?.polarPct ?? null,
    visual: logs.filter(log => log.visual !== null).at(-1)?.visual ?? null,
  };
}

/** Returns null for a bath with no check. A later good check does not clear 'change_required'. */
export function getBathStatus(bath: OilBath): OilStatus | null {
  if (bath.checks.some(check => evaluateOilCheck(check) === 'change_required')) {
    return 'change_required';
  }
  return bath.checks.length > 0 ? evaluateOilCheck(getLastCriteria(bath)) : null;
}

/** Returns the business days from startChange to endChange or now; null when the start is unknown. */
export function getBathAgeDays(bath: OilBath, now: Instant, timeZone: string): number | null {
  if (!bath.startChange) {
    return null;
  }
  return countDaysBetween(
    getBusinessDate(bath.startChange.loggedAt, timeZone),
    getBusinessDate(bath.endChange?.loggedAt ?? now, timeZone),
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
