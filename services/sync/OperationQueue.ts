import { Mutex } from 'async-mutex';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import type { RecordsStore } from '../../stores/recordsStore';
import type { JsonStorage } from '../storage/JsonStorage';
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

  async loadOperations(): Promise<void> {
    const stored = await this.storage.readValues<PendingOp>(await this.storage.listKeys());
    this.recordsStore
      .getState()
      .setQueue(sortBy([...stored.values()], operation => operation.sequence));
  }

  /** Stores all of operations or none of them. */
  addOperations(operations: Omit<PendingOp, 'sequence'>[]): Promise<void> {
    return this.mutex.runExclusive(() => {
      const nextSequence = (this.operations.at(-1)?.sequence ?? 0) + 1;
      return this.writeOperations(
        operations.map((operation, index) => ({ ...operation, sequence: nextSequence + index })),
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
        this.recordsStore
          .getState()
          .setQueue(this.operations.filter(operation => !ids.has(operation.id)));
      });
    }
  }

  private async writeOperations(operations: PendingOp[]): Promise<void> {
    if (operations.length > 0) {
      await this.storage.writeValues(keyBy(operations, operation => operation.id));
      this.recordsStore.getState().setQueue(mergeRows(this.operations, operations));
    }
  }
}
