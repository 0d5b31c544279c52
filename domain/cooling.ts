import { addMinutesToInstant, getElapsedMinutes, type Instant } from './businessDay';
import type { CoolingStatus, ReadingStatus } from './enums';
import { evaluateTemperature, type TemperatureLimits } from './temperature';

export const COOLING_START_MIN_C = 63;
export const COOLING_END_MAX_C = 10;
export const COOLING_MAX_MINUTES = 120;
/** The elapsed time from which the deadline is near: the first reminder fires then. */
export const COOLING_WARNING_MINUTES = 90;

export const COOLING_START_LIMITS: TemperatureLimits = { minC: COOLING_START_MIN_C, maxC: null };
export const COOLING_END_LIMITS: TemperatureLimits = { minC: null, maxC: COOLING_END_MAX_C };

/** endTempC and endAt are both null until the end is recorded. */
export interface CoolingMeasurements {
  startTempC: number;
  startAt: Instant;
  endTempC: number | null;
  endAt: Instant | null;
}

export type CoolingFailureCause = 'start_too_cold' | 'end_too_warm' | 'deadline_exceeded';

export interface CoolingEvaluation {
  status: CoolingStatus;
  /** Empty unless status is 'failed'. */
  causes: CoolingFailureCause[];
  deadline: Instant;
  /** Whole minutes from startAt to endAt, or to now when the cycle has no end. */
  elapsedMinutes: number;
}

export interface CoolingReading extends TemperatureLimits {
  id: string;
  kind: 'cooling';
  product: string;
  tempC: number;
  takenAt: Instant;
  /** The id of the start reading; null on the start reading itself. */
  coolingStartId: string | null;
  status: ReadingStatus;
  userId: string;
}

export function getCoolingDeadline({ startAt }: { startAt: Instant }): Instant {
  return addMinutesToInstant(startAt, COOLING_MAX_MINUTES);
}

/** A cycle with no end is 'running' until elapsedMinutes exceeds COOLING_MAX_MINUTES. */
export function evaluateCoolingCycle(cycle: CoolingMeasurements, now: Instant): CoolingEvaluation {
  const deadline = getCoolingDeadline(cycle);
  const elapsedMinutes = Math.max(0, getElapsedMinutes(cycle.startAt, cycle.endAt ?? now));
  const isDeadlineExceeded = elapsedMinutes > COOLING_MAX_MINUTES;
  if (cycle.endAt === null && !isDeadlineExceeded) {
    return { status: 'running', causes: [], deadline, elapsedMinutes };
  }
  const causes: CoolingFailureCause[] = [];
  if (cycle.startTempC < COOLING_START_MIN_C) {
    causes.push('start_too_cold');
  }
  if (cycle.endTempC !== null && cycle.endTempC > COOLING_END_MAX_C) {
    causes.push('end_too_warm');
  }
  if (isDeadlineExceeded) {
    causes.push('deadline_exceeded');
  }
  return { status: causes.length > 0 ? 'failed' : 'ok', causes, deadline, elapsedMinutes };
}

/** Returns the start reading and, once recorded, the end reading, which is an alert if the cycle failed. */
export function listCoolingReadings(
  cycle: CoolingMeasurements & {
    id: string;
    product: string;
    userId: string;
    endedBy: string | null;
  },
): CoolingReading[] {
  const startReading: CoolingReading = {
    ...COOLING_START_LIMITS,
    id: `${cycle.id}:start`,
    kind: 'cooling',
    product: cycle.product,
    tempC: cycle.startTempC,
    takenAt: cycle.startAt,
    coolingStartId: null,
    status: evaluateTemperature(cycle.startTempC, COOLING_START_LIMITS),
    userId: cycle.userId,
  };
  if (cycle.endAt === null || cycle.endTempC === null) {
    return [startReading];
  }
  const endReading: CoolingReading = {
    ...startReading,
    ...COOLING_END_LIMITS,
    id: `${cycle.id}:end`,
    tempC: cycle.endTempC,
    takenAt: cycle.endAt,
    coolingStartId: startReading.id,
    status: evaluateCoolingCycle(cycle, cycle.endAt).status === 'ok' ? 'ok' : 'alert',
    userId: cycle.endedBy ?? cycle.userId,
  };
  return [startReading, endReading];
}
