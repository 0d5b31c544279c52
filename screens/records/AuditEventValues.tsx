import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useNameTables } from '../../hooks/records/useNameTables';
import type { AuditEvent } from '../../services/selectors/audit';
import { listValueLines } from '../../utils/auditValues';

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
