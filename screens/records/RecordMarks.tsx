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
  /** Set on a detail screen, where RefusedOperationBanner replaces the « Envoi refusé » badge. */
  hasRefusalBanner?: boolean;
}

/** The badges of an edited, late, unsent or refused row. It renders nothing for any other row. */
export default function RecordMarks({
  table,
  record,
  recordedAt,
  hasRefusalBanner,
}: RecordMarksProps) {
  const operation = useRowOperation(table, record.id);
  const isLate = isLateEntry(recordedAt ?? record.createdAt, record.createdAt);
  const isRefused = Boolean(operation?.errorCode);
  const hasUnsentBadge = isRefused ? !hasRefusalBanner : Boolean(operation);
  if (!hasUnsentBadge && !isLate && !record.editedAt) {
    return null;
  }
  return (
    <View className="mt-1 flex-row flex-wrap gap-1">
      {record.editedAt !== null && <Badge tone="neutral" label={MARK_LABELS.edited} />}
      {isLate && <Badge tone="neutral" label={MARK_LABELS.late} />}
      {hasUnsentBadge && <UnsentBadge isRefused={isRefused} />}
    </View>
  );
}
