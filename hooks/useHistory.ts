import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import type { LoadStatus } from '../components/LoadBoundary';
import type { DateRange, IsoDate } from '../domain/businessDay';
import type { HistoryTable } from '../domain/tables';
import type { Row } from '../services/api/types';
import {
  readHistoryPage,
  readStoredRange,
  selectRowsInRange,
  type HistoryPage,
  type RowFilter,
} from '../services/storage/history';
import { getRowTime, getStorageDay, isDeletedRow, mergeRows } from '../services/storage/rows';
import { useTimeZone } from './useEstablishment';
import { useRowsWithDeleted } from './useRows';
import { useUserServices } from './useServices';

const PAGE_ROW_COUNT = 40;

/** Returns the prefix of a query key whose data comes from the stored history. */
export function useHistoryKey() {
  const { userId, recordsStore } = useUserServices();
  return ['history', userId, useStore(recordsStore, state => state.historyVersion)] as const;
}

/** Returns the non-deleted rows whose business date is in range, oldest first. It follows saves and syncs. */
export function useHistory<Table extends HistoryTable>(
  table: Table,
  { from, to }: DateRange,
): LoadStatus & { rows: Row<Table>[] } {
  const { rowStorage } = useUserServices();
  const timeZone = useTimeZone();
  const liveRows = useRowsWithDeleted(table);
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: [...useHistoryKey(), table, 'range', from, to],
    queryFn: () => readStoredRange(rowStorage, table, { from, to }),
  });
  const rows = useMemo(
    () =>
      data
        ? selectRowsInRange(table, data, liveRows, { from, to }, timeZone).filter(
            row => !isDeletedRow(row),
          )
        : [],
    [table, data, liveRows, from, to, timeZone],
  );
  return { rows, isLoading, error, refetch };
}

export interface HistoryFilter<Table extends HistoryTable> extends RowFilter<Table> {
  /** Identifies isMatch in the query cache, so it must change whenever isMatch does. */
  key: string;
}

/** Returns the non-deleted rows that match filter, newest first, by pages. filter must be memoized. */
export function usePagedHistory<Table extends HistoryTable>(
  table: Table,
  filter?: HistoryFilter<Table>,
) {
  const { rowStorage } = useUserServices();
  const liveRows = useRowsWithDeleted(table);
  const isMatch = useMemo(
    () => (row: Row<Table>) => !isDeletedRow(row) && (filter?.isMatch(row) ?? true),
    [filter],
  );
  const { data, isLoading, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...useHistoryKey(), table, 'pages', filter?.key],
    queryFn: ({ pageParam, signal }: { pageParam: IsoDate | null; signal: AbortSignal }) =>
      readHistoryPage(rowStorage, table, {
        beforeDay: pageParam,
        minRowCount: PAGE_ROW_COUNT,
        isMatch,
        matchesTerms: filter?.matchesTerms,
        signal,
      }),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.oldestDay,
  });

  const foundRows = useMemo(() => {
    const pages = data?.pages ?? [];
    const oldestDay = pages.at(-1)?.oldestDay ?? '';
    const loadedRows = mergeRows(
      pages.flatMap(page => page.rows),
      liveRows,
    ).filter(row => getStorageDay(table, row) >= oldestDay && isMatch(row));
    return orderBy(loadedRows, row => getRowTime(table, row), 'desc');
  }, [data, liveRows, table, isMatch]);

  const rows = useMemo(() => (data ? foundRows : []), [data, foundRows]);

  const loadNextPage = useCallback(() => {
    if (hasNextPage) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [hasNextPage, fetchNextPage]);

  return {
    rows,
    /** Same as rows, except that it holds the matches of the working set while the first page loads. */
    earlyRows: isLoading ? foundRows : rows,
    isLoading,
    error,
    refetch,
    hasNextPage,
    loadNextPage,
  };
}

/** Finds a row of any age, deleted or not. An old row that no list has loaded costs a backward scan. */
export function useHistoryRow<Table extends HistoryTable>(
  table: Table,
  id: string | undefined,
): LoadStatus & { row: Row<Table> | undefined } {
  const { rowStorage } = useUserServices();
  const queryClient = useQueryClient();
  const tableKey = [...useHistoryKey(), table];
  const isMatch = (row: Row<Table>) => row.id === id;
  const liveRow = useRowsWithDeleted(table).find(isMatch);

  function findLoadedPage(): HistoryPage<Table> | undefined {
    return queryClient
      .getQueriesData<InfiniteData<HistoryPage<Table>>>({ queryKey: [...tableKey, 'pages'] })
      .flatMap(([, list]) => list?.pages ?? [])
      .find(page => page.rows.some(isMatch));
  }

  const { data, isLoading, error, refetch } = useQuery({
    queryKey: [...tableKey, 'row', id],
    queryFn: ({ signal }) =>
      findLoadedPage() ??
      readHistoryPage(rowStorage, table, { beforeDay: null, minRowCount: 1, isMatch, signal }),
    enabled: id !== undefined && !liveRow,
  });
  return { row: liveRow ?? data?.rows.find(isMatch), isLoading, error, refetch };
}
