import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant } from '../domain/businessDay';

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
  /** True from a failed read of the stored rows until they have been pulled again. */
  hasUnreadableRows: boolean;
  /** Queued operations whose stored value is corrupt. They stay in storage and cannot be sent. */
  corruptOperationIds: string[];
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    isOnline: true,
    attemptCount: 0,
    lastError: null,
    lastSyncAt: null,
    isHistoryComplete: false,
    pulledRowCount: 0,
    restoreId: null,
    hasUnreadableRows: false,
    corruptOperationIds: [],
  }));
}
