import { canDelete, getDisplayStatus } from './itemStatus';
import { buildItem, buildPhoto } from '../../dev/fakes/factories';

const uploadedPhoto = buildPhoto();
const unsentPhoto = buildPhoto({ blobKey: null });

describe('canDelete', () => {
  it('is false for an off-shelf item that was once sold', () => {
    expect(canDelete({ ...buildItem({ status: 'returned' }), status: 'offShelf' })).toBe(false);
  });
});

describe('getDisplayStatus', () => {
  it.each([
    ['uploading', 'the cover photo is unsent', { photos: [unsentPhoto, uploadedPhoto] }],
    ['listed', 'only a later photo is unsent', { photos: [uploadedPhoto, unsentPhoto] }],
    [
      'offShelf',
      'an off-shelf item has an unsent photo',
      { status: 'offShelf', photos: [unsentPhoto] },
    ],
    ['takingOff', 'a take-off is unconfirmed', { status: 'offShelf', isTakeOffPending: true }],
  ])('is %s when %s', (expected, _, overrides) => {
    expect(getDisplayStatus(buildItem(overrides), false)).toBe(expected);
  });

  it('is uploadFailed for a listed item with a failed upload', () => {
    expect(getDisplayStatus(buildItem({ photos: [unsentPhoto] }), true)).toBe('uploadFailed');
  });
});
