import { getAnomalyId } from '../../domain/anomaly';
import { getReadingAnomaly } from '../../domain/readingAnomaly';
import type { Anomaly, CorrectiveAction, Equipment, TempReading } from '../../services/api/types';
import { buildRowMetadata, TEST_NOW } from './establishment';

/** Builds an open manual report. Spread an AnomalyDraft into fields for a generated anomaly. */
export function buildAnomaly(fields: Partial<Anomaly> = {}): Anomaly {
  const { openedAt = TEST_NOW, status = 'open' } = fields;
  const metadata = buildRowMetadata(openedAt);
  const { sourceType = 'manual', sourceId = metadata.id } = fields;
  return {
    ...metadata,
    id: getAnomalyId(sourceType, sourceId),
    sourceType,
    sourceId,
    equipmentId: null,
    title: 'Nuisibles',
    description: 'Traces de rongeurs dans la réserve',
    status,
    openedAt,
    closedAt: status === 'open' ? null : openedAt,
    closedBy: status === 'closed' ? 'manager' : null,
    userId: 'staff',
    ...fields,
  };
}

/** Builds the anomaly that the server opens for an out-of-range reading. */
export function buildReadingAnomaly(
  equipment: Equipment,
  reading: TempReading,
  fields: Partial<Anomaly> = {},
): Anomaly {
  return buildAnomaly({
    ...getReadingAnomaly(reading, equipment.name),
    userId: reading.userId,
    ...fields,
  });
}

export function buildCorrectiveAction(
  anomaly: { id: string },
  fields: Partial<CorrectiveAction> = {},
): CorrectiveAction {
  const { at = TEST_NOW } = fields;
  return {
    ...buildRowMetadata(at),
    anomalyId: anomaly.id,
    type: 'adjusted',
    description: 'Thermostat réglé',
    photoKey: null,
    at,
    userId: 'staff',
    ...fields,
  };
}
