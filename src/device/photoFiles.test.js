import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { photoFiles } from './photoFiles';

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const BYTES = Uint8Array.from([1, 2, 3]);

afterEach(async () => {
  jest.restoreAllMocks();
  await photoFiles.removeAll('member-a');
  await photoFiles.removeAll('member-b');
});

it('reads a saved photo as an ArrayBuffer of the exact length', async () => {
  await photoFiles.save('member-a', 'photo-1', BYTES);

  expect(new Uint8Array(await photoFiles.read('member-a', 'photo-1'))).toEqual(BYTES);
});

it('reads a missing photo as null', async () => {
  expect(await photoFiles.read('member-a', 'photo-1')).toBeNull();
});

it('lists only the photo ids of the given member', async () => {
  await photoFiles.save('member-a', 'photo-1', BYTES);
  await photoFiles.save('member-b', 'photo-2', BYTES);

  expect(await photoFiles.list('member-a')).toEqual(['photo-1']);
});

it('rejects a short write and stores no photo', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function writeFirstByte(bytes) {
    write.call(this, bytes.slice(0, 1));
  });

  await expect(photoFiles.save('member-a', 'photo-1', BYTES)).rejects.toThrow('wrote 1 of 3 bytes');

  expect(await photoFiles.list('member-a')).toEqual([]);
});

it('finds a photo after the document directory has moved', async () => {
  await photoFiles.save('member-a', 'photo-1', BYTES);
  const movedDirectory = new Directory(Paths.cache, 'new-container/');
  movedDirectory.create();
  await new Directory(Paths.document, 'photos').move(movedDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  const uri = photoFiles.getUri('member-a', 'photo-1');

  expect(await new File(uri).bytes()).toEqual(BYTES);
});

it('removes one photo', async () => {
  await photoFiles.save('member-a', 'photo-1', BYTES);
  await photoFiles.save('member-a', 'photo-2', BYTES);

  await photoFiles.remove('member-a', 'photo-1');

  expect(await photoFiles.list('member-a')).toEqual(['photo-2']);
});

it('removes all photos of one member only', async () => {
  await photoFiles.save('member-a', 'photo-1', BYTES);
  await photoFiles.save('member-b', 'photo-2', BYTES);

  await photoFiles.removeAll('member-a');

  expect(await photoFiles.list('member-a')).toEqual([]);
  expect(await photoFiles.list('member-b')).toEqual(['photo-2']);
});

it('reads a temporary file', async () => {
  const file = new File(Paths.cache, 'output.jpg');
  file.write(BYTES);

  expect(await photoFiles.readTemporary(file.uri)).toEqual(BYTES);
});

it('removes a temporary file', async () => {
  const file = new File(Paths.cache, 'capture.jpg');
  file.write(BYTES);

  await photoFiles.removeTemporary(file.uri);

  expect(file.exists).toBe(false);
});

it('clears downloaded photos from memory and disk', async () => {
  await photoFiles.clearCache();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
