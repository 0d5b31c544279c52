import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable } from 'react-native';
import Icon from '../../components/Icon';
import { isHistoryTable } from '../../domain/tables';
import { useNameTables } from '../../hooks/records/useNameTables';
import { useOpenRecord } from '../../hooks/records/useOpenRecord';
import type { AuditEvent } from '../../services/selectors/audit';
import { formatRecordTitle } from '../../utils/recordTitles';
import AuditEventRow from './AuditEventRow';

/** An event that opens its record. Configuration rows have no detail screen to open. */
export default function AuditLogRow({ event }: { event: AuditEvent }) {
  const openRecord = useOpenRecord();
  const { recordType, recordId } = event;
  const recordTitle = formatRecordTitle(recordType, event.after, useNameTables());
  if (!isHistoryTable(recordType)) {
    return <AuditEventRow event={event} recordTitle={recordTitle} />;
  }
  return (
    <Pressable
      role="button"
      onPress={() => openRecord(recordType, recordId)}
      className="active:opacity-60"
    >
      <AuditEventRow
        event={event}
        recordTitle={recordTitle}
        trailing={<Icon icon={ChevronRight} color="muted" />}
      />
    </Pressable>
  );
}
