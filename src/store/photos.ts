import { useQuery } from '@tanstack/react-query';

import { useStores } from '@/AppProvider';

/** Shorter than the lifetime of a signed URL. */
const URL_STALE_TIME_MS = 60_000;

/**
 * Returns an expo-image source for a media id: the local file, else a signed URL. With neither
 * `source` nor `error`, it is loading. `not-found` means that the photo has not been uploaded yet.
 */
export function usePhotoSource(mediaId: string) {
  const { photos } = useStores();
  const { data, error } = useQuery({
    queryKey: ['photo', mediaId],
    // expo-image caches by URI unless it has a `cacheKey`, and every signed URL is different.
    queryFn: async () => ({ uri: await photos.resolvePhotoUri(mediaId), cacheKey: mediaId }),
    staleTime: URL_STALE_TIME_MS,
  });
  return { source: data ?? null, error: data ? null : error };
}
