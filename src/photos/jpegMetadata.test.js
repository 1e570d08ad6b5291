import { removeJpegMetadata } from './jpegMetadata';

function buildSegment(marker, payloadText) {
  const length = payloadText.length + 2;
  const payload = [...payloadText].map((character) => character.charCodeAt(0));
  return [0xff, marker, length >> 8, length & 0xff, ...payload];
}

const QUANTIZATION_TABLE = buildSegment(0xdb, 'table');
const SCAN = [...buildSegment(0xda, 'header'), 0x12, 0xff, 0x00, 0x34, 0xff, 0xd9];

function buildJpeg(...segments) {
  return Uint8Array.from([0xff, 0xd8, ...segments.flat(), ...QUANTIZATION_TABLE, ...SCAN]);
}

describe('removeJpegMetadata', () => {
  it.each([
    ['Exif', buildSegment(0xe1, 'Exif\0\0GPS')],
    [
      'Exif with an embedded thumbnail',
      buildSegment(0xe1, `Exif\0\0${'\xff\xd8\xff\xda'.repeat(200)}`),
    ],
    ['XMP', buildSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0')],
    ['a multi-picture index', buildSegment(0xe2, 'MPF\0')],
    ['a JFIF thumbnail', buildSegment(0xe0, 'JFXX\0')],
    ['IPTC', buildSegment(0xed, 'Photoshop 3.0\0')],
    ['a comment', buildSegment(0xfe, 'Ubi Avenue 1')],
  ])('removes %s', (_, segment) => {
    expect(removeJpegMetadata(buildJpeg(segment))).toEqual(buildJpeg());
  });

  it.each([
    ['the JFIF header', buildSegment(0xe0, 'JFIF\0')],
    ['the colour profile', buildSegment(0xe2, 'ICC_PROFILE\0Display P3')],
    ['the Adobe colour transform', buildSegment(0xee, 'Adobe')],
  ])('keeps %s', (_, segment) => {
    expect(removeJpegMetadata(buildJpeg(segment))).toEqual(buildJpeg(segment));
  });

  it('throws on another format', () => {
    expect(() => removeJpegMetadata(Uint8Array.from([0x89, 0x50]))).toThrow('start-of-image');
  });

  it.each([2, 3, 5, 8])('throws on a JPEG truncated to %d bytes', (length) => {
    expect(() => removeJpegMetadata(buildJpeg().slice(0, length))).toThrow('no complete JPEG');
  });
});
