import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Instant } from '../../domain/businessDay';
import { isPhotoUnsent } from '../../services/photos/photoRetention';
import { MAX_ATTEMPT_COUNT } from '../../services/sync/backoff';
import { ERROR_MESSAGES, getErrorMessage } from '../../utils/errorMessages';
import { useUserServices } from '../useServices';

export interface PhotoUpload {
  photoKey: string;
  capturedAt: Instant;
  /** 'failed' when the server refused the photo or the attempts are exhausted. */
  state: 'pending' | 'failed';
  /** The French cause of the failure; null while pending. */
  cause: string | null;
}

/** Returns the photos of saved records that this phone has not uploaded, oldest first. */
export function usePhotoUploads() {
  const {
    photos: { captured, uploader },
    syncStore,
  } = useUserServices();
  const photos = useStore(captured.store, state => state.photos);
  const isOnline = useStore(syncStore, state => state.isOnline);
  const exhaustionCause = useStore(captured.store, ({ attemptCount, lastError }) =>
    isOnline && attemptCount >= MAX_ATTEMPT_COUNT ? getErrorMessage(lastError) : null,
  );

  const uploads = useMemo(
    () =>
      photos.filter(isPhotoUnsent).map((photo): PhotoUpload => {
        const { photoKey, capturedAt } = photo;
        const cause = photo.state === 'failed' ? ERROR_MESSAGES[photo.errorCode] : exhaustionCause;
        return { photoKey, capturedAt, state: cause ? 'failed' : 'pending', cause };
      }),
    [photos, exhaustionCause],
  );

  return {
    uploads,
    retryUpload: (photoKey: string) => uploader.queueUpload(photoKey),
    /** Deletes the only copy of the photo. Its record is kept. */
    discardUpload: (photoKey: string) => captured.deletePhoto(photoKey),
  };
}

export function usePhotoUpload(photoKey: string): PhotoUpload | undefined {
  return usePhotoUploads().uploads.find(upload => upload.photoKey === photoKey);
}
