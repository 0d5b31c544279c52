import { useDeferredValue, useMemo, useState } from 'react';
import type { LoadStatus } from '../../components/LoadBoundary';
import { getRowBusinessDate } from '../../services/storage/rows';
import { getRowTerms, type SearchableRow, type SearchableTable } from '../../utils/searchTerms';
import { matchesQuery, parseSearchQuery } from '../../utils/traceabilitySearch';
import { useTimeZone } from '../useEstablishment';
import { usePagedHistory, type HistoryFilter } from '../useHistory';
import { useRowsWithDeleted } from '../useRows';

export interface SearchResults extends LoadStatus {
  rows: SearchableRow[];
  isTableEmpty: boolean;
  loadNextPage: () => void;
}

function useSearchFilter(table: SearchableTable, typedText: string) {
  const suppliers = useRowsWithDeleted('suppliers');
  const timeZone = useTimeZone();
  return useMemo((): HistoryFilter<SearchableTable> => {
    const query = parseSearchQuery(typedText, suppliers);
    const { dateSuffix } = query;
    return {
      key: JSON.stringify(['search', timeZone, query]),
      matchesTerms: terms => matchesQuery(query, terms),
      isMatch: row =>
        matchesQuery(query, getRowTerms(row)) ||
        (dateSuffix !== null && getRowBusinessDate(table, row, timeZone).endsWith(dateSuffix)),
    };
  }, [table, typedText, suppliers, timeZone]);
}

/** Searches the whole history by product, lot, supplier, day of entry, or a label's production or use-by date. */
export function useTraceabilitySearch(table: SearchableTable, typedText: string) {
  const filter = useSearchFilter(table, typedText);
  const {
    earlyRows: rows,
    isLoading,
    error,
    refetch,
    loadNextPage,
  } = usePagedHistory(table, filter);
  const isTableEmpty = typedText === '' && !isLoading && rows.length === 0;
  const currentResults = useMemo(
    (): SearchResults => ({ rows, isTableEmpty, isLoading, error, refetch, loadNextPage }),
    [rows, isTableEmpty, isLoading, error, refetch, loadNextPage],
  );

  // The previous results stay until the first match, so no skeleton flashes between two keys.
  const [shownResults, setShownResults] = useState(currentResults);
  const isWaitingForMatch = isLoading && rows.length === 0;
  if (!isWaitingForMatch && shownResults !== currentResults) {
    setShownResults(currentResults);
  }

  // A memoized list renders deferred results in the background, which a key press interrupts.
  return { results: useDeferredValue(shownResults), isSearching: isLoading };
}
