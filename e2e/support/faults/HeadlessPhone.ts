import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { ApiClient } from '../../../dev/ApiClient';
import { addMinutesToInstant } from '../../../domain/businessDay';
import type { Equipment, TempReading } from '../../../services/api/types';
import {
  buildCreation,
  buildDeletion,
  buildEdit,
  type RowChange,
} from '../../../services/sync/pendingOp';
import { buildReading } from '../../../test-utils/factories/temperatures';
import { HeadlessApp } from '../../../test-utils/HeadlessApp';
import { FaultyDevice } from './FaultyDevice';

/** The app's services against the real server. It records each save that the app confirmed. */
export class HeadlessPhone extends HeadlessApp<FaultyDevice> {
  readonly confirmedChanges: RowChange[] = [];
  readonly confirmedPhotos = new Map<string, Buffer>();

  constructor(client: ApiClient, now: string) {
    super(new FaultyDevice(now), client.http.apiUrl);
    this.device.secret = JSON.stringify(client.session);
  }

  override async saveChanges(...changes: RowChange[]) {
    await super.saveChanges(...changes);
    this.confirmedChanges.push(...changes);
  }

  override async runSync() {
    await Promise.all([super.runSync(), this.user.photos.uploader.worker.requestRun()]);
  }

  /** Each version of a reading has a unique comment, which identifies it in the audit trail. */
  createReading(fridge: Equipment, tempC: number) {
    const { writer, clock, userId } = this.user;
    const fields = {
      ...writer.createRowMetadata(),
      tempC,
      takenAt: clock.getNow(),
      comment: randomUUID(),
      userId,
    };
    return this.saveChanges(buildCreation('tempReadings', buildReading(fridge, fields)));
  }

  editReading(reading: TempReading, tempC: number, ageDays = 0) {
    const takenAt = addMinutesToInstant(this.user.clock.getNow(), -ageDays * 24 * 60);
    return this.saveChanges(
      buildEdit('tempReadings', reading, { tempC, takenAt, comment: randomUUID() }, randomUUID()),
    );
  }

  deleteReading(reading: TempReading) {
    return this.saveChanges(buildDeletion('tempReadings', reading, randomUUID()));
  }

  async createLabel() {
    const { writer, photos, userId } = this.user;
    const content = Buffer.from(`\xff\xd8\xff\xe0${randomUUID()}\xff\xd9`, 'latin1');
    this.device.photoPicker.content = content;
    const { photoKey } = await photos.captured.capturePhoto('camera');
    await this.saveChanges(
      buildCreation('labelPhotos', {
        ...writer.createRowMetadata(),
        product: 'Blanquette de veau',
        producedOn: '2027-01-08',
        useBy: '2027-01-11',
        lot: null,
        photoKey,
        uploadState: 'pending',
        userId,
      }),
    );
    this.confirmedPhotos.set(photoKey, content);
  }

  async readPhoto(photoKey: string) {
    return readFileSync(await this.user.photos.cache.loadPhotoUri(photoKey, 'full'));
  }
}
