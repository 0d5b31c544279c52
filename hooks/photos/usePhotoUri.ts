import { QueryObserver, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useReducer } from 'react';
import type { PhotoSize } from '../../services/photos/photoFormats';
import { useUserServices } from '../useServices';

/**
 * Same as useQuery, except that it re-renders through state. useQuery's updates are synchronous, so
 * each thumbnail that arrives would restart the background render of search results.
 */
function usePhotoQuery(photoKey: string, size: PhotoSize) {
  const { userId, photos } = useUserServices();
  const queryClient = useQueryClient();
  const observer = useMemo(
    () =>
      new QueryObserver(queryClient, {
        queryKey: ['photo', userId, photoKey, size],
        queryFn: ({ signal }) => photos.cache.loadPhotoUri(photoKey, size, signal),
        notifyOnChangeProps: ['data', 'error'],
      }),
    [queryClient, userId, photos, photoKey, size],
  );
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => observer.subscribe(() => forceRender()), [observer]);
  return observer.getCurrentResult();
}

/** Returns a local URI for the photo. A failed download starts again at the next successful sync. */
export function usePhotoUri(photoKey: string, size: PhotoSize) {
  const { syncStore } = useUserServices();
  const { data, error, refetch } = usePhotoQuery(photoKey, size);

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
