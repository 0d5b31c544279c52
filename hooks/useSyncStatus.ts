import { useMutation } from '@tanstack/react-query';
import type { PullToRefresh } from '../components/ScreenFrame';
import { MAX_ATTEMPT_COUNT } from '../services/sync/backoff';
import type { SyncState } from '../stores/syncStore';
import { usePhotoUploads } from './photos/usePhotoUploads';
import { useQueue } from './useRows';
import { useScreenStore } from './useScreenStore';
import { useUserServices } from './useServices';

export type SyncStatus = 'synced' | 'pending' | 'offline' | 'error';

export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useScreenStore(useUserServices().syncStore, selector);
}

export function useSyncStatus(): { status: SyncStatus; pendingCount: number } {
  const queue = useQueue();
  const { uploads } = usePhotoUploads();
  const isOnline = useSyncState(state => state.isOnline);
  const attemptCount = useSyncState(state => state.attemptCount);
  const hasCorruptOperations = useSyncState(state => state.corruptOperationIds.length > 0);
  const pendingCount = queue.length + uploads.length;

  if (
    hasCorruptOperations ||
    queue.some(operation => operation.errorCode !== null) ||
    uploads.some(upload => upload.state === 'failed') ||
    (isOnline && attemptCount >= MAX_ATTEMPT_COUNT)
  ) {
    return { status: 'error', pendingCount };
  }
  // A phone that cannot pull is not up to date, even with an empty queue.
  if (!isOnline || (attemptCount > 0 && pendingCount === 0)) {
    return { status: 'offline', pendingCount };
  }
  return { status: pendingCount > 0 ? 'pending' : 'synced', pendingCount };
}

export function usePullToRefresh(): PullToRefresh {
  const { sync } = useUserServices();
  const { isPending, mutate } = useMutation({ mutationFn: sync.restartSync });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
