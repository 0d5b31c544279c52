import { Mutex } from 'async-mutex';
import sortBy from 'lodash/sortBy';
import uuid from 'react-native-uuid';
import type { UserContext } from '../../bootstrap/loadUserContext';
import type { PhotoSource } from '../../device/photoPicker';
import type { CapturedPhoto, PhotoStatus, PhotoStore } from '../../stores/photoStore';
import { JsonStorage } from '../storage/JsonStorage';
import { getOriginalFile, PHOTO_FORMATS } from './photoFormats';

export type CaptureFailure = 'denied' | 'unavailable' | 'not_stored';

type CaptureResult =
  { status: 'captured'; photoKey: string } | { status: 'cancelled' | CaptureFailure };

/** The photos that one user took on this phone: a file and a storage key each. */
export class CapturedPhotos {
  private readonly storage: JsonStorage;
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: UserContext,
    readonly store: PhotoStore,
  ) {
    this.storage = new JsonStorage(context.device.openStorage(`photos-${context.userId}`));
  }

  get photos(): CapturedPhoto[] {
    return this.store.getState().photos;
  }

  async loadPhotos(): Promise<void> {
    const { values, corruptKeys } = await this.storage.readValidValues<CapturedPhoto>(
      await this.storage.listKeys(),
    );
    // A photo whose state is unreadable is uploaded, since a repeated upload changes nothing.
    const capturedAt = this.context.clock.getNow();
    corruptKeys.forEach(photoKey =>
      values.set(photoKey, { photoKey, capturedAt, state: 'pending' }),
    );
    this.store.setState({ photos: sortBy([...values.values()], 'capturedAt') });
  }

  /** Opens the camera or the gallery, and keeps the chosen image as a draft. */
  async capturePhoto(source: PhotoSource): Promise<CaptureResult> {
    const { device, clock, userId } = this.context;
    const result = await device.photoPicker.pickPhoto(source);
    if (result.status !== 'picked') {
      return result;
    }
    const photoKey = uuid.v4();
    try {
      await device.photoFiles.writeJpeg(
        result.uri,
        PHOTO_FORMATS.full,
        getOriginalFile(userId, photoKey),
      );
    } catch {
      return { status: 'not_stored' };
    }
    const photo: CapturedPhoto = { photoKey, capturedAt: clock.getNow(), state: 'draft' };
    await this.storage.writeValues({ [photoKey]: photo });
    this.store.setState({ photos: [...this.photos, photo] });
    return { status: 'captured', photoKey };
  }

  /** Memory changes before storage, so uploads go on while the disk is full. */
  async setStatus(photoKey: string, status: PhotoStatus): Promise<void> {
    const before = this.photos.find(photo => photo.photoKey === photoKey);
    if (before) {
      const after = { photoKey, capturedAt: before.capturedAt, ...status };
      this.store.setState({ photos: this.photos.map(photo => (photo === before ? after : photo)) });
      await this.mutex.runExclusive(() => this.storage.writeValues({ [photoKey]: after }));
    }
  }

  async deletePhoto(photoKey: string): Promise<void> {
    const { device, userId } = this.context;
    this.store.setState({ photos: this.photos.filter(photo => photo.photoKey !== photoKey) });
    await device.photoFiles.deleteFile(getOriginalFile(userId, photoKey));
    await this.mutex.runExclusive(() => this.storage.removeValues([photoKey]));
  }
}
