const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;
const APP0 = 0xe0;
const APP2 = 0xe2;
const APP14 = 0xee;
const APP15 = 0xef;
const MARKER_LENGTH = 2;
const SEGMENT_HEADER_LENGTH = 4;

// The application segments that decoders need for correct colours, by their identifier.
const COLOR_SEGMENT_IDENTIFIERS = { [APP0]: 'JFIF\0', [APP2]: 'ICC_PROFILE\0', [APP14]: 'Adobe' };

/**
 * Returns a copy of an encoder's JPEG output without its Exif, XMP, IPTC and comment segments.
 * Re-encoding alone is not enough: the iOS encoder writes Exif and APP13 segments of its own.
 */
export function removeJpegMetadata(bytes) {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== START_OF_IMAGE) {
    throw new Error('bytes must begin with the JPEG start-of-image marker');
  }
  const chunks = [bytes.subarray(0, MARKER_LENGTH)];
  let offset = MARKER_LENGTH;
  while (bytes[offset + 1] !== START_OF_SCAN) {
    const segment = readSegment(bytes, offset);
    if (!isMetadataSegment(segment)) chunks.push(segment);
    offset += segment.length;
  }
  return concatenateBytes([...chunks, bytes.subarray(offset)]);
}

function readSegment(bytes, offset) {
  const endOffset = offset + MARKER_LENGTH + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
  if (bytes[offset] !== MARKER_PREFIX || endOffset > bytes.length) {
    throw new Error(`bytes has no complete JPEG segment at offset ${offset}`);
  }
  return bytes.subarray(offset, endOffset);
}

function isMetadataSegment(segment) {
  const marker = segment[1];
  if (marker < APP0 || marker > APP15) return marker === COMMENT;
  const identifier = COLOR_SEGMENT_IDENTIFIERS[marker];
  if (!identifier) return true;
  const payload = segment.subarray(
    SEGMENT_HEADER_LENGTH,
    SEGMENT_HEADER_LENGTH + identifier.length,
  );
  return String.fromCharCode(...payload) !== identifier;
}

function concatenateBytes(chunks) {
  const result = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}
