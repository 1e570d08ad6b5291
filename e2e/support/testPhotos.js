import { execFileSync } from 'node:child_process';

import { getServerExecutable } from '../../dev/harness/paths';

// Upright, the photo is 3024 x 4032 and shows a circle with a red upper and a blue lower half.
const CREATE_SCRIPT = `
import sys
from PIL import ExifTags, Image, ImageDraw
image = Image.new("RGB", (3024, 4032), "white")
draw = ImageDraw.Draw(image)
draw.pieslice((756, 1260, 2267, 2771), 180, 360, fill="red")
draw.pieslice((756, 1260, 2267, 2771), 0, 180, fill="blue")
exif = Image.Exif()
exif[ExifTags.Base.Orientation] = 6
exif[ExifTags.Base.GPSInfo] = {1: "N", 2: (1.0, 19.0, 48.0), 3: "E", 4: (103.0, 53.0, 42.0)}
image.transpose(Image.Transpose.ROTATE_90).save(sys.stdout.buffer, "JPEG", exif=exif)
`;

const INSPECT_SCRIPT = `
import io, json, sys
from PIL import ExifTags, Image, ImageChops
image = Image.open(io.BytesIO(sys.stdin.buffer.read()))
red, green, blue = image.split()
def get_box(band):
    return [round(edge, -1) for edge in band.point(lambda value: value > 128).getbbox()]
json.dump({
    "size": image.size,
    "gpsTagCount": len(image.getexif().get_ifd(ExifTags.IFD.GPSInfo)),
    "metadataSegments": [
        name for name, data in image.applist if not data.startswith((b"JFIF", b"ICC_PROFILE"))
    ],
    "circleBox": get_box(ImageChops.invert(green)),
    "redBox": get_box(ImageChops.subtract(red, blue)),
}, sys.stdout)
`;

function runPython(script, input) {
  return execFileSync(getServerExecutable('python'), ['-c', script], { input });
}

/** A 4032 x 3024 JPEG with Exif orientation 6 and GPS tags, as a file for a file chooser. */
export function createGeotaggedCirclePhoto() {
  return { name: 'circle.jpg', mimeType: 'image/jpeg', buffer: runPython(CREATE_SCRIPT) };
}

/** Describes a JPEG of the circle. A box is [left, top, right, bottom], to the nearest 10 px. */
export function inspectCirclePhoto(bytes) {
  return JSON.parse(runPython(INSPECT_SCRIPT, bytes));
}

export const UNREADABLE_PHOTO = {
  name: 'broken.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};
