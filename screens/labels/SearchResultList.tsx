import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactNode, type Ref } from 'react';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import LoadBoundary from '../../components/LoadBoundary';
import type { SearchResults } from '../../hooks/traceability/useTraceabilitySearch';
import { useDayTitles } from '../../hooks/useDayTitles';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { SearchableRow } from '../../utils/searchTerms';
import ReceptionRow from '../receptions/ReceptionRow';
import LabelRow from './LabelRow';

interface SearchResultListProps {
  results: SearchResults;
  listRef: Ref<FlashListRef<SearchableRow>>;
  firstUseState: ReactNode;
}

function SearchResultList({ results, listRef, firstUseState }: SearchResultListProps) {
  const getDayTitle = useDayTitles();
  const refresh = usePullToRefresh();
  return (
    <CardList
      hasFooter
      listRef={listRef}
      // A list that ends at an unreadable page would look complete during a recall.
      items={results.error ? [] : results.rows}
      getKey={row => row.id}
      renderRow={row =>
        'items' in row ? <ReceptionRow reception={row} variant="day" /> : <LabelRow label={row} />
      }
      getSectionTitle={row => getDayTitle('items' in row ? row.receivedAt : row.createdAt)}
      onEndReached={results.loadNextPage}
      refresh={refresh}
      placeholder={
        <LoadBoundary status={results}>
          {results.isTableEmpty ? (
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

export default memo(SearchResultList);
