import { countDaysBetween, getBusinessDate, type Instant } from './businessDay';
import {
  evaluateOilCheck,
  hasPolarPct,
  sortOilLogs,
  type OilCriteria,
  type OilEntry,
  type OilStatus,
} from './oil';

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
