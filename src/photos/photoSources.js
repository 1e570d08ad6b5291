import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

const CAPTURE_TIMEOUT_MS = 10000;

/** Takes one picture with a `CameraView` and returns the URI of its temporary file. */
export function capturePhoto(camera) {
  // On Android the call never settles if the camera is closed at that moment.
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`takePictureAsync did not settle in ${CAPTURE_TIMEOUT_MS} ms`)),
      CAPTURE_TIMEOUT_MS,
    );
    camera
      .takePictureAsync()
      .then((picture) => resolve(picture.uri))
      .catch(reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

/** Returns the URIs of temporary copies of the chosen photos. `selectionLimit` must be above 0. */
export async function pickLibraryPhotos(selectionLimit) {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: true,
    selectionLimit,
  });
  return getAssetUris(result);
}

/** Returns the photos chosen in a picker that was open when Android killed the app. */
export async function recoverLibraryPhotos() {
  return getAssetUris(await getPendingResultAsync());
}

function getAssetUris(result) {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}
