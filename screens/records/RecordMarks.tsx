import { View } from 'react-native';
import Badge from '../../components/Badge';
import type { Instant } from '../../domain/businessDay';
import { isLateEntry } from '../../domain/recordRules';
import type { WritableTable } from '../../domain/tables';
import { useRowOperation } from '../../hooks/useRows';
import type { Row } from '../../services/api/types';
import { MARK_LABELS } from '../../utils/markLabels';
import UnsentBadge from './UnsentBadge';

interface RecordMarksProps {
  table: WritableTable;
  record: Row<WritableTable>;
  /** The time that the user gave to the record, which determines « Saisie différée ». */
  recordedAt?: Instant | null;
}

/** The badges of an edited, late, unsent or refused row. It renders nothing for any other row. */
export default function RecordMarks({ table, record, recordedAt }: RecordMarksProps) {
  const operation = useRowOperation(table, record.id);
  const isLate = isLateEntry(recordedAt ?? record.createdAt, record.createdAt);
  if (!operation && !isLate && !record.editedAt) {
    return null;
  }
  return (
    <View className="mt-1 flex-row flex-wrap gap-1">
      {record.editedAt !== null && <Badge tone="neutral" label={MARK_LABELS.edited} />}
      {isLate && <Badge tone="neutral" label={MARK_LABELS.late} />}
      {operation && <UnsentBadge isRefused={operation.errorCode !== null} />}
    </View>
  );
}
