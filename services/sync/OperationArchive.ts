import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { Instant } from '../../domain/businessDay';
import type { JsonStorage } from '../storage/JsonStorage';
import { takeBatch } from './batches';
import type { PendingOp } from './pendingOp';
import { isWithinResendPeriod } from './resendPeriod';

/** Keeps the acknowledged operations for the resend period, one `<index>/<acknowledgedAt>` key per batch. */
export class OperationArchive {
  constructor(private readonly storage: JsonStorage) {}

  async addOperations(operations: PendingOp[], now: Instant): Promise<void> {
    if (operations.length === 0) {
      return;
    }
    const entries = await this.listEntries();
    let index = entries.at(-1)?.index ?? 0;
    let remainingOperations = operations;
    while (remainingOperations.length > 0) {
      const batch = takeBatch(remainingOperations);
      await this.storage.writeValues({ [`${++index}/${now}`]: batch });
      remainingOperations = remainingOperations.slice(batch.length);
    }
    await this.storage.removeValues(
      entries
        .filter(entry => !isWithinResendPeriod(entry.acknowledgedAt, now))
        .map(entry => entry.key),
    );
  }

  /** Returns each operation once, in the order of its first acknowledgement. */
  async readOperations(): Promise<PendingOp[]> {
    const keys = (await this.listEntries()).map(entry => entry.key);
    const { values } = await this.storage.readValidValues<PendingOp[]>(keys);
    return uniqBy(
      keys.flatMap(key => values.get(key) ?? []),
      operation => operation.id,
    );
  }

  private async listEntries() {
    const entries = (await this.storage.listKeys()).map(key => {
      const [index, acknowledgedAt = ''] = key.split('/');
      return { key, index: Number(index), acknowledgedAt };
    });
    return sortBy(entries, entry => entry.index);
  }
}
