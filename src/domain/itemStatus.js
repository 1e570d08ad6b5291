export function isHeld(item) {
  return item.status === 'listed' || item.status === 'offShelf';
}

/** Whether the server may still have the item listed. */
export function isOnMarketplace(item) {
  return item.status === 'listed' || item.isTakeOffPending === true;
}

export function canTakeOff(item) {
  return item.status === 'listed';
}

export function canRelist(item) {
  return item.status === 'offShelf' || item.status === 'returned';
}

export function canEdit(item) {
  return item.status !== 'sold';
}

export function canDelete(item) {
  return !item.statusEvents.some((event) => event.to === 'sold');
}

/**
 * The status as shoppers experience it. They see a listed item only once its cover photo is
 * uploaded, and can buy it until the server has confirmed its take-off.
 */
export function getDisplayStatus(item, hasFailedUpload) {
  if (item.isTakeOffPending) return 'takingOff';
  if (item.status !== 'listed') return item.status;
  if (hasFailedUpload) return 'uploadFailed';
  return item.photos[0].blobKey ? 'listed' : 'uploading';
}
