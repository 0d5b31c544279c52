import type { UserContext } from '../../bootstrap/loadUserContext';
import type { PhotoStore } from '../../stores/photoStore';
import { StorageError } from '../storage/JsonStorage';
import { MAX_ATTEMPT_COUNT } from '../sync/backoff';
import { CapturedPhotos } from './CapturedPhotos';
import { MediaClient } from './MediaClient';
import { PhotoCache } from './PhotoCache';
import { isPhotoExpired, needsUpload } from './photoRetention';
import { PhotoUploader } from './PhotoUploader';

export interface PhotoServices {
  captured: CapturedPhotos;
  uploader: PhotoUploader;
  cache: PhotoCache;
  stopPhotos(): void;
}

/** Uploads a photo once its record is saved, and retries on reconnection and on foreground. */
export async function startPhotos(
  context: UserContext,
  photoStore: PhotoStore,
): Promise<PhotoServices> {
  const { api, clock, device, recordsStore, syncStore, userId } = context;
  const media = new MediaClient(api, device.photoTransfers);
  const captured = new CapturedPhotos(context, photoStore);
  const uploader = new PhotoUploader(context, captured, media);
  await captured.loadPhotos();

  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof StorageError)) {
      device.crashReports.reportError(error);
    }
  }

  function queueNeededUploads(): void {
    const { allRows } = recordsStore.getState();
    const { restoreId } = syncStore.getState();
    captured.photos
      .filter(photo => needsUpload(photo, allRows, restoreId))
      .forEach(photo => uploader.queueUpload(photo.photoKey).catch(reportUnexpectedError));
  }

  /** Photos expire only here, so a phone that was offline learns of a restore before deleting any. */
  function handleCompletedSync(): void {
    captured.photos
      .filter(photo => isPhotoExpired(photo, clock.getNow()))
      .forEach(photo => captured.deletePhoto(photo.photoKey).catch(reportUnexpectedError));
    if (photoStore.getState().attemptCount >= MAX_ATTEMPT_COUNT) {
      uploader.worker.requestRun();
    }
  }

  const unsubscribers = [
    recordsStore.subscribe(queueNeededUploads),
    device.lifecycle.addForegroundListener(() => uploader.worker.restartAttempts()),
    syncStore.subscribe((state, previous) => {
      queueNeededUploads();
      if (state.isOnline && !previous.isOnline) {
        uploader.worker.restartAttempts();
      }
      if (state.lastSyncAt !== previous.lastSyncAt) {
        handleCompletedSync();
      }
    }),
  ];
  queueNeededUploads();
  uploader.worker.requestRun();

  return {
    captured,
    uploader,
    cache: new PhotoCache(userId, device.photoFiles, media),
    stopPhotos() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      uploader.worker.stopWorker();
    },
  };
}
