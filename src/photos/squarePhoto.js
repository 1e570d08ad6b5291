import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { removeJpegMetadata } from './jpegMetadata';
import { PHOTO_SIZE_PX } from '../constants/item';

const JPEG_QUALITY = 0.85;

export class UnreadableImageError extends Error {}

/**
 * Encodes the centre square of the image at `uri` as an upright JPEG without metadata.
 * Returns `{ bytes, sourceSizePx }`; throws `UnreadableImageError` if `uri` cannot be decoded.
 */
export async function encodeSquarePhoto(uri, { photoFiles, rotationDegrees = 0 }) {
  const context = ImageManipulator.manipulate(uri);
  try {
    const { width, height } = await measureUprightImage(context, uri);
    const sourceSizePx = Math.min(width, height);
    context.crop({
      originX: Math.floor((width - sourceSizePx) / 2),
      originY: Math.floor((height - sourceSizePx) / 2),
      width: sourceSizePx,
      height: sourceSizePx,
    });
    if (rotationDegrees !== 0) context.rotate(rotationDegrees);
    // Resize last: iOS rounds the size of a rotated image down.
    context.resize({ width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX });
    return { bytes: removeJpegMetadata(await encodeJpeg(context, photoFiles)), sourceSizePx };
  } finally {
    context.release();
  }
}

// The size that the camera or the picker reports may be the one before Exif orientation.
async function measureUprightImage(context, uri) {
  const image = await context.renderAsync().catch((cause) => {
    throw new UnreadableImageError(`cannot decode the image at ${uri}`, { cause });
  });
  const { width, height } = image;
  image.release();
  return { width, height };
}

async function encodeJpeg(context, photoFiles) {
  const image = await context.renderAsync();
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return photoFiles.readTemporary(uri).finally(() => photoFiles.removeTemporary(uri));
}
