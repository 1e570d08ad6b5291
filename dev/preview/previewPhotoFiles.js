import { createStore, del, entries, get, set } from 'idb-keyval';

// Maps [memberId, photoId] to a Blob.
const store = createStore('lotbook-photos', 'files');
const objectUrlsByPhotoId = new Map();

async function save(memberId, photoId, bytes) {
  const blob = new Blob([bytes], { type: 'image/jpeg' });
  await set([memberId, photoId], blob, store);
  objectUrlsByPhotoId.set(photoId, URL.createObjectURL(blob));
}

async function read(memberId, photoId) {
  const blob = await get([memberId, photoId], store);
  return blob ? blob.arrayBuffer() : null;
}

async function list(memberId) {
  const files = (await entries(store)).filter(([[ownerId]]) => ownerId === memberId);
  for (const [[, photoId], blob] of files) {
    if (!objectUrlsByPhotoId.has(photoId)) {
      objectUrlsByPhotoId.set(photoId, URL.createObjectURL(blob));
    }
  }
  return files.map(([[, photoId]]) => photoId);
}

async function remove(memberId, photoId) {
  await del([memberId, photoId], store);
  URL.revokeObjectURL(objectUrlsByPhotoId.get(photoId));
  objectUrlsByPhotoId.delete(photoId);
}

async function removeAll(memberId) {
  const photoIds = await list(memberId);
  await Promise.all(photoIds.map((photoId) => remove(memberId, photoId)));
}

async function readTemporary(uri) {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** The interface of src/device/photoFiles.js on IndexedDB. */
export const previewPhotoFiles = {
  save,
  read,
  list,
  remove,
  removeAll,
  readTemporary,
  getUri: (memberId, photoId) => objectUrlsByPhotoId.get(photoId),
  removeTemporary: async (uri) => URL.revokeObjectURL(uri),
  // Server photos are in the browser's HTTP cache, which a page cannot clear.
  clearCache: async () => {},
};
