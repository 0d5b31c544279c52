import type { Device } from '../device/Device';
import type { SessionClient } from '../services/api/SessionClient';
import type { AppClock } from '../services/AppClock';
import { ChunkedStorage } from '../services/storage/ChunkedStorage';
import { JsonStorage, StorageError } from '../services/storage/JsonStorage';
import { RowStorage } from '../services/storage/RowStorage';
import { checkStorageVersion } from '../services/storage/storageVersion';
import { readWorkingSet } from '../services/storage/workingSet';
import { OperationArchive } from '../services/sync/OperationArchive';
import { OperationQueue } from '../services/sync/OperationQueue';
import { loadPreferencesStore, type PreferencesStore } from '../stores/preferencesStore';
import { createRecordsStore, type RecordsStore } from '../stores/recordsStore';
import { createSyncStore, type SyncStore } from '../stores/syncStore';

export interface UserContext {
  userId: string;
  device: Device;
  clock: AppClock;
  api: SessionClient;
  queue: OperationQueue;
  archive: OperationArchive;
  rowStorage: RowStorage;
  /** Values that belong to this user on this phone. */
  userStorage: JsonStorage;
  recordsStore: RecordsStore;
  syncStore: SyncStore;
  preferencesStore: PreferencesStore;
}

/** When a value is unreadable the stores stay empty, and the app starts as it does before a first sync. */
async function loadRows({ rowStorage, recordsStore, syncStore }: UserContext): Promise<void> {
  try {
    await rowStorage.loadIndexes();
    const { lastSyncAt, hasMore, restoreId } = rowStorage.pullState;
    recordsStore.getState().replaceServerRows(await readWorkingSet(rowStorage));
    syncStore.setState({ lastSyncAt, restoreId, isHistoryComplete: !hasMore });
  } catch (error) {
    if (!(error instanceof StorageError)) {
      throw error;
    }
  }
}

/** Each user has separate databases, so no account reads or sends another's data. */
export async function loadUserContext(
  device: Device,
  clock: AppClock,
  api: SessionClient,
): Promise<UserContext> {
  const userId = api.session.user.id;
  const openDatabase = (name: string) => device.openStorage(`${name}-${userId}`);
  const userStorage = new JsonStorage(openDatabase('user'));
  await checkStorageVersion(userStorage);

  const recordsStore = createRecordsStore();
  const syncStore = createSyncStore();
  const rowStorage = new RowStorage(
    new JsonStorage(new ChunkedStorage(openDatabase('rows'))),
    error => {
      device.crashReports.reportError(error);
      syncStore.setState({ hasUnreadableRows: true });
    },
  );
  const context: UserContext = {
    userId,
    device,
    clock,
    api,
    queue: new OperationQueue(new JsonStorage(openDatabase('queue')), recordsStore),
    archive: new OperationArchive(new JsonStorage(openDatabase('archive'))),
    rowStorage,
    userStorage,
    recordsStore,
    syncStore,
    preferencesStore: await loadPreferencesStore(userStorage),
  };

  const [corruptOperationIds] = await Promise.all([
    context.queue.loadOperations(),
    loadRows(context),
  ]);
  syncStore.setState({ corruptOperationIds });
  return context;
}
