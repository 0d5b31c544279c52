import { getAnomalyId, type AnomalyDraft } from './anomaly';
import type { Instant } from './businessDay';
import {
  COOLING_END_MAX_C,
  COOLING_MAX_MINUTES,
  COOLING_START_MIN_C,
  evaluateCoolingCycle,
  type CoolingMeasurements,
} from './cooling';
import { formatDuration, formatTemperature, formatThreshold, NBSP } from './frenchFormat';

/** Names each cause of a failure in French, with its value and limit. Empty unless the cycle failed. */
export function formatCoolingCauses(cycle: CoolingMeasurements, now: Instant): string {
  const { causes, elapsedMinutes } = evaluateCoolingCycle(cycle, now);
  const maxDuration = formatDuration(COOLING_MAX_MINUTES);
  const phrases: string[] = [];
  if (causes.includes('start_too_cold')) {
    phrases.push(
      `début à ${formatTemperature(cycle.startTempC)} (minimum ${formatThreshold(COOLING_START_MIN_C)})`,
    );
  }
  if (causes.includes('end_too_warm') && cycle.endTempC !== null) {
    phrases.push(
      `fin à ${formatTemperature(cycle.endTempC)} (maximum ${formatThreshold(COOLING_END_MAX_C)})`,
    );
  }
  if (causes.includes('deadline_exceeded')) {
    phrases.push(
      cycle.endAt === null
        ? `aucun relevé de fin dans les ${maxDuration}`
        : `durée de ${formatDuration(elapsedMinutes)} (maximum ${maxDuration})`,
    );
  }
  return phrases.join(', ');
}

/** Returns the anomaly of a cycle that has failed or expired at now, or null. */
export function getCoolingAnomaly(
  cycle: CoolingMeasurements & { id: string; product: string },
  now: Instant,
): AnomalyDraft | null {
  const { status, deadline } = evaluateCoolingCycle(cycle, now);
  if (status !== 'failed') {
    return null;
  }
  return {
    id: getAnomalyId('cooling', cycle.id),
    sourceType: 'cooling',
    sourceId: cycle.id,
    equipmentId: null,
    title: `${cycle.product}${NBSP}: refroidissement non conforme`,
    description: `Refroidissement de «${NBSP}${cycle.product}${NBSP}»${NBSP}: ${formatCoolingCauses(cycle, now)}`,
    openedAt: cycle.endAt !== null && cycle.endAt < deadline ? cycle.endAt : deadline,
  };
}
