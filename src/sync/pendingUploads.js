const WITHDRAWING_TYPES = ['takeOffItem', 'deleteItem'];

/**
 * Returns `{ photoId, itemId, isSendable }` for each photo that has a local file and no blobKey,
 * cover photos first. A photo is sendable once the server knows it, unless its item has a queued
 * take-off or delete: the upload would publish that item.
 */
function listPendingUploads({ items, operations, localPhotoIds }, confirmed) {
  if (localPhotoIds.size === 0) return [];
  const withdrawnItemIds = new Set(
    operations.filter(({ type }) => WITHDRAWING_TYPES.includes(type)).map(({ itemId }) => itemId),
  );
  const isConfirmed = (itemId, photoId) =>
    confirmed.getItem(itemId)?.photos?.some(({ id }) => id === photoId) ?? false;

  const coverUploads = [];
  const otherUploads = [];
  items.forEach(({ id: itemId, photos }) => {
    photos.forEach(({ id: photoId, blobKey }, index) => {
      if (blobKey !== null || !localPhotoIds.has(photoId)) return;
      const isSendable = isConfirmed(itemId, photoId) && !withdrawnItemIds.has(itemId);
      (index === 0 ? coverUploads : otherUploads).push({ photoId, itemId, isSendable });
    });
  });
  return [...coverUploads, ...otherUploads];
}

/** Memoizes `listPendingUploads`, which scans every item. A queue change also changes `items`. */
export function createPendingUploadsSelector(confirmed) {
  let lastState = {};
  let uploads = [];
  return function selectPendingUploads(state) {
    if (state.items !== lastState.items || state.localPhotoIds !== lastState.localPhotoIds) {
      uploads = listPendingUploads(state, confirmed);
    }
    lastState = state;
    return uploads;
  };
}
