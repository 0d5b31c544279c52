import { getBusinessDate, type IsoDate } from '../../domain/businessDay';
import type { HistoryTable } from '../../domain/tables';
import type { Row, RowLists } from '../api/types';

export function createEmptyRows(): RowLists {
  return {
    establishments: [],
    users: [],
    calendars: [],
    closures: [],
    suppliers: [],
    equipment: [],
    cleaningTasks: [],
    receptions: [],
    tempReadings: [],
    coolingCycles: [],
    labelPhotos: [],
    oilLogs: [],
    cleaningRecords: [],
    anomalies: [],
    correctiveActions: [],
    auditEntries: [],
  };
}

/** Returns rows with each of newerRows added, or replacing the row that has its id. */
export function mergeRows<Item extends { id: string }>(rows: Item[], newerRows: Item[]): Item[] {
  return newerRows.length === 0
    ? rows
    : [...new Map([...rows, ...newerRows].map(row => [row.id, row])).values()];
}

export function isDeletedRow(row: { id: string; deletedAt?: string | null }): boolean {
  return Boolean(row.deletedAt);
}

/** The field that places a row in the history. Each holds an instant, except dueDate. */
export const TIME_FIELDS: { [Table in HistoryTable]: keyof Row<Table> } = {
  receptions: 'receivedAt',
  tempReadings: 'takenAt',
  coolingCycles: 'startAt',
  labelPhotos: 'createdAt',
  oilLogs: 'loggedAt',
  cleaningRecords: 'dueDate',
  anomalies: 'openedAt',
  correctiveActions: 'at',
  auditEntries: 'at',
};

export function getRowTime<Table extends HistoryTable>(table: Table, row: Row<Table>): string {
  return String(row[TIME_FIELDS[table]]);
}

/** Storage days are UTC dates, so a change of time zone moves no stored row. */
export function getStorageDay<Table extends HistoryTable>(table: Table, row: Row<Table>): IsoDate {
  return getRowTime(table, row).slice(0, 10);
}

export function getRowBusinessDate<Table extends HistoryTable>(
  table: Table,
  row: Row<Table>,
  timeZone: string,
): IsoDate {
  const time = getRowTime(table, row);
  return table === 'cleaningRecords' ? time : getBusinessDate(time, timeZone);
}
