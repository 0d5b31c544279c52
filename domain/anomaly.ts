import type { Instant } from './businessDay';
import type { AnomalySourceType } from './enums';

/** The fields of an anomaly that its source record determines. */
export interface AnomalyDraft {
  id: string;
  sourceType: AnomalySourceType;
  sourceId: string;
  equipmentId: string | null;
  /** Short French headline, such as « Frigo viandes à 6,5 °C ». */
  title: string;
  /** Self-contained French sentence with the value and the limit. */
  description: string;
  openedAt: Instant;
}

/** Phones and the server compute the same id, so a source has at most one anomaly. */
export function getAnomalyId(sourceType: AnomalySourceType, sourceId: string): string {
  return `${sourceType}:${sourceId}`;
}
