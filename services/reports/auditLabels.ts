import { listFieldChanges } from '../../utils/recordFields';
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

export function listValueLines({ configuration }: ReportData, event: AuditEvent): string[] {
  if (isDeletion(event)) {
    return listFieldChanges(event.recordType, event.after, {}, configuration).map(
      ({ label, before }) => `${label} : ${before}`,
    );
  }
  return listFieldChanges(event.recordType, event.before ?? {}, event.after, configuration).map(
    ({ label, before, after }) =>
      event.isSuperseded
        ? `${label} : ${after} (non retenu), ${before} (conservé)`
        : `${label} : ${before} → ${after}`,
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
        ...(isDeletion(event) ? [] : listValueLines(data, event)),
        formatReason(event.reason),
      ]),
    }));
}
