// Selectors over the sync engine's state, for the banner, Settings and the Sync screen.

/** Returns the most urgent condition of the sync. */
export function getSyncStatus(state) {
  if (state.isOffline) {
    return 'offline';
  }
  if (countUnappliedChanges(state) > 0) {
    return 'needsAttention';
  }
  if (state.hasSyncFailed) {
    return 'failed';
  }
  if ([...state.uploads.values()].some((upload) => upload.state === 'failed')) {
    return 'uploadFailed';
  }
  // isSyncing is not consulted: the periodic empty pull would make the status flicker.
  return state.hasDownloaded && countWaitingChanges(state) === 0 ? 'upToDate' : 'syncing';
}

/** Whether changes cannot reach the server now, because of the connection or an error. */
export function isSyncBlocked({ isOffline, hasSyncFailed }) {
  return isOffline || hasSyncFailed;
}

/** Counts the changes that will not be applied: refused operations and unreadable ones. */
export function countUnappliedChanges({ refusals, unreadableOperationCount }) {
  return refusals.length + unreadableOperationCount;
}

/** Counts queued operations, and one more for each item that has only photos left to send. */
export function countWaitingChanges({ operations, uploads }) {
  const uploadOnlyItemIds = new Set([...uploads.values()].map((upload) => upload.itemId));
  operations.forEach((operation) => uploadOnlyItemIds.delete(operation.itemId));
  return operations.length + uploadOnlyItemIds.size;
}

/** Lists what a sign-out would erase for good, as `{ kind, count }` with `count` above 0. */
export function listUnsentWork({ operations, uploads, refusals, drafts }) {
  return [
    { kind: 'changes', count: operations.length },
    { kind: 'photos', count: uploads.size },
    { kind: 'refusals', count: refusals.length },
    { kind: 'drafts', count: Object.keys(drafts).length },
  ].filter(({ count }) => count > 0);
}

/**
 * Returns one `{ itemId, state, photoIds, progress }` for each item in `uploads`. If any of an
 * item's photos has failed, `state` is 'failed' and `photoIds` holds only those.
 */
export function groupUploadsByItem(uploads) {
  const uploadsByItemId = new Map();
  uploads.forEach((upload, photoId) => {
    const itemUploads = uploadsByItemId.get(upload.itemId) ?? [];
    uploadsByItemId.set(upload.itemId, [...itemUploads, { ...upload, photoId }]);
  });
  return [...uploadsByItemId.values()].map(summarizeUploads);
}

function summarizeUploads(itemUploads) {
  const state = ['failed', 'uploading', 'waiting'].find((candidate) =>
    itemUploads.some((upload) => upload.state === candidate),
  );
  const counted = itemUploads.filter((upload) => state !== 'failed' || upload.state === 'failed');
  return {
    itemId: itemUploads[0].itemId,
    state,
    photoIds: counted.map((upload) => upload.photoId),
    progress: counted.reduce((sum, upload) => sum + upload.progress, 0) / counted.length,
  };
}

/**
 * Returns the refusals that need a decision each, with the `clientIds` that it settles. Operations
 * queued behind a refused create were refused because of it, so they belong to that create.
 */
export function groupRefusals(refusals) {
  const createsByItemId = new Map();
  const groups = [];
  for (const refusal of refusals) {
    const { type, itemId } = refusal.operation;
    if (createsByItemId.has(itemId)) {
      createsByItemId.get(itemId).clientIds.push(refusal.clientId);
    } else {
      groups.push({ ...refusal, clientIds: [refusal.clientId] });
      if (type === 'createItem') createsByItemId.set(itemId, groups.at(-1));
    }
  }
  return groups;
}
