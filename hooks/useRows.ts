import type { TableName } from '../domain/tables';
import type { Row } from '../services/api/types';
import type { PendingOp } from '../services/sync/pendingOp';
import type { Records } from '../stores/recordsStore';
import { useScreenStore } from './useScreenStore';
import { useUserServices } from './useServices';

/** Returns the non-deleted rows of table in the working set. Older days come from useHistory. */
export function useRows<Table extends TableName>(table: Table): Row<Table>[] {
  return useScreenStore(useUserServices().recordsStore, state => state.rows[table]);
}

export function useRowsWithDeleted<Table extends TableName>(table: Table): Row<Table>[] {
  return useScreenStore(useUserServices().recordsStore, state => state.allRows[table]);
}

export function useQueue(): PendingOp[] {
  return useScreenStore(useUserServices().recordsStore, state => state.queue);
}

/** Returns the whole working set. The caller re-renders on every change, so prefer useRows. */
export function useRecords(): Records {
  return useScreenStore(useUserServices().recordsStore, state => state);
}

/** Returns the row's refused operation if it has one, else its first unsent operation. */
export function useRowOperation(table: TableName, rowId: string): PendingOp | undefined {
  return useScreenStore(useUserServices().recordsStore, state => {
    const operations = state.queue.filter(
      operation => operation.table === table && operation.payload.id === rowId,
    );
    return operations.find(operation => operation.errorCode !== null) ?? operations[0];
  });
}
