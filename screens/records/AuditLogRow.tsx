import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import Icon from '../../components/Icon';
import { isHistoryTable } from '../../domain/tables';
import { useOpenRecord } from '../../hooks/records/useOpenRecord';
import type { AuditEvent } from '../../services/selectors/audit';
import AuditEventRow from './AuditEventRow';

/** An event that opens its record. Configuration rows have no detail screen to open. */
export default function AuditLogRow({ event }: { event: AuditEvent }) {
  const openRecord = useOpenRecord();
  const { recordType, recordId } = event;
  const content = <AuditEventRow hasRecordTitle event={event} />;
  if (!isHistoryTable(recordType)) {
    return content;
  }
  return (
    <Pressable
      role="button"
      onPress={() => openRecord(recordType, recordId)}
      className="flex-row items-center gap-3 active:opacity-60"
    >
      <View className="flex-1">{content}</View>
      <Icon icon={ChevronRight} color="muted" />
    </Pressable>
  );
}
