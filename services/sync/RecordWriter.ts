import isEqual from 'lodash/isEqual';
import uuid from 'react-native-uuid';
import type { Instant } from '../../domain/businessDay';
import type { AppClock } from '../AppClock';
import type { OperationQueue } from './OperationQueue';
import type { PendingOp, RowChange } from './pendingOp';

function buildOperation(change: RowChange, now: Instant): Omit<PendingOp, 'sequence'> {
  // An operation dated before the version that it changes would lose under last-writer-wins.
  const previousWriteAt = change.before?.updatedAt ?? now;
  const createdAt = previousWriteAt > now ? previousWriteAt : now;
  const payload = {
    ...change.payload,
    updatedAt: createdAt,
    editedAt: change.action === 'edit' ? createdAt : change.payload.editedAt,
    deletedAt: change.action === 'delete' ? createdAt : change.payload.deletedAt,
  };
  return { ...change, payload, id: uuid.v4(), createdAt, attempts: 0, errorCode: null };
}

/** Saving it would mark the record « Modifié » with no changed field in its history. */
function isEmptyCorrection({ action, editReason, payload, before }: RowChange): boolean {
  return action === 'edit' && editReason !== null && isEqual(payload, before);
}

/** The only way to change a synced row on the phone. */
export class RecordWriter {
  constructor(
    private readonly establishmentId: string,
    private readonly queue: OperationQueue,
    private readonly clock: AppClock,
    private readonly onSaved: () => void,
  ) {}

  /** Returns the sync columns of a new row. */
  createRowMetadata(id: string = uuid.v4()) {
    const now = this.clock.getNow();
    return {
      id,
      establishmentId: this.establishmentId,
      revision: 0,
      createdAt: now,
      updatedAt: now,
      editedAt: null,
      deletedAt: null,
    };
  }

  /** Resolves once changes are stored on the phone, atomically. It never waits for the network. */
  async saveChanges(changes: RowChange[]): Promise<void> {
    const now = this.clock.getNow();
    await this.queue.addOperations(
      changes
        .filter(change => !isEmptyCorrection(change))
        .map(change => buildOperation(change, now)),
    );
    this.onSaved();
  }
}
