const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {
  BUILD_DIRECTORY,
  PROJECT_DIRECTORY,
  getServerExecutable,
} = require('../../dev/harness/paths');

const SOURCE_IMAGE = path.join(PROJECT_DIRECTORY, 'dev/demo/photos/car/red-hatchback.webp');

/** Chromium's fake camera plays this file. A single JPEG is a valid Motion JPEG stream. */
const CAMERA_FILE = path.join(BUILD_DIRECTORY, 'camera.mjpeg');

// Pads the square drawing to a camera's 4:3, so that a wrong crop shows as black bars.
const PILLOW_SCRIPT = `
import sys
from PIL import Image, ImageOps
image = Image.open(sys.argv[1]).convert("RGB")
ImageOps.pad(image, (1280, 960)).save(sys.argv[2], "JPEG", quality=90)
`;

function writeCameraFile() {
  fs.mkdirSync(BUILD_DIRECTORY, { recursive: true });
  execFileSync(getServerExecutable('python'), ['-c', PILLOW_SCRIPT, SOURCE_IMAGE, CAMERA_FILE]);
}

module.exports = { CAMERA_FILE, writeCameraFile };
