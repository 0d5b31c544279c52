import sortBy from 'lodash/sortBy';
import {
  addDaysToDate,
  getBusinessDayEnd,
  getBusinessDayStart,
  isDateInRange,
  type DateRange,
  type IsoDate,
} from '../../domain/businessDay';
import type { HistoryTable } from '../../domain/tables';
import { isSearchableTable, type SearchTerms } from '../../utils/searchTerms';
import type { Row } from '../api/types';
import { StorageError } from './JsonStorage';
import { getRowTime, mergeRows } from './rows';
import type { RowStorage } from './RowStorage';

/** Parsing and filtering one read must be short enough not to delay a key press. */
const DAYS_PER_READ = 20;

export interface RowFilter<Table extends HistoryTable> {
  isMatch: (row: Row<Table>) => boolean;
  /** Skips the days of a searchable table. It must accept the terms of every day that holds a match. */
  matchesTerms?: (terms: SearchTerms) => boolean;
}

export interface HistoryPage<Table extends HistoryTable> {
  rows: Row<Table>[];
  /** The oldest storage day read, or null when no older day exists. */
  oldestDay: IsoDate | null;
}

/** Throws during a pull from 0, so a partial history is never shown as the whole one. */
function listHistoryDays(storage: RowStorage, table: HistoryTable): IsoDate[] {
  if (storage.pullState.lastSyncAt === null) {
    throw new StorageError('missingRows', `${table} is still being pulled`);
  }
  return storage.listDays(table);
}

/** Keeps the storage days that can hold a row of range. A UTC date is within one day of the business date. */
export function filterRangeDays(days: IsoDate[], { from, to }: DateRange): IsoDate[] {
  const paddedRange = { from: addDaysToDate(from, -1), to: addDaysToDate(to, 1) };
  return days.filter(day => isDateInRange(day, paddedRange));
}

/** Reads every storage day that can hold a row of range. Pass the result to selectRowsInRange. */
export async function readStoredRange<Table extends HistoryTable>(
  storage: RowStorage,
  table: Table,
  range: DateRange,
): Promise<Row<Table>[]> {
  return storage.readDays(table, filterRangeDays(listHistoryDays(storage, table), range));
}

/** Lays liveRows over storedRows and returns the rows of range, oldest first, deleted ones included. */
export function selectRowsInRange<Table extends HistoryTable>(
  table: Table,
  storedRows: Row<Table>[],
  liveRows: Row<Table>[],
  range: DateRange,
  timeZone: string,
): Row<Table>[] {
  const startAt = getBusinessDayStart(range.from, timeZone);
  const endAt = getBusinessDayEnd(range.to, timeZone);
  const rows = mergeRows(storedRows, liveRows).filter(row => {
    const time = getRowTime(table, row);
    return table === 'cleaningRecords'
      ? time >= range.from && time <= range.to
      : time >= startAt && time < endAt;
  });
  return sortBy(rows, row => getRowTime(table, row));
}

/** Reads backwards from beforeDay (exclusive) until minRowCount rows match or the history ends. */
export async function readHistoryPage<Table extends HistoryTable>(
  storage: RowStorage,
  table: Table,
  query: RowFilter<Table> & {
    beforeDay: IsoDate | null;
    minRowCount: number;
    signal?: AbortSignal;
  },
): Promise<HistoryPage<Table>> {
  const { beforeDay, minRowCount, isMatch, matchesTerms, signal } = query;
  const olderDays = listHistoryDays(storage, table).filter(
    day => beforeDay === null || day < beforeDay,
  );
  const unreadDays =
    matchesTerms && isSearchableTable(table)
      ? await storage.searchIndex.filterDays(table, olderDays, matchesTerms)
      : olderDays;
  const rows: Row<Table>[] = [];
  let oldestDay = beforeDay;
  while (unreadDays.length > 0 && rows.length < minRowCount && !signal?.aborted) {
    const days = unreadDays.splice(-DAYS_PER_READ);
    oldestDay = days[0] ?? null;
    rows.push(...(await storage.readDays(table, days)).filter(isMatch));
  }
  return { rows, oldestDay: unreadDays.length > 0 ? oldestDay : null };
}
