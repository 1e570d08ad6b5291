/** The photoFiles service in memory. */
export function createFakePhotoFiles() {
  const directories = new Map();
  const temporaryFiles = new Map();
  let documentDirectory = 'file:///documents';
  let isDiskFull = false;
  let cacheClearCount = 0;

  function getDirectory(memberId) {
    if (!directories.has(memberId)) directories.set(memberId, new Map());
    return directories.get(memberId);
  }

  return {
    async save(memberId, photoId, bytes) {
      if (isDiskFull) throw new Error('No space left on device');
      getDirectory(memberId).set(photoId, new Uint8Array(bytes));
    },
    read: async (memberId, photoId) => getDirectory(memberId).get(photoId)?.buffer ?? null,
    getUri: (memberId, photoId) => `${documentDirectory}/photos/${memberId}/${photoId}.jpg`,
    list: async (memberId) => [...getDirectory(memberId).keys()],
    async remove(memberId, photoId) {
      getDirectory(memberId).delete(photoId);
    },
    async removeAll(memberId) {
      directories.delete(memberId);
    },
    async readTemporary(uri) {
      if (!temporaryFiles.has(uri)) throw new Error(`No temporary file at ${uri}`);
      return temporaryFiles.get(uri);
    },
    async removeTemporary(uri) {
      temporaryFiles.delete(uri);
    },
    async clearCache() {
      cacheClearCount += 1;
    },

    // Test controls.
    temporaryFiles,
    getCacheClearCount: () => cacheClearCount,
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    moveDocumentDirectory(uri) {
      documentDirectory = uri;
    },
  };
}
