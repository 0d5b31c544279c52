import type { Instant } from './businessDay';

export interface ActivePeriod {
  from: Instant;
  /** Exclusive; null while the equipment is active. */
  until: Instant | null;
}

export function endPeriods<Period extends ActivePeriod>(
  periods: Period[],
  endedAt: Instant,
): Period[] {
  return periods.map(period => ({ ...period, until: period.until ?? endedAt }));
}

/** Returns periods after `active` is set at changedAt. Past periods never change. */
export function getActivePeriods(
  periods: ActivePeriod[],
  isActive: boolean,
  changedAt: Instant,
): ActivePeriod[] {
  if (!isActive) {
    return endPeriods(periods, changedAt);
  }
  return periods.some(period => period.until === null)
    ? periods
    : [...periods, { from: changedAt, until: null }];
}

export function isActiveAt(periods: ActivePeriod[], instant: Instant): boolean {
  return periods.some(({ from, until }) => from <= instant && (until === null || instant < until));
}
