/** One member's photo files, with their ids as an immutable set. */
export async function openLocalPhotos(photoFiles, memberId) {
  let photoIds = new Set(await photoFiles.list(memberId));
  // A file is saved before the draft or operation that refers to it. Until then it is pinned, so
  // that a pull ending in between does not delete it.
  const pinnedIds = new Set();

  async function save(photoId, bytes) {
    await photoFiles.save(memberId, photoId, bytes);
    pinnedIds.add(photoId);
    photoIds = new Set(photoIds).add(photoId);
  }

  async function remove(photoId) {
    await photoFiles.remove(memberId, photoId);
    photoIds = new Set(photoIds);
    photoIds.delete(photoId);
  }

  return {
    getIds: () => photoIds,
    listUnpinnedIds: () => [...photoIds].filter((photoId) => !pinnedIds.has(photoId)),
    unpin: (referencedIds) => referencedIds.forEach((photoId) => pinnedIds.delete(photoId)),
    read: (photoId) => photoFiles.read(memberId, photoId),
    save,
    remove,
  };
}
