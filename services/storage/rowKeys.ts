import groupBy from 'lodash/groupBy';
import type { IsoDate } from '../../domain/businessDay';
import { isHistoryTable, TABLES, type HistoryTable, type TableName } from '../../domain/tables';
import type { AuditEntry, PullPage, Row } from '../api/types';
import { getStorageDay, TIME_FIELDS } from './rows';

export function getDayKey(table: HistoryTable, day: IsoDate): string {
  return `${table}/${day}`;
}

export function getDayIndexKey(table: HistoryTable): string {
  return `days/${table}`;
}

/** The days of one month share a key. */
export function getSearchIndexKey(table: HistoryTable, day: IsoDate): string {
  return `search/${table}/${day.slice(0, 7)}`;
}

export function groupRowsByKey(changes: PullPage['changes']): Map<string, Row<TableName>[]> {
  return new Map(
    TABLES.flatMap((table): [string, Row<TableName>[]][] => {
      if (isHistoryTable(table)) {
        return Object.entries(
          groupBy<Row<HistoryTable>>(changes[table], row =>
            getDayKey(table, getStorageDay(table, row)),
          ),
        );
      }
      return changes[table].length > 0 ? [[table, changes[table]]] : [];
    }),
  );
}

/** An edit that changes a row's time leaves a copy under its former day, which the audit entry names. */
export function listMovedRows(entries: AuditEntry[]) {
  return entries.flatMap(({ recordType, recordId, revision, before, after, isSuperseded }) => {
    if (!before || isSuperseded || !isHistoryTable(recordType)) {
      return [];
    }
    const formerDay = String(before[TIME_FIELDS[recordType]]).slice(0, 10);
    return String(after[TIME_FIELDS[recordType]]).startsWith(formerDay)
      ? []
      : [{ formerKey: getDayKey(recordType, formerDay), id: recordId, revision }];
  });
}
