import { getAnomalyId, type AnomalyDraft } from './anomaly';
import { ANOMALY_SOURCE_TYPES, type AnomalySourceType } from './enums';

export const OPEN_ANOMALY_STATE = { status: 'open', closedAt: null, closedBy: null } as const;

/** Returns anomaly in the open state, with the text of draft when a new value reopens it. */
export function reopenAnomaly<Anomaly extends AnomalyDraft>(
  anomaly: Anomaly,
  { title, description }: AnomalyDraft = anomaly,
): Anomaly {
  return { ...anomaly, ...OPEN_ANOMALY_STATE, title, description };
}

/** Reads the source type from an id that getAnomalyId built. */
export function getAnomalySourceType(anomalyId: string): AnomalySourceType {
  return (
    ANOMALY_SOURCE_TYPES.find(type => anomalyId.startsWith(getAnomalyId(type, ''))) ?? 'manual'
  );
}
