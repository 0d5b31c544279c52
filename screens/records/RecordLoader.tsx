import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import LoadBoundary from '../../components/LoadBoundary';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import type { RecordTable } from '../../domain/tables';
import { useHistoryRow } from '../../hooks/useHistory';
import type { Row } from '../../services/api/types';
import { TABLE_LABELS } from '../../utils/recordTitles';
import AuditHistory from './AuditHistory';

interface RecordLoaderProps<Table extends RecordTable> {
  table: Table;
  recordId: string;
  children: (record: Row<Table>) => ReactNode;
}

/** Renders children with the record, or a whole screen for the loading, error and deleted states. */
export default function RecordLoader<Table extends RecordTable>({
  table,
  recordId,
  children,
}: RecordLoaderProps<Table>) {
  const { row, ...status } = useHistoryRow(table, recordId);
  if (row && row.deletedAt === null) {
    return children(row);
  }
  return (
    <Screen header={<StackHeader title={TABLE_LABELS[table]} />}>
      <LoadBoundary status={status}>
        <View className={row ? undefined : 'grow'}>
          <EmptyState
            icon={FileX}
            tone="neutral"
            title={row ? 'Cette saisie a été supprimée' : 'Saisie introuvable'}
            message={
              row
                ? 'Elle ne figure plus dans les registres, mais sa trace est conservée.'
                : 'Son envoi a été abandonné, ou elle n’est pas encore arrivée sur ce téléphone.'
            }
          />
        </View>
        <AuditHistory table={table} recordId={recordId} />
      </LoadBoundary>
    </Screen>
  );
}
