import ErrorState from '../../components/ErrorState';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import type { WritableTable } from '../../domain/tables';
import { useAuditEvents } from '../../hooks/records/useAuditEvents';
import AuditEventRow from './AuditEventRow';

interface AuditHistoryProps {
  table: WritableTable;
  recordId: string;
}

export default function AuditHistory({ table, recordId }: AuditHistoryProps) {
  const { events, error, refetch } = useAuditEvents(table, recordId);
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Historique des modifications" />
      <RowGroup>
        {events.map(event => (
          <AuditEventRow key={event.id} event={event} />
        ))}
      </RowGroup>
    </>
  );
}
