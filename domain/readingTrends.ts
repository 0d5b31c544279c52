import type { Instant } from './businessDay';
import type { ReadingStatus } from './enums';
import { getWholePercent } from './percent';
import { getMean, roundToTenth } from './statistics';

const DRIFT_READING_COUNT = 5;
const DRIFT_MARGIN_C = 1;

interface Reading {
  tempC: number;
  status: ReadingStatus;
  takenAt: Instant;
}

export interface ReadingStats {
  minC: number;
  meanC: number;
  maxC: number;
  /** Rounded down, so 100 means that there is no alert. */
  compliantPct: number;
}

/** Returns null when readings is empty. */
export function getReadingStats(readings: Reading[]): ReadingStats | null {
  if (readings.length === 0) {
    return null;
  }
  const values = readings.map(reading => reading.tempC);
  const compliantCount = readings.filter(reading => reading.status === 'ok').length;
  return {
    minC: Math.min(...values),
    meanC: getMean(values),
    maxC: Math.max(...values),
    compliantPct: getWholePercent(compliantCount, readings.length),
  };
}

/**
 * Returns when the drift started, or null. Equipment drifts when its last DRIFT_READING_COUNT readings
 * rise strictly and the last is at least maxC - DRIFT_MARGIN_C. readings is ordered oldest first.
 */
export function getDriftStart(readings: Reading[], maxC: number | null): Instant | null {
  const [first, ...others] = readings.slice(-DRIFT_READING_COUNT);
  const last = others.at(-1);
  if (maxC === null || !first || !last || readings.length < DRIFT_READING_COUNT) {
    return null;
  }
  const isRising = others.every(({ tempC }, index) => tempC > (others[index - 1] ?? first).tempC);
  const marginC = roundToTenth(maxC - last.tempC);
  return isRising && marginC <= DRIFT_MARGIN_C ? first.takenAt : null;
}
