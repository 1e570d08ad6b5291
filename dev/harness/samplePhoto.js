const { execFileSync } = require('node:child_process');

const { getServerExecutable } = require('./paths');

const PILLOW_SCRIPT = `
import sys
from PIL import Image
Image.new("RGB", (1600, 1600), "steelblue").save(sys.stdout.buffer, "JPEG")
`;

let samplePhoto;

/** A Buffer that holds a valid 1600 x 1600 JPEG. */
function getSamplePhoto() {
  samplePhoto ??= execFileSync(getServerExecutable('python'), ['-c', PILLOW_SCRIPT]);
  return samplePhoto;
}

module.exports = { getSamplePhoto };
