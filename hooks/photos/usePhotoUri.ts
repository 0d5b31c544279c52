import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PhotoSize } from '../../services/photos/photoFormats';
import { useUserServices } from '../useServices';

/** Returns a local URI for the photo. A failed download starts again at the next successful sync. */
export function usePhotoUri(photoKey: string, size: PhotoSize) {
  const { userId, photos, syncStore } = useUserServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['photo', userId, photoKey, size],
    queryFn: ({ signal }) => photos.cache.loadPhotoUri(photoKey, size, signal),
  });

  useEffect(
    () =>
      syncStore.subscribe(({ isOnline, lastError }) => {
        if (error && isOnline && lastError === null) {
          refetch({ cancelRefetch: false });
        }
      }),
    [syncStore, error, refetch],
  );

  return { uri: data, error, refetch };
}
