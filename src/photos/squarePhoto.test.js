import { ImageManipulator } from 'expo-image-manipulator';

import { encodeSquarePhoto, UnreadableImageError } from './squarePhoto';

const SOURCE_URI = 'file:///cache/source.heic';
const OUTPUT_URI = 'file:///cache/output.jpg';
const EXIF_SEGMENT = [0xff, 0xe1, 0x00, 0x04, 0x45, 0x78];

function mockManipulator({ width = 4032, height = 3024 } = {}) {
  const image = { width, height, saveAsync: async () => ({ uri: OUTPUT_URI }), release: jest.fn() };
  const actions = [];
  const context = {
    crop: (crop) => actions.push({ crop }),
    rotate: (rotate) => actions.push({ rotate }),
    resize: (resize) => actions.push({ resize }),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  const photoFiles = {
    readTemporary: async () => Uint8Array.from([0xff, 0xd8, ...EXIF_SEGMENT, 0xff, 0xda]),
    removeTemporary: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context, actions, photoFiles };
}

describe('encodeSquarePhoto', () => {
  it.each([
    [4032, 3024, { originX: 504, originY: 0, width: 3024, height: 3024 }],
    [3024, 4032, { originX: 0, originY: 504, width: 3024, height: 3024 }],
    [641, 480, { originX: 80, originY: 0, width: 480, height: 480 }],
  ])('crops the centre of a %d x %d image and resizes it to 1600', async (width, height, crop) => {
    const { actions, photoFiles } = mockManipulator({ width, height });

    await encodeSquarePhoto(SOURCE_URI, { photoFiles });

    expect(actions).toEqual([{ crop }, { resize: { width: 1600, height: 1600 } }]);
  });

  it('rotates before it resizes', async () => {
    const { actions, photoFiles } = mockManipulator();

    await encodeSquarePhoto(SOURCE_URI, { photoFiles, rotationDegrees: 90 });

    expect(actions.slice(1)).toEqual([{ rotate: 90 }, { resize: { width: 1600, height: 1600 } }]);
  });

  it('removes the metadata that the encoder wrote', async () => {
    const { photoFiles } = mockManipulator();

    const { bytes } = await encodeSquarePhoto(SOURCE_URI, { photoFiles });

    expect([...bytes]).toEqual([0xff, 0xd8, 0xff, 0xda]);
  });

  it('releases every bitmap and removes the output file', async () => {
    const { image, context, photoFiles } = mockManipulator();

    await encodeSquarePhoto(SOURCE_URI, { photoFiles });

    expect(image.release).toHaveBeenCalledTimes(2);
    expect(context.release).toHaveBeenCalledTimes(1);
    expect(photoFiles.removeTemporary.mock.calls).toEqual([[OUTPUT_URI]]);
  });

  it('throws UnreadableImageError if the source cannot be decoded', async () => {
    const { context, photoFiles } = mockManipulator();
    context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

    await expect(encodeSquarePhoto(SOURCE_URI, { photoFiles })).rejects.toThrow(
      UnreadableImageError,
    );
  });
});
