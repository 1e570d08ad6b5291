import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const PHOTO_EXTENSION = '.jpg';

/**
 * Unsent photos, in the document directory: the system may empty the cache directory. Paths are
 * built on every call, because an iOS update moves the app's container.
 */
export const photoFiles = {
  async save(memberId, photoId, bytes) {
    // Write, then move: a kill or a full disk must not leave a truncated photo.
    const temporaryFile = new File(Paths.cache, photoId + PHOTO_EXTENSION);
    temporaryFile.write(bytes);
    // Android ignores a short write.
    if (temporaryFile.size !== bytes.length) {
      throw new Error(`wrote ${temporaryFile.size} of ${bytes.length} bytes of photo ${photoId}`);
    }
    getMemberDirectory(memberId).create({ intermediates: true, idempotent: true });
    await temporaryFile.move(getPhotoFile(memberId, photoId), { overwrite: true });
  },

  async read(memberId, photoId) {
    const file = getPhotoFile(memberId, photoId);
    return file.exists ? file.arrayBuffer() : null;
  },

  getUri(memberId, photoId) {
    return getPhotoFile(memberId, photoId).uri;
  },

  async list(memberId) {
    const directory = getMemberDirectory(memberId);
    return directory.exists
      ? directory.list().map((file) => Paths.basename(file.name, PHOTO_EXTENSION))
      : [];
  },

  async remove(memberId, photoId) {
    deleteIfExists(getPhotoFile(memberId, photoId));
  },

  async removeAll(memberId) {
    deleteIfExists(getMemberDirectory(memberId));
  },

  async readTemporary(uri) {
    return new File(uri).bytes();
  },

  async removeTemporary(uri) {
    deleteIfExists(new File(uri));
  },

  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

function getMemberDirectory(memberId) {
  return new Directory(Paths.document, 'photos', memberId);
}

function getPhotoFile(memberId, photoId) {
  return new File(getMemberDirectory(memberId), photoId + PHOTO_EXTENSION);
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}
