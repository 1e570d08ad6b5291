// The behaviour of the camera, picker and manipulator functions that itemFormMocks.js declares.

import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

export const { takePictureAsync } = jest.requireMock('expo-camera');

export const UNREADABLE_IMAGE_URI = 'file:///cache/unreadable.jpg';
export const TINY_IMAGE_URI = 'file:///cache/tiny.png';

const ENCODED_IMAGE_URI = 'file:///cache/encoded.jpg';

export function setCameraPermission(isGranted) {
  const permission = { granted: isGranted, canAskAgain: isGranted };
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
}

export function setLibrarySelection(uris) {
  launchImageLibraryAsync.mockResolvedValue({ assets: uris.map((uri) => ({ uri })) });
}

function createManipulatorContext(uri, photoFiles) {
  async function saveAsync() {
    photoFiles.temporaryFiles.set(ENCODED_IMAGE_URI, Uint8Array.from([0xff, 0xd8, 0xff, 0xda]));
    return { uri: ENCODED_IMAGE_URI };
  }

  async function renderAsync() {
    if (uri === UNREADABLE_IMAGE_URI) throw new Error(`Could not load the image at ${uri}`);
    const sizePx = uri === TINY_IMAGE_URI ? 16 : 3024;
    return { width: sizePx, height: sizePx, saveAsync, release: jest.fn() };
  }

  return { crop: jest.fn(), rotate: jest.fn(), resize: jest.fn(), release: jest.fn(), renderAsync };
}

export function resetMediaMocks(photoFiles) {
  setCameraPermission(true);
  takePictureAsync.mockResolvedValue({ uri: 'file:///cache/capture.jpg' });
  getPendingResultAsync.mockResolvedValue(null);
  ImageManipulator.manipulate.mockImplementation((uri) =>
    createManipulatorContext(uri, photoFiles),
  );
}
