export const getOperationPhotoIds = (operation) => operation.fields?.photoIds ?? [];

function collectReferencedPhotoIds({ confirmed, queue, refusals, drafts }) {
  const refusedOperations = Object.values(refusals.getAll()).map(({ operation }) => operation);
  const photoIds = new Set([
    ...[...queue.getOperations(), ...refusedOperations].flatMap(getOperationPhotoIds),
    ...Object.values(drafts.getAll()).flatMap((draft) => draft.photoIds),
  ]);
  confirmed.getItemRecords().forEach(({ item }) => {
    item.photos?.forEach((photo) => {
      if (photo.blobKey === null) photoIds.add(photo.id);
    });
  });
  return photoIds;
}

/**
 * Deletes the photo files that no draft, operation, refusal or pending upload refers to. Call it
 * only after a complete pull: until then, the item that needs a file may not be in the store.
 */
export async function removeUnreferencedPhotos(store) {
  // An unreadable operation may refer to any file.
  if (store.queue.getUnreadableCount() > 0) return;
  const photoIds = store.photos.listUnpinnedIds();
  if (photoIds.length === 0) return;
  const referencedIds = collectReferencedPhotoIds(store);
  for (const photoId of photoIds) {
    if (!referencedIds.has(photoId)) await store.photos.remove(photoId);
  }
}
