import type { FlashListRef } from '@shopify/flash-list';
import upperFirst from 'lodash/upperFirst';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import LoadBoundary from '../../components/LoadBoundary';
import { useTraceabilitySearch } from '../../hooks/traceability/useTraceabilitySearch';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { Row } from '../../services/api/types';
import { getRowBusinessDate } from '../../services/storage/rows';
import { formatRelativeDate } from '../../utils/dateLabels';
import type { SearchableTable } from '../../utils/searchTerms';
import DeferredSearchField from './DeferredSearchField';

interface SearchScreenProps<Table extends SearchableTable> {
  table: Table;
  searchPlaceholder: string;
  renderRow: (row: Row<Table>) => ReactNode;
  header: ReactNode;
  footer: ReactNode;
  /** Shown while the table has no row. */
  firstUseState: ReactNode;
}

/** A screen that lists the rows of table by day, under a search field. */
export default function SearchScreen<Table extends SearchableTable>({
  table,
  searchPlaceholder,
  renderRow,
  header,
  footer,
  firstUseState,
}: SearchScreenProps<Table>) {
  const [query, setQuery] = useState('');
  const history = useTraceabilitySearch(table, query);
  const timeZone = useTimeZone();
  const today = useToday();
  const refresh = usePullToRefresh();
  const listRef = useRef<FlashListRef<Row<Table>>>(null);
  const isFirstUse = query === '' && !history.isLoading && history.rows.length === 0;

  function handleQueryChange(newQuery: string): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(newQuery);
  }

  return (
    <ListScreen
      listRef={listRef}
      header={
        <View className="gap-3">
          {header}
          {!isFirstUse && (
            <DeferredSearchField
              placeholder={searchPlaceholder}
              onChange={handleQueryChange}
              isBusy={history.isLoading}
            />
          )}
        </View>
      }
      footer={footer}
      // A list that ends at an unreadable page would look complete during a recall.
      items={history.error ? [] : history.rows}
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
