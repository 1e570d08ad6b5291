import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSyncEngine } from '../context/StockContext';

function listUploadedBlobKeys(previousUploads, { uploads, itemsById }) {
  return [...previousUploads]
    .filter(([photoId]) => !uploads.has(photoId))
    .map(([photoId, { itemId }]) => itemsById.get(itemId)?.photos.find(({ id }) => id === photoId))
    .map((photo) => photo?.blobKey)
    .filter(Boolean);
}

/** Caches each uploaded photo's thumbnail, so that it still shows offline without its local file. */
export function useUploadedThumbnailCache() {
  const { apiClient } = useServices();
  const syncEngine = useSyncEngine();

  useEffect(() => {
    let previousUploads = syncEngine.getState().uploads;
    return syncEngine.subscribe(() => {
      const state = syncEngine.getState();
      for (const blobKey of listUploadedBlobKeys(previousUploads, state)) {
        Image.prefetch(apiClient.getThumbnailUrl(blobKey), 'disk');
      }
      previousUploads = state.uploads;
    });
  }, [apiClient, syncEngine]);
}
