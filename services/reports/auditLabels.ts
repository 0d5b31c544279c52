import { listValueLines } from '../../utils/auditValues';
import type { Anomaly } from '../api/types';
import type { AuditEvent } from '../selectors/audit';
import type { ReportData } from './reportData';
import { formatReason, joinParts } from './reportLabels';

/** A write that lost a conflict is listed with the edits, whatever its action. */
export function isEdit(event: AuditEvent): boolean {
  return event.action === 'edit' || event.isSuperseded;
}

export function isDeletion(event: AuditEvent): boolean {
  return event.action === 'delete' && !event.isSuperseded;
}

export function listValueTexts({ configuration }: ReportData, event: AuditEvent): string[] {
  return listValueLines(event, configuration).map(
    ({ label, formerText, currentText = '' }) => `${label} : ${formerText}${currentText}`,
  );
}

/** Returns the edits and the deletion of anomaly's source record. The anomaly keeps the original value. */
export function listSourceCorrections(data: ReportData, anomaly: Anomaly) {
  return data.auditEvents
    .filter(event => event.recordId === anomaly.sourceId && !event.isSuperseded)
    .filter(event => isEdit(event) || isDeletion(event))
    .map(event => ({
      at: event.at,
      userId: event.userId,
      name: isDeletion(event) ? 'Saisie supprimée' : 'Saisie corrigée',
      description: joinParts([
        ...(isDeletion(event) ? [] : listValueTexts(data, event)),
        formatReason(event.reason),
      ]),
    }));
}
