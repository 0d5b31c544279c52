import { Mutex } from 'async-mutex';
import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import type { RecordsStore } from '../../stores/recordsStore';
import { MAX_KEYS_PER_CALL, type JsonStorage } from '../storage/JsonStorage';
import { mergeRows } from '../storage/rows';
import type { PendingOp } from './pendingOp';

/** One user's unsent operations, one storage key each. Memory changes only after storage has. */
export class OperationQueue {
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: JsonStorage,
    private readonly recordsStore: RecordsStore,
  ) {}

  get operations(): PendingOp[] {
    return this.recordsStore.getState().queue;
  }

  /** Returns the ids of the corrupt operations, which stay in storage and block no other. */
  async loadOperations(): Promise<string[]> {
    const ids = await this.storage.listKeys();
    const { values, corruptKeys } = await this.storage.readValidValues<PendingOp>(ids);
    this.publishOperations([...values.values()]);
    return corruptKeys;
  }

  /** Atomic up to MAX_KEYS_PER_CALL operations, which only a bulk action on independent rows exceeds. */
  addOperations(operations: Omit<PendingOp, 'sequence'>[]): Promise<void> {
    return this.mutex.runExclusive(() => {
      const nextSequence = (this.operations.at(-1)?.sequence ?? 0) + 1;
      return this.writeOperations(
        operations.map((operation, index) => ({ ...operation, sequence: nextSequence + index })),
      );
    });
  }

  /** Puts operations ahead of the queue, in order. Repeating an interrupted call completes it. */
  prependOperations(operations: PendingOp[]): Promise<void> {
    return this.mutex.runExclusive(() => {
      const firstSequence = (this.operations[0]?.sequence ?? 0) - operations.length;
      return this.writeOperations(
        operations.map((operation, index) => ({ ...operation, sequence: firstSequence + index })),
      );
    });
  }

  /** Ignores the operations that have left the queue meanwhile. */
  updateOperations(operations: PendingOp[]): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.writeOperations(
        operations.filter(({ id }) => this.operations.some(queued => queued.id === id)),
      ),
    );
  }

  async removeOperations(ids: ReadonlySet<string>): Promise<void> {
    if (ids.size > 0) {
      await this.mutex.runExclusive(async () => {
        await this.storage.removeValues([...ids]);
        this.publishOperations(this.operations.filter(operation => !ids.has(operation.id)));
      });
    }
  }

  private async writeOperations(operations: PendingOp[]): Promise<void> {
    for (const operationChunk of chunk(operations, MAX_KEYS_PER_CALL)) {
      await this.storage.writeValues(keyBy(operationChunk, operation => operation.id));
      this.publishOperations(mergeRows(this.operations, operationChunk));
    }
  }

  private publishOperations(operations: PendingOp[]): void {
    this.recordsStore.getState().setQueue(sortBy(operations, operation => operation.sequence));
  }
}
