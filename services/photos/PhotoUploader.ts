import type { UserContext } from '../../bootstrap/loadUserContext';
import type { PhotoStatus } from '../../stores/photoStore';
import { RequestError } from '../api/RequestError';
import { RetryingWorker } from '../sync/RetryingWorker';
import type { CapturedPhotos } from './CapturedPhotos';
import type { MediaClient } from './MediaClient';
import { getOriginalFile } from './photoFormats';

/** Uploads the pending photos with its own worker, so a failing upload delays no record. */
export class PhotoUploader {
  readonly worker: RetryingWorker;

  constructor(
    private readonly context: UserContext,
    private readonly captured: CapturedPhotos,
    private readonly media: MediaClient,
  ) {
    this.worker = new RetryingWorker({
      clock: context.device.clock,
      runStep: () => this.uploadNextPhoto(),
      isOnline: () => context.syncStore.getState().isOnline,
      onAttempt: (attemptCount, lastError) => captured.store.setState({ attemptCount, lastError }),
    });
  }

  /** Marks the photo as pending and starts a new series of attempts. It never waits for the network. */
  async queueUpload(photoKey: string): Promise<void> {
    try {
      await this.captured.setStatus(photoKey, { state: 'pending' });
    } finally {
      this.worker.restartAttempts();
    }
  }

  private async uploadNextPhoto(): Promise<boolean> {
    const { photos, attemptCount } = this.captured.store.getState();
    const pendingPhotos = photos.filter(({ state }) => state === 'pending');
    // Each attempt takes another photo, so one that always fails blocks none.
    const photo = pendingPhotos[attemptCount % pendingPhotos.length];
    if (photo) {
      await this.captured.setStatus(photo.photoKey, await this.sendPhoto(photo.photoKey));
    }
    return photo !== undefined;
  }

  /** Throws when another attempt can succeed. */
  private async sendPhoto(photoKey: string): Promise<PhotoStatus> {
    const { device, userId, clock, syncStore } = this.context;
    const file = getOriginalFile(userId, photoKey);
    if (!(await device.photoFiles.findFileUri(file))) {
      return { state: 'failed', errorCode: 'INVALID_PHOTO' };
    }
    const { restoreId } = syncStore.getState();
    try {
      await this.media.uploadPhoto(photoKey, file);
      return { state: 'uploaded', uploadedAt: clock.getNow(), restoreId };
    } catch (error) {
      if (error instanceof RequestError && error.isPermanent && error.errorCode) {
        return { state: 'failed', errorCode: error.errorCode };
      }
      throw error;
    }
  }
}
