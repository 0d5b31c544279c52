import upperFirst from 'lodash/upperFirst';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import LoadBoundary, { type LoadStatus } from '../../components/LoadBoundary';
import SearchField from '../../components/SearchField';
import type { HistoryTable } from '../../domain/tables';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { Row } from '../../services/api/types';
import { getRowBusinessDate } from '../../services/storage/rows';
import { formatRelativeDate } from '../../utils/dateLabels';

interface SearchableHistoryProps<Table extends HistoryTable> {
  table: Table;
  history: LoadStatus & { earlyRows: Row<Table>[]; loadNextPage: () => void };
  search: { placeholder: string; value: string; onChange: (query: string) => void };
  renderRow: (row: Row<Table>) => ReactNode;
  header: ReactNode;
  footer: ReactNode;
  /** Shown while the table has no row. */
  firstUseState: ReactNode;
}

/** A screen that lists the rows of table by day, under a search field. */
export default function SearchableHistory<Table extends HistoryTable>({
  table,
  history,
  search,
  renderRow,
  header,
  footer,
  firstUseState,
}: SearchableHistoryProps<Table>) {
  const timeZone = useTimeZone();
  const today = useToday();
  const refresh = usePullToRefresh();
  const isFirstUse = search.value === '' && !history.isLoading && history.earlyRows.length === 0;
  return (
    <ListScreen
      header={
        <View className="gap-3">
          {header}
          {!isFirstUse && <SearchField {...search} isBusy={history.isLoading} />}
        </View>
      }
      footer={footer}
      items={history.earlyRows}
      getKey={row => row.id}
      renderRow={renderRow}
      getSectionTitle={row =>
        upperFirst(formatRelativeDate(getRowBusinessDate(table, row, timeZone), today))
      }
      onEndReached={history.loadNextPage}
      refresh={refresh}
      placeholder={
        <LoadBoundary status={history}>
          {isFirstUse ? (
            firstUseState
          ) : (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title="Aucun résultat"
              message="Essayez un autre mot, une partie du n° de lot ou une date comme « 8 janvier »."
            />
          )}
        </LoadBoundary>
      }
    />
  );
}
