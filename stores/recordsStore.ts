import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { TABLES, type TableName } from '../domain/tables';
import type { RowLists } from '../services/api/types';
import { createEmptyRows, isDeletedRow, mergeRows } from '../services/storage/rows';
import { listTableOperations, type PendingOp } from '../services/sync/pendingOp';

/** The working set, in no particular order. A table's array keeps its identity until that table changes. */
export interface Records<Tables extends TableName = TableName> {
  serverRows: RowLists<Tables>;
  queue: PendingOp[];
  /** The queue laid over serverRows, deleted rows included. */
  allRows: RowLists<Tables>;
  /** allRows without the deleted rows. */
  rows: RowLists<Tables>;
}

interface RecordsState extends Records {
  /** Increases when stored rows outside the working set may have changed. */
  historyVersion: number;
  setQueue(queue: PendingOp[]): void;
  mergeServerRows(changes: RowLists): void;
  replaceServerRows(serverRows: RowLists): void;
}

export type RecordsStore = StoreApi<RecordsState>;

function mergeTable<Table extends TableName>(
  target: RowLists<Table>,
  changes: RowLists<Table>,
  table: Table,
): void {
  target[table] = mergeRows(target[table], changes[table]);
}

function overlayTable<Table extends TableName>(
  next: Records<Table>,
  previous: Records<Table>,
  table: Table,
): void {
  const operations = listTableOperations(next.queue, table);
  if (
    next.serverRows[table] !== previous.serverRows[table] ||
    !shallow(operations, listTableOperations(previous.queue, table))
  ) {
    next.allRows[table] = mergeRows(
      next.serverRows[table],
      operations.map(operation => operation.payload),
    );
    next.rows[table] = next.allRows[table].filter(row => !isDeletedRow(row));
  }
}

function buildRecords(previous: Records, serverRows: RowLists, queue: PendingOp[]): Records {
  const next = { serverRows, queue, allRows: { ...previous.allRows }, rows: { ...previous.rows } };
  TABLES.forEach(table => overlayTable(next, previous, table));
  return next;
}

export function createRecordsStore(): RecordsStore {
  return createStore<RecordsState>(set => ({
    serverRows: createEmptyRows(),
    allRows: createEmptyRows(),
    rows: createEmptyRows(),
    queue: [],
    historyVersion: 0,
    setQueue: queue => set(state => buildRecords(state, state.serverRows, queue)),
    mergeServerRows: changes =>
      set(state => {
        const serverRows = { ...state.serverRows };
        TABLES.forEach(table => mergeTable(serverRows, changes, table));
        return buildRecords(state, serverRows, state.queue);
      }),
    replaceServerRows: serverRows =>
      set(state => ({
        ...buildRecords(state, serverRows, state.queue),
        historyVersion: state.historyVersion + 1,
      })),
  }));
}
