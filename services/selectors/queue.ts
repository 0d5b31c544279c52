import type { PendingOp } from '../sync/pendingOp';

/** Returns the later operations on the same row. Each holds the whole row, so it repeats operation's change. */
export function listDependentOperations(queue: PendingOp[], operation: PendingOp): PendingOp[] {
  return queue.filter(
    ({ table, payload, sequence }) =>
      table === operation.table &&
      payload.id === operation.payload.id &&
      sequence > operation.sequence,
  );
}
