import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppState } from 'react-native';

import {
  openAddItem,
  pickFromLibrary,
  pressOption,
  takePhoto,
} from '../../../../dev/jest/itemFormSteps';
import {
  setCameraPermission,
  takePictureAsync,
  TINY_IMAGE_URI,
  UNREADABLE_IMAGE_URI,
} from '../../../../dev/jest/mediaMocks';
import { flushPromises, getButton, pressButton } from '../../../../dev/jest/renderApp';
import { renderAppWithCamera } from '../../../../dev/jest/renderAppWithCamera';

const IMAGE_URI = 'file:///cache/picked.jpg';

async function openCamera({ isGranted = true } = {}) {
  const app = await renderAppWithCamera();
  setCameraPermission(isGranted);
  await openAddItem();
  return app;
}

describe('camera access', () => {
  it('says why it asks while the system prompt is open', async () => {
    await renderAppWithCamera();
    setCameraPermission(false);
    Camera.requestCameraPermissionsAsync.mockReturnValue(new Promise(() => {}));

    await openAddItem();

    expect(screen.getByText('Allow camera access to photograph your stock')).toBeOnTheScreen();
  });

  it('opens the system settings after a permanent denial', async () => {
    const { services } = await openCamera({ isGranted: false });

    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('starts the camera on returning from the system settings with access', async () => {
    await openCamera({ isGranted: false });
    setCameraPermission(true);

    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await flushPromises();

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  it('continues with a library photo after a denial', async () => {
    await openCamera({ isGranted: false });

    await pickFromLibrary([IMAGE_URI], 'Choose from Library');

    expect(getButton('Next')).toBeEnabled();
  });

  it('offers the library if the camera fails to mount', async () => {
    await openCamera();

    fireEvent(screen.getByTestId('camera-view'), 'mountError', { message: 'No camera' });

    expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
    expect(getButton('Choose from Library')).toBeEnabled();
  });
});

describe('taking photos', () => {
  it('disables the shutter until the camera is ready', async () => {
    await openCamera();

    expect(getButton('Take photo')).toBeDisabled();
  });

  it('disables Next until there is a photo', async () => {
    await openCamera();

    expect(getButton('Next')).toBeDisabled();
  });

  it('takes one picture at a time', async () => {
    await openCamera();
    let resolvePicture;
    takePictureAsync.mockReturnValue(new Promise((resolve) => (resolvePicture = resolve)));
    await takePhoto();

    await takePhoto();
    await act(async () => resolvePicture({ uri: IMAGE_URI }));

    expect(takePictureAsync).toHaveBeenCalledTimes(1);
  });

  it('reports a failed capture and allows another', async () => {
    await openCamera();
    takePictureAsync.mockRejectedValue(new Error('Image could not be captured'));

    await takePhoto();

    expect(screen.getByText('The camera didn’t take that photo. Try again.')).toBeOnTheScreen();
    expect(getButton('Take photo')).toBeEnabled();
  });

  it('reports a full disk and adds no photo', async () => {
    const { services } = await openCamera();
    services.photoFiles.setDiskFull(true);

    await takePhoto();

    expect(screen.getByText(/That photo wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByText('0 of 8 photos')).toBeOnTheScreen();
  });

  it('disables the shutter and the library at 8 photos', async () => {
    await openCamera();
    await pickFromLibrary(Array(7).fill(IMAGE_URI));
    await pressButton('Add photo');

    await takePhoto();

    expect(getButton('Take photo')).toBeDisabled();
    expect(getButton('Library')).toBeDisabled();
  });

  it('retakes one of 8 photos', async () => {
    await openCamera();
    await pickFromLibrary(Array(8).fill(IMAGE_URI));
    await pressButton('Retake');

    await takePhoto();

    expect(takePictureAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByText('8 of 8 photos')).toBeOnTheScreen();
  });

  it('keeps the photo if its retake is cancelled', async () => {
    await openCamera();
    await takePhoto();
    await pressButton('Retake');

    await pressButton('Cancel');

    expect(screen.getByText('1 of 8 photos')).toBeOnTheScreen();
  });
});

describe('reviewing a photo', () => {
  beforeEach(async () => {
    await openCamera();
    await takePhoto();
    await pressOption(/^Photo 1 of 1/);
  });

  it('rotates its stored file by a quarter turn', async () => {
    await pressButton('Rotate');

    const { lastCall, results } = ImageManipulator.manipulate.mock;
    expect(lastCall[0]).toMatch(/^file:\/\/\/documents\//);
    expect(results.at(-1).value.rotate).toHaveBeenCalledWith(90);
  });

  it('removes it', async () => {
    await pressButton('Remove');

    expect(screen.getByText('0 of 8 photos')).toBeOnTheScreen();
  });
});

describe('picking from the library', () => {
  it('limits the selection to the remaining photo count', async () => {
    await openCamera();
    await takePhoto();

    await pickFromLibrary([]);

    expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(7);
  });

  it.each([
    ['more than 8 photos', Array(9).fill(IMAGE_URI), /the rest were left out/, 8],
    ['an unreadable photo', [UNREADABLE_IMAGE_URI, IMAGE_URI], /couldn’t be read/, 1],
    ['a tiny photo', [TINY_IMAGE_URI], /will look blurry/, 1],
  ])('explains a selection with %s', async (_, uris, expectedMessage, expectedCount) => {
    await openCamera();

    await pickFromLibrary(uris);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText(`${expectedCount} of 8 photos`)).toBeOnTheScreen();
  });

  it('deletes the temporary copy, which may hold a location', async () => {
    const { services } = await openCamera();
    services.photoFiles.temporaryFiles.set(IMAGE_URI, new Uint8Array());

    await pickFromLibrary([IMAGE_URI]);

    expect(services.photoFiles.temporaryFiles.size).toBe(0);
  });
});
