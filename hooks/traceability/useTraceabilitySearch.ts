import { useDeferredValue, useMemo, useState } from 'react';
import { getRowBusinessDate } from '../../services/storage/rows';
import { getSearchTerms, type SearchableTable } from '../../utils/searchTerms';
import { matchesQuery, parseSearchQuery } from '../../utils/traceabilitySearch';
import { useTimeZone } from '../useEstablishment';
import { usePagedHistory, type HistoryFilter } from '../useHistory';
import { useRowsWithDeleted } from '../useRows';

function useSearchFilter<Table extends SearchableTable>(table: Table, typedText: string) {
  const suppliers = useRowsWithDeleted('suppliers');
  const timeZone = useTimeZone();
  return useMemo((): HistoryFilter<Table> => {
    const query = parseSearchQuery(typedText, suppliers);
    const { dateSuffix } = query;
    return {
      key: JSON.stringify(['search', timeZone, query]),
      matchesTerms: terms => matchesQuery(query, terms),
      isMatch: row =>
        matchesQuery(query, getSearchTerms([row])) ||
        (dateSuffix !== null && getRowBusinessDate(table, row, timeZone).endsWith(dateSuffix)),
    };
  }, [table, typedText, suppliers, timeZone]);
}

/** Searches the whole history by product, lot, supplier, day of entry, or a label's production or use-by date. */
export function useTraceabilitySearch<Table extends SearchableTable>(
  table: Table,
  typedText: string,
) {
  const filter = useSearchFilter(table, typedText);
  const { earlyRows, isLoading, error, refetch, loadNextPage } = usePagedHistory(table, filter);

  // The previous rows stay until the first match, so the list recycles its cells instead of remounting them.
  const [latestRows, setLatestRows] = useState(earlyRows);
  const isWaitingForMatch = isLoading && earlyRows.length === 0;
  if (!isWaitingForMatch && latestRows !== earlyRows) {
    setLatestRows(earlyRows);
  }
  // A key press interrupts a deferred render.
  const rows = useDeferredValue(latestRows);

  return { rows, isLoading: isLoading || rows !== earlyRows, error, refetch, loadNextPage };
}
