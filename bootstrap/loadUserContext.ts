import type { Device } from '../device/Device';
import type { SessionClient } from '../services/api/SessionClient';
import type { AppClock } from '../services/AppClock';
import { JsonStorage } from '../services/storage/JsonStorage';
import { RowStorage } from '../services/storage/RowStorage';
import { readWorkingSet } from '../services/storage/workingSet';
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
  rowStorage: RowStorage;
  /** Values that belong to this user on this phone. */
  userStorage: JsonStorage;
  recordsStore: RecordsStore;
  syncStore: SyncStore;
  preferencesStore: PreferencesStore;
}

/** Each user has separate databases, so no account reads or sends another's data. */
export async function loadUserContext(
  device: Device,
  clock: AppClock,
  api: SessionClient,
): Promise<UserContext> {
  const userId = api.session.user.id;
  const recordsStore = createRecordsStore();
  const userStorage = new JsonStorage(device.openStorage(`user-${userId}`));
  const rowStorage = new RowStorage(new JsonStorage(device.openStorage(`rows-${userId}`)));
  const queue = new OperationQueue(
    new JsonStorage(device.openStorage(`queue-${userId}`)),
    recordsStore,
  );

  const [preferencesStore] = await Promise.all([
    loadPreferencesStore(userStorage),
    rowStorage.loadIndexes(),
    queue.loadOperations(),
  ]);
  recordsStore.getState().replaceServerRows(await readWorkingSet(rowStorage));

  return {
    userId,
    device,
    clock,
    api,
    queue,
    rowStorage,
    userStorage,
    recordsStore,
    preferencesStore,
    syncStore: createSyncStore(rowStorage.pullState),
  };
}
