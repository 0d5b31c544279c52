import { minutesInDay } from 'date-fns/constants';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import { getAnomalyId } from '../../domain/anomaly';
import { getElapsedMinutes, type Instant } from '../../domain/businessDay';
import { isLateEntry } from '../../domain/recordRules';
import type { Anomaly, CoolingCycle } from '../api/types';

/**
 * activeCycles await their end, nearest deadline first. pastCycles, newest first, also holds the
 * cycles that still have no end when their anomaly is closed, or a day after their start.
 */
export function splitCoolingCycles(
  cycles: CoolingCycle[],
  anomalies: Anomaly[],
  now: Instant,
): { activeCycles: CoolingCycle[]; pastCycles: CoolingCycle[] } {
  const closedIds = new Set(
    anomalies.filter(({ status }) => status === 'closed').map(({ id }) => id),
  );
  const [activeCycles, pastCycles] = partition(
    cycles,
    cycle =>
      cycle.endAt === null &&
      !closedIds.has(getAnomalyId('cooling', cycle.id)) &&
      getElapsedMinutes(cycle.startAt, now) < minutesInDay,
  );
  return {
    activeCycles: orderBy(activeCycles, 'startAt', 'asc'),
    pastCycles: orderBy(pastCycles, 'startAt', 'desc'),
  };
}

/** Returns the entry that determines « Saisie différée »: the end if it was entered late, else the start. */
export function getMarkedEntry(cycle: CoolingCycle): { record: CoolingCycle; recordedAt: Instant } {
  const { endAt, endEnteredAt } = cycle;
  return endAt !== null && endEnteredAt !== null && isLateEntry(endAt, endEnteredAt)
    ? { record: { ...cycle, createdAt: endEnteredAt }, recordedAt: endAt }
    : { record: cycle, recordedAt: cycle.startAt };
}
