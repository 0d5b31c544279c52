import { addDaysToDate } from '../../domain/businessDay';
import { HISTORY_TABLES } from '../../domain/tables';
import type { RecordsStore } from '../../stores/recordsStore';
import type { SyncStore } from '../../stores/syncStore';
import type { PullPage } from '../api/types';
import type { AppClock } from '../AppClock';
import { getStorageDay } from '../storage/rows';
import { readWorkingSet, RECENT_DAY_COUNT } from '../storage/workingSet';
import { OperationSender, type SenderDependencies } from './OperationSender';

interface SyncDependencies extends SenderDependencies {
  clock: AppClock;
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
  private readonly sender: OperationSender;
  private isWorkingSetStale = false;
  private isStopped = false;

  constructor(private readonly dependencies: SyncDependencies) {
    this.sender = new OperationSender(dependencies);
  }

  /** Pushes one batch or, when none is waiting, pulls one page. Resolves true when work remains. */
  async runStep(): Promise<boolean> {
    if (this.sender.hasUnsentOperations()) {
      await this.sender.pushBatch();
      return true;
    }
    await this.pullPage();
    return this.dependencies.rowStorage.pullState.hasMore || this.sender.hasUnsentOperations();
  }

  /** Discards a page that is still in flight, since a later sign-in may own the storage by then. */
  stopEngine(): void {
    this.isStopped = true;
  }

  private async pullPage(): Promise<void> {
    const { api, clock, rowStorage } = this.dependencies;
    const requestedAt = clock.getNow();
    const page = await api.sendRequest<PullPage>({
      url: '/sync',
      params: { since: rowStorage.pullState.cursor },
    });
    if (this.isStopped) {
      return;
    }
    await clock.correctOffset(page.serverTime, requestedAt);

    if (page.restoreId !== rowStorage.pullState.restoreId) {
      // restoreId is stored last, so an interruption repeats both steps.
      await this.sender.requeueArchive();
      await rowStorage.resetCursor(page.restoreId, page.serverTime);
      await this.pullPage();
    } else if (rowStorage.needsReset) {
      await rowStorage.resetCursor(page.restoreId, rowStorage.pullState.restoreDetectedAt);
      await this.pullPage();
    } else {
      await this.applyPage(page);
    }
  }

  private async applyPage(page: PullPage): Promise<void> {
    const { rowStorage, syncStore } = this.dependencies;
    this.isWorkingSetStale ||= rowStorage.pullState.hasMore || page.hasMore || hasOldRows(page);
    await rowStorage.storePage(page);
    await this.publishRows(page);
    if (page.hasMore) {
      syncStore.setState(({ pulledRowCount }) => ({
        isHistoryComplete: false,
        pulledRowCount: pulledRowCount + Object.values(page.changes).flat().length,
      }));
      return;
    }
    await this.sender.applyResults(page.serverTime);
    syncStore.setState({
      lastSyncAt: page.serverTime,
      restoreId: page.restoreId,
      isHistoryComplete: true,
      hasUnreadableRows: rowStorage.needsReset,
      pulledRowCount: 0,
    });
  }

  /** Merges a page of recent rows into memory. After a longer pull, reloads the working set so memory stays bounded. */
  private async publishRows(page: PullPage): Promise<void> {
    const { rowStorage, recordsStore } = this.dependencies;
    if (!this.isWorkingSetStale) {
      recordsStore.getState().mergeServerRows(page.changes);
    } else if (!page.hasMore) {
      recordsStore.getState().replaceServerRows(await readWorkingSet(rowStorage));
      this.isWorkingSetStale = false;
    }
  }
}
