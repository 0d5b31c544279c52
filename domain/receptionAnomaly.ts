import { getAnomalyId, type AnomalyDraft } from './anomaly';
import type { Instant } from './businessDay';
import type { ReceptionDecision } from './enums';
import { formatTemperature, formatThreshold, NBSP } from './frenchFormat';
import { RECEPTION_DECISION_LABELS } from './frenchLabels';
import { isDeliveryTooWarm, type DeliveryTemperature } from './reception';

interface Reception extends DeliveryTemperature {
  id: string;
  decision: ReceptionDecision;
  receivedAt: Instant;
}

/** Returns the one anomaly of a refused or too warm reception, or null for any other. */
export function getReceptionAnomaly(
  reception: Reception,
  supplierName: string | undefined,
): AnomalyDraft | null {
  const { id, decision, tempC, maxC, receivedAt } = reception;
  const subject = supplierName ? `Livraison ${supplierName}` : 'Livraison';
  const outcome = `${subject} ${RECEPTION_DECISION_LABELS[decision].toLowerCase()}`;
  const refusalDraft: AnomalyDraft = {
    id: getAnomalyId('reception', id),
    sourceType: 'reception',
    sourceId: id,
    equipmentId: null,
    title: outcome,
    description: `${outcome} à la réception`,
    openedAt: receivedAt,
  };
  if (tempC === null || maxC === null || !isDeliveryTooWarm(reception)) {
    return decision === 'refused' ? refusalDraft : null;
  }
  const temperature = formatTemperature(tempC);
  return {
    ...refusalDraft,
    title: decision === 'refused' ? outcome : `${subject} à ${temperature}`,
    description: `${outcome} à ${temperature} (limite${NBSP}: ${formatThreshold(maxC)})`,
  };
}
