import type { Instant } from '../../domain/businessDay';
import type { SessionClient } from '../api/SessionClient';
import type { ErrorCode } from '../api/types';
import type { RowStorage } from '../storage/RowStorage';
import { sendBatch, takeBatch, type OperationResult } from './batches';
import type { OperationArchive } from './OperationArchive';
import type { OperationQueue } from './OperationQueue';
import type { PendingOp } from './pendingOp';
import { isWithinResendPeriod } from './resendPeriod';

export interface SenderDependencies {
  api: SessionClient;
  queue: OperationQueue;
  archive: OperationArchive;
  rowStorage: RowStorage;
}

interface ReceivedResult extends OperationResult {
  /** The pull cursor when the operation was sent. */
  cursor: number;
}

const MISSING_ROW_CODES: ErrorCode[] = [
  'NOT_FOUND',
  'UNKNOWN_REFERENCE',
  'CORRECTIVE_ACTION_REQUIRED',
];

/** Sends the queue. A result takes effect after the next pull, which shows whether the server was restored. */
export class OperationSender {
  /** Not persisted: after a restart these operations are sent again, and a replay changes nothing. */
  private resultsById = new Map<string, ReceivedResult>();

  constructor(private readonly dependencies: SenderDependencies) {}

  hasUnsentOperations(): boolean {
    return this.listUnsentOperations().length > 0;
  }

  async pushBatch(): Promise<void> {
    const { api, rowStorage } = this.dependencies;
    for (const result of await sendBatch(api, takeBatch(this.listUnsentOperations()))) {
      this.resultsById.set(result.id, { ...result, cursor: rowStorage.pullState.cursor });
    }
  }

  /** Archives the acknowledged operations and marks the refused ones. Call once a pull is complete. */
  async applyResults(now: Instant): Promise<void> {
    const { queue, archive, rowStorage } = this.dependencies;
    const acknowledgedOperations: PendingOp[] = [];
    const failedOperations: PendingOp[] = [];
    const deferredResults = new Map<string, ReceivedResult>();
    for (const operation of queue.operations) {
      const result = this.resultsById.get(operation.id);
      if (!result) {
        continue;
      }
      const { status, errorCode = 'INVALID_INPUT' } = result;
      if (status !== 'rejected') {
        acknowledgedOperations.push(operation);
      } else if (!this.shouldDeferOperation(operation, errorCode, now)) {
        failedOperations.push({ ...operation, attempts: operation.attempts + 1, errorCode });
      } else if (result.cursor === rowStorage.pullState.cursor) {
        // Keeping the result holds the operation back until the server's rows change.
        deferredResults.set(operation.id, result);
      }
    }
    await archive.addOperations(acknowledgedOperations, now);
    await queue.removeOperations(new Set(acknowledgedOperations.map(operation => operation.id)));
    await queue.updateOperations(failedOperations);
    this.resultsById = deferredResults;
  }

  /** Queues again everything that a restored server may lack. */
  async requeueArchive(): Promise<void> {
    const { queue, archive } = this.dependencies;
    this.resultsById.clear();
    const operations = await archive.readOperations();
    await queue.prependOperations(operations.map(operation => ({ ...operation, isResent: true })));
  }

  /** After a restore, a rejection can mean that another phone has not resent its operations yet. */
  private shouldDeferOperation(operation: PendingOp, errorCode: ErrorCode, now: Instant): boolean {
    const { restoreDetectedAt } = this.dependencies.rowStorage.pullState;
    return (
      restoreDetectedAt !== null &&
      isWithinResendPeriod(restoreDetectedAt, now) &&
      (operation.isResent || MISSING_ROW_CODES.includes(errorCode))
    );
  }

  private listUnsentOperations(): PendingOp[] {
    return this.dependencies.queue.operations.filter(
      operation => operation.errorCode === null && !this.resultsById.has(operation.id),
    );
  }
}
