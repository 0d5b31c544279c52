import { addDaysToDate } from '../../domain/businessDay';
import { MAX_BATCH_OPERATION_COUNT } from '../../domain/limits';
import { HISTORY_TABLES } from '../../domain/tables';
import type { RecordsStore } from '../../stores/recordsStore';
import type { SyncStore } from '../../stores/syncStore';
import { RequestError } from '../api/RequestError';
import type { SessionClient } from '../api/SessionClient';
import type { PullPage, Schemas } from '../api/types';
import type { AppClock } from '../AppClock';
import { getStorageDay } from '../storage/rows';
import type { RowStorage } from '../storage/RowStorage';
import { readWorkingSet, RECENT_DAY_COUNT } from '../storage/workingSet';
import type { OperationQueue } from './OperationQueue';
import type { PendingOp } from './pendingOp';

interface SyncDependencies {
  api: SessionClient;
  clock: AppClock;
  queue: OperationQueue;
  rowStorage: RowStorage;
  recordsStore: RecordsStore;
  syncStore: SyncStore;
}

function hasOldRows({ changes, serverTime }: PullPage): boolean {
  const oldestRecentDay = addDaysToDate(serverTime.slice(0, 10), 1 - RECENT_DAY_COUNT);
  return HISTORY_TABLES.some(table =>
    changes[table].some(row => getStorageDay(table, row) < oldestRecentDay),
  );
}

/** The sync protocol. A RetryingWorker decides when it runs. */
export class SyncEngine {
  /** Not persisted: after a restart these operations are sent again, and a replay changes nothing. */
  private readonly acknowledgedIds = new Set<string>();
  private isWorkingSetStale = false;
  private isStopped = false;

  constructor(private readonly dependencies: SyncDependencies) {}

  /** Pushes one batch or, when none is waiting, pulls one page. Resolves true when work remains. */
  async runStep(): Promise<boolean> {
    const batch = this.dependencies.queue.operations
      .filter(operation => operation.errorCode === null && !this.acknowledgedIds.has(operation.id))
      .slice(0, MAX_BATCH_OPERATION_COUNT);
    if (batch.length === 0) {
      return this.pullPage();
    }
    await this.pushBatch(batch);
    return true;
  }

  /** Discards a page that is still in flight, since a later sign-in may own the storage by then. */
  stopEngine(): void {
    this.isStopped = true;
  }

  private async pushBatch(batch: PendingOp[]): Promise<void> {
    const resultsById = new Map((await this.sendBatch(batch)).map(result => [result.id, result]));
    const failedOperations: PendingOp[] = [];
    for (const operation of batch) {
      const result = resultsById.get(operation.id);
      if (!result) {
        throw new Error(`POST /ops returned no result for operation ${operation.id}`);
      }
      if (result.status === 'rejected') {
        failedOperations.push({
          ...operation,
          attempts: operation.attempts + 1,
          errorCode: result.errorCode ?? 'INVALID_INPUT',
        });
      } else {
        this.acknowledgedIds.add(operation.id);
      }
    }
    await this.dependencies.queue.updateOperations(failedOperations);
  }

  private async sendBatch(batch: PendingOp[]): Promise<Schemas['OperationResultDto'][]> {
    const data: Schemas['PushRequestDto'] = {
      ops: batch.map(({ id, table, payload, editReason, createdAt }) => ({
        id,
        table,
        payload: { ...payload, editReason },
        createdAt,
      })),
    };
    try {
      return (
        await this.dependencies.api.sendRequest<Schemas['PushResponseDto']>({
          method: 'POST',
          url: '/ops',
          data,
        })
      ).results;
    } catch (error) {
      if (error instanceof RequestError && error.isPermanent) {
        return batch.map(({ id }) => ({
          id,
          status: 'rejected',
          errorCode: error.errorCode ?? undefined,
        }));
      }
      throw error;
    }
  }

  private async pullPage(): Promise<boolean> {
    const { api, clock, queue, rowStorage, syncStore } = this.dependencies;
    const requestedAt = clock.getNow();
    const page = await api.sendRequest<PullPage>({
      url: '/sync',
      params: { since: rowStorage.pullState.cursor },
    });
    if (this.isStopped) {
      return false;
    }
    await clock.correctOffset(page.serverTime, requestedAt);
    await rowStorage.storePage(page);
    await this.publishRows(page);
    if (!page.hasMore) {
      await queue.removeOperations(this.acknowledgedIds);
      this.acknowledgedIds.clear();
    }
    syncStore.setState(({ pulledRowCount }) => ({
      lastSyncAt: rowStorage.pullState.lastSyncAt,
      restoreId: page.restoreId,
      isHistoryComplete: !page.hasMore,
      pulledRowCount: page.hasMore ? pulledRowCount + Object.values(page.changes).flat().length : 0,
    }));
    return page.hasMore;
  }

  /** Merges a page of recent rows into memory. After a longer pull, reloads the working set so memory stays bounded. */
  private async publishRows(page: PullPage): Promise<void> {
    const { rowStorage, recordsStore } = this.dependencies;
    this.isWorkingSetStale ||= page.hasMore || hasOldRows(page);
    if (!this.isWorkingSetStale) {
      recordsStore.getState().mergeServerRows(page.changes);
    } else if (!page.hasMore) {
      recordsStore.getState().replaceServerRows(await readWorkingSet(rowStorage));
      this.isWorkingSetStale = false;
    }
  }
}
