import { useEffect, useEffectEvent, useState } from 'react';

import { usePhotoImport } from './usePhotoImport';
import { MAX_PHOTO_COUNT } from '../../../constants/item';
import { useServices } from '../../../context/ServicesContext';
import { useStockState, useSyncEngine } from '../../../context/StockContext';
import {
  capturePhoto,
  pickLibraryPhotos,
  recoverLibraryPhotos,
} from '../../../photos/photoSources';

const ROTATION_DEGREES = 90;

/** The form's photos as `{ id, blobKey, isLocal, isMissing }`. */
function usePhotos(photoIds, savedPhotos) {
  const localPhotoIds = useStockState((state) => state.localPhotoIds);
  return photoIds.map((id) => {
    const blobKey = savedPhotos.find((photo) => photo.id === id)?.blobKey ?? null;
    const isLocal = localPhotoIds.has(id);
    return { id, blobKey, isLocal, isMissing: !isLocal && !blobKey };
  });
}

/**
 * Edits the form's photos. `selectedId` is the photo under review, and `retakeId` the one that the
 * next new photo replaces. `savedPhotos` are those of the item being edited.
 */
export function usePhotoEditor(form, savedPhotos = []) {
  const { apiClient, photoFiles } = useServices();
  const syncEngine = useSyncEngine();
  const { isBusy, problem, setProblem, runExclusive, importImage } = usePhotoImport();
  const [{ selectedId, retakeId }, setSelection] = useState({});
  const photos = usePhotos(form.values.photoIds, savedPhotos);
  const remainingCount = retakeId ? 1 : Math.max(MAX_PHOTO_COUNT - photos.length, 0);

  function updatePhotoIds(getPhotoIds) {
    form.updateValues(({ photoIds }) => ({ photoIds: getPhotoIds(photoIds) }));
  }

  function replacePhoto(replacedId, photoId) {
    updatePhotoIds((photoIds) => photoIds.map((id) => (id === replacedId ? photoId : id)));
  }

  /** Imports temporary files, then deletes them: the originals may hold a location. */
  async function addImages(uris, { isReviewed }) {
    // Some Android pickers ignore the selection limit.
    if (uris.length > remainingCount) setProblem('limit');
    for (const uri of uris.slice(0, remainingCount)) {
      const photoId = await importImage(uri);
      if (!photoId) continue;
      if (retakeId) replacePhoto(retakeId, photoId);
      else updatePhotoIds((photoIds) => [...photoIds, photoId]);
      setSelection(isReviewed ? { selectedId: photoId } : {});
    }
    await Promise.allSettled(uris.map((uri) => photoFiles.removeTemporary(uri)));
  }

  async function addCameraImage(camera) {
    await addImages([await capturePhoto(camera)], { isReviewed: false });
  }

  // A library photo is shown at once, since the dealer has not yet seen its square crop.
  async function addLibraryImages(getUris) {
    await form.markLibraryOpen();
    const uris = await getUris(remainingCount).finally(form.markLibraryClosed);
    await addImages(uris, { isReviewed: true });
  }

  // An uploaded photo never changes, so its rotated copy is a new photo.
  async function addRotatedCopy({ id, blobKey, isLocal }) {
    const uri = isLocal ? syncEngine.getLocalPhotoUri(id) : apiClient.getPhotoUrl(blobKey);
    const photoId = await importImage(uri, {
      rotationDegrees: ROTATION_DEGREES,
      unreadableProblem: isLocal ? 'unreadable' : 'download',
    });
    if (!photoId) return;
    replacePhoto(id, photoId);
    setSelection({ selectedId: photoId });
  }

  function movePhoto(photoId, index) {
    updatePhotoIds((photoIds) => {
      const otherIds = photoIds.filter((id) => id !== photoId);
      return [...otherIds.slice(0, index), photoId, ...otherIds.slice(index)];
    });
    setSelection({ selectedId: photoId });
  }

  function removePhoto(photoId) {
    updatePhotoIds((photoIds) => photoIds.filter((id) => id !== photoId));
    setSelection({});
    setProblem(null);
  }

  const recoverPendingImages = useEffectEvent(() => {
    if (form.draft.isLibraryOpen)
      runExclusive(() => addLibraryImages(recoverLibraryPhotos), 'unreadable');
  });
  useEffect(() => recoverPendingImages(), []);

  return {
    photos,
    selectedId,
    retakeId,
    isFull: remainingCount === 0,
    isBusy,
    problem,
    selectPhoto: (photoId) => setSelection({ selectedId: photoId }),
    startRetake: (photoId) => setSelection({ retakeId: photoId }),
    clearSelection: () => setSelection({}),
    takePhoto: (camera) => runExclusive(() => addCameraImage(camera), 'capture'),
    pickPhotos: () => runExclusive(() => addLibraryImages(pickLibraryPhotos), 'unreadable'),
    rotatePhoto: (photo) => runExclusive(() => addRotatedCopy(photo), 'unreadable'),
    movePhoto,
    removePhoto,
  };
}
