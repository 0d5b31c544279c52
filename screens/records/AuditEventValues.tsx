import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useNameTables } from '../../hooks/records/useNameTables';
import type { AuditEvent } from '../../services/selectors/audit';
import { listFieldChanges, type NameTables } from '../../utils/recordFields';

interface ValueLine {
  label: string;
  /** The value that no longer applies. */
  formerText: string;
  currentText?: string;
}

function listValueLines(event: AuditEvent, tables: NameTables): ValueLine[] {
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

/** The values that event changed, or every value of the row that it deleted. */
export default function AuditEventValues({ event }: { event: AuditEvent }) {
  const lines = listValueLines(event, useNameTables());
  if (lines.length === 0) {
    return null;
  }
  return (
    <View className="gap-1 rounded-input bg-background px-3 py-2.5">
      {lines.map(({ label, formerText, currentText }) => (
        <AppText key={label} variant="caption" color="muted">
          {`${label} : ${formerText}`}
          {currentText ? <AppText variant="label">{currentText}</AppText> : null}
        </AppText>
      ))}
    </View>
  );
}
