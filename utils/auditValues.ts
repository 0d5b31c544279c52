import type { AuditEvent } from '../services/selectors/audit';
import { listFieldChanges, type NameTables } from './recordFields';

interface ValueLine {
  label: string;
  /** The value that no longer applies. */
  formerText: string;
  currentText?: string;
}

export function listValueLines(event: AuditEvent, tables: NameTables): ValueLine[] {
  const { recordType, action, isSuperseded } = event;
  if (action === 'delete') {
    return listFieldChanges(recordType, event.after, {}, tables).map(({ label, before }) => ({
      label,
      formerText: before,
    }));
  }
  return listFieldChanges(recordType, event.before ?? {}, event.after, tables).map(
    ({ label, before, after }) =>
      isSuperseded
        ? { label, formerText: `${after} (non retenu), `, currentText: `${before} (conservé)` }
        : { label, formerText: `${before} → `, currentText: after },
  );
}
