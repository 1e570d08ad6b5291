import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { capturePhoto, pickLibraryPhotos, recoverLibraryPhotos } from './photoSources';

describe('capturePhoto', () => {
  it('times out if the camera never answers', async () => {
    jest.useFakeTimers();
    const capture = capturePhoto({ takePictureAsync: () => new Promise(() => {}) });

    jest.advanceTimersByTime(10000);

    await expect(capture).rejects.toThrow('did not settle in 10000 ms');
  });
});

describe('pickLibraryPhotos', () => {
  it('returns no URIs if the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickLibraryPhotos(8)).toEqual([]);
  });
});

describe('recoverLibraryPhotos', () => {
  it.each([
    [null, []],
    [{ code: 'ERR_FAILED_TO_READ', message: 'Failed to read' }, []],
    [{ canceled: false, assets: [{ uri: 'file:///cache/a.jpg' }] }, ['file:///cache/a.jpg']],
  ])('maps the pending result %j to %j', async (result, expectedUris) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await recoverLibraryPhotos()).toEqual(expectedUris);
  });
});
