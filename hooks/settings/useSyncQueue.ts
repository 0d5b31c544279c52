import { listDependentOperations } from '../../services/selectors/queue';
import type { PendingOp } from '../../services/sync/pendingOp';
import { formatUnsentSummary } from '../../utils/unsentLabels';
import { usePhotoUploads } from '../photos/usePhotoUploads';
import { useQueue } from '../useRows';
import { useUserServices } from '../useServices';

/** Returns the French count of unsent records and photos, or null when there is none. */
export function useUnsentSummary(): string | null {
  return formatUnsentSummary(useQueue().length, usePhotoUploads().uploads.length);
}

export function useQueueCommands() {
  const { queue, sync, syncStore } = useUserServices();
  const { uploads, retryUpload } = usePhotoUploads();

  /** Sends everything again in its original order, refused operations and photos included. */
  async function retryAll(): Promise<void> {
    await queue.updateOperations(
      queue.operations
        .filter(operation => operation.errorCode !== null)
        .map(operation => ({ ...operation, errorCode: null })),
    );
    await Promise.all([
      sync.restartSync(),
      ...uploads.map(({ photoKey }) => retryUpload(photoKey)),
    ]);
  }

  function discardOperation(operation: PendingOp): Promise<void> {
    const operations = [operation, ...listDependentOperations(queue.operations, operation)];
    return queue.removeOperations(new Set(operations.map(({ id }) => id)));
  }

  async function discardCorruptOperations(): Promise<void> {
    await queue.removeOperations(new Set(syncStore.getState().corruptOperationIds));
    syncStore.setState({ corruptOperationIds: [] });
  }

  return { retryAll, discardOperation, discardCorruptOperations };
}
