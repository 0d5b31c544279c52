import type { Instant } from './businessDay';
import { hasPolarPct, POLAR_LIMIT_PCT } from './oil';
import { getBathStatus, type OilBath } from './oilBaths';
import { getMean } from './statistics';

const MIN_RISING_VALUE_COUNT = 3;

interface Measurement {
  timeMs: number;
  polarPct: number;
}

/** Returns the measurements since the last decrease, which a top-up or filtering causes. */
function listRisingMeasurements(bath: OilBath): Measurement[] {
  let measurements: Measurement[] = [];
  for (const { loggedAt, polarPct } of bath.checks.filter(hasPolarPct)) {
    if (polarPct < (measurements.at(-1)?.polarPct ?? 0)) {
      measurements = [];
    }
    measurements.push({ timeMs: Date.parse(loggedAt), polarPct });
  }
  return measurements;
}

/**
 * Returns when a least-squares line through the rising measurements reaches POLAR_LIMIT_PCT.
 * Returns null with fewer than three distinct rising values, or when the oil is already unfit.
 */
export function estimateLimitInstant(bath: OilBath): Instant | null {
  const measurements = listRisingMeasurements(bath);
  const percentages = measurements.map(({ polarPct }) => polarPct);
  if (
    new Set(percentages).size < MIN_RISING_VALUE_COUNT ||
    getBathStatus(bath) === 'change_required'
  ) {
    return null;
  }
  const meanPct = getMean(percentages);
  const meanTimeMs = getMean(measurements.map(({ timeMs }) => timeMs));
  const timeVariance = getMean(measurements.map(({ timeMs }) => (timeMs - meanTimeMs) ** 2));
  if (timeVariance === 0) {
    return null;
  }
  const covariance = getMean(
    measurements.map(({ timeMs, polarPct }) => (timeMs - meanTimeMs) * (polarPct - meanPct)),
  );
  const slope = covariance / timeVariance;
  return new Date(Math.round(meanTimeMs + (POLAR_LIMIT_PCT - meanPct) / slope)).toISOString();
}
