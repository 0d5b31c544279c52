import type { Device } from '../device/Device';
import type { SessionClient } from '../services/api/SessionClient';
import type { AppClock } from '../services/AppClock';
import { NotificationService } from '../services/notifications/NotificationService';
import { startPhotos, type PhotoServices } from '../services/photos/startPhotos';
import { RecordWriter } from '../services/sync/RecordWriter';
import { startSync, type SyncControl } from '../services/sync/startSync';
import { SyncEngine } from '../services/sync/SyncEngine';
import { createPhotoStore } from '../stores/photoStore';
import { loadUserContext, type UserContext } from './loadUserContext';

export interface UserServices extends UserContext {
  notifications: NotificationService;
  photos: PhotoServices;
  sync: SyncControl;
  writer: RecordWriter;
  stopServices(): void;
}

/** Opens the local data of api's user and starts the background work. It needs no network. */
export async function startUserServices(
  device: Device,
  clock: AppClock,
  api: SessionClient,
): Promise<UserServices> {
  const context = await loadUserContext(device, clock, api);
  // A save publishes its rows and the time synchronously, so React renders them together.
  context.recordsStore.subscribe((state, previousState) => {
    if (state.queue.length > previousState.queue.length) {
      clock.publishNow();
    }
  });
  const photos = await startPhotos(context, createPhotoStore());
  const notifications = new NotificationService(context);
  const sync = startSync(new SyncEngine(context), device, api, context.syncStore);
  return {
    ...context,
    notifications,
    photos,
    sync,
    writer: new RecordWriter(
      api.session.user.establishmentId,
      context.queue,
      clock,
      sync.requestSync,
    ),
    stopServices() {
      sync.stopSync();
      photos.stopPhotos();
      notifications.stopService();
    },
  };
}
