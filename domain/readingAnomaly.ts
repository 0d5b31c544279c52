import { getAnomalyId, type AnomalyDraft } from './anomaly';
import type { Instant } from './businessDay';
import { formatLimits, formatTemperature, NBSP } from './frenchFormat';
import { evaluateTemperature, type TemperatureLimits } from './temperature';

interface Reading extends TemperatureLimits {
  id: string;
  equipmentId: string | null;
  product: string | null;
  tempC: number;
  takenAt: Instant;
}

/** Returns the anomaly that reading opens, or null when it is within its limits. */
export function getReadingAnomaly(
  reading: Reading,
  equipmentName: string | undefined,
): AnomalyDraft | null {
  if (evaluateTemperature(reading.tempC, reading) === 'ok') {
    return null;
  }
  const title = `${equipmentName ?? reading.product ?? 'Relevé'} à ${formatTemperature(reading.tempC)}`;
  const limitsNoun = reading.minC !== null && reading.maxC !== null ? 'limites' : 'limite';
  return {
    id: getAnomalyId('temperature', reading.id),
    sourceType: 'temperature',
    sourceId: reading.id,
    equipmentId: reading.equipmentId,
    title,
    description: `${title} (${limitsNoun}${NBSP}: ${formatLimits(reading)})`,
    openedAt: reading.takenAt,
  };
}
