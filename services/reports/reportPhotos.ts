import type { UserServices } from '../../bootstrap/startUserServices';
import { RequestError } from '../api/RequestError';
import type { LabelPhoto } from '../api/types';
import { getCachedFile, getOriginalFile } from '../photos/photoFormats';
import type { Photos } from './pdf/blocks';
import type { ProgressListener } from './progress';

const DOWNLOAD_TIMEOUT_MS = 8000;

/** Returns the keys of the photos of labels that readPhotoBase64 would not find. */
export async function listMissingPhotoKeys(
  { device, userId }: UserServices,
  labels: LabelPhoto[],
): Promise<string[]> {
  const cachedNames = new Set((await device.photoFiles.listCachedFiles()).map(file => file.name));
  const missingKeys: string[] = [];
  for (const { photoKey } of labels) {
    const isStored =
      cachedNames.has(getCachedFile(userId, photoKey, 'report').name) ||
      cachedNames.has(getCachedFile(userId, photoKey, 'full').name) ||
      (await device.photoFiles.findFileUri(getOriginalFile(userId, photoKey))) !== null;
    if (!isStored) {
      missingKeys.push(photoKey);
    }
  }
  return missingKeys;
}

function downloadPhoto({ device, photos }: UserServices, photoKey: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const cancelTimer = device.clock.startTimer(
      () => reject(new RequestError(`Download of photoKey ${photoKey} timed out`, null, null)),
      DOWNLOAD_TIMEOUT_MS,
    );
    photos.cache.loadPhotoUri(photoKey, 'report').then(resolve, reject).finally(cancelTimer);
  });
}

/** Stops at the first network failure or timeout, so a weak signal does not hold up the report. */
export async function downloadMissingPhotos(
  services: UserServices,
  labels: LabelPhoto[],
  onProgress: ProgressListener,
): Promise<void> {
  if (!services.syncStore.getState().isOnline) {
    return;
  }
  const uploadedLabels = labels.filter(label => label.uploadState === 'uploaded');
  const photoKeys = await listMissingPhotoKeys(services, uploadedLabels);
  for (const [index, photoKey] of photoKeys.entries()) {
    try {
      await downloadPhoto(services, photoKey);
    } catch (error) {
      if (!(error instanceof RequestError)) {
        services.device.crashReports.reportError(error);
      } else if (error.errorCode !== 'NOT_FOUND') {
        return;
      }
    }
    await onProgress((index + 1) / photoKeys.length);
  }
}

/** Omits the photos that are missing or unreadable, which the document marks as unavailable. */
export async function readPhotos(
  { device, photos }: UserServices,
  photoKeys: string[],
  onProgress: ProgressListener,
): Promise<Photos> {
  const base64ByKey: Photos = new Map();
  for (const [index, photoKey] of photoKeys.entries()) {
    const base64 = await photos.cache
      .readPhotoBase64(photoKey)
      .catch(error => device.crashReports.reportError(error));
    if (base64) {
      base64ByKey.set(photoKey, base64);
    }
    await onProgress((index + 1) / photoKeys.length);
  }
  return base64ByKey;
}
