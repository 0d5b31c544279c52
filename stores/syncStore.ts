import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../domain/businessDay';
import type { PullState } from '../services/storage/RowStorage';

export interface SyncState {
  isOnline: boolean;
  /** Consecutive failures while online. */
  attemptCount: number;
  lastError: unknown;
  /** null until the first sync completes. */
  lastSyncAt: Instant | null;
  /** False while a pull has pages left. */
  isHistoryComplete: boolean;
  /** Rows received by the pull in progress. */
  pulledRowCount: number;
  /** Changes when the server's database is restored from a backup; null until the first restore. */
  restoreId: string | null;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore({ lastSyncAt, hasMore, restoreId }: PullState): SyncStore {
  return createStore<SyncState>(() => ({
    isOnline: true,
    attemptCount: 0,
    lastError: null,
    lastSyncAt,
    isHistoryComplete: !hasMore,
    pulledRowCount: 0,
    restoreId,
  }));
}
