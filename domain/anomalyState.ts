import type { AnomalyDraft } from './anomaly';

export const OPEN_ANOMALY_STATE = { status: 'open', closedAt: null, closedBy: null } as const;

/** Returns anomaly in the open state, with the text of draft when a new value reopens it. */
export function reopenAnomaly<Anomaly extends AnomalyDraft>(
  anomaly: Anomaly,
  { title, description }: AnomalyDraft = anomaly,
): Anomaly {
  return { ...anomaly, ...OPEN_ANOMALY_STATE, title, description };
}
