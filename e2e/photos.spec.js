import { expect, test } from './support/fixtures';
import {
  getOption,
  openAddItem,
  openEditItem,
  pickFromLibrary,
  saveAsBag,
  takePhoto,
} from './support/itemForm';
import { getButton, getText } from './support/locators';
import {
  createGeotaggedCirclePhoto,
  inspectCirclePhoto,
  UNREADABLE_PHOTO,
} from './support/testPhotos';

/** Returns an array that receives the body of each photo upload. */
function recordUploadBodies(page) {
  const bodies = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT') bodies.push(request.postDataBuffer());
  });
  return bodies;
}

async function listCirclePhoto(page) {
  await openAddItem(page);
  await pickFromLibrary(page, createGeotaggedCirclePhoto());
  await saveAsBag(page);
  await expect(getText(page, 'Listed')).toBeVisible();
}

test.beforeEach(({ dealer, signIn }) => signIn(dealer.email));

test('a sideways photo with GPS is sent upright, round, 1600 x 1600 and without metadata', async ({
  page,
}) => {
  const uploadBodies = recordUploadBodies(page);

  await listCirclePhoto(page);

  expect(inspectCirclePhoto(uploadBodies[0])).toEqual({
    size: [1600, 1600],
    gpsTagCount: 0,
    metadataSegments: [],
    circleBox: [400, 400, 1200, 1200],
    redBox: [400, 400, 1200, 800],
  });
});

test('rotating an uploaded photo uploads it a quarter turn clockwise', async ({ page }) => {
  await listCirclePhoto(page);
  const uploadBodies = recordUploadBodies(page);
  await getButton(page, 'Edit').click();

  await getButton(page, 'Rotate').click();
  await getButton(page, 'Save Changes').click();

  await expect.poll(() => uploadBodies).toHaveLength(1);
  expect(inspectCirclePhoto(uploadBodies[0]).redBox).toEqual([800, 400, 1200, 1200]);
});

test('a file that is not an image is left out with a message', async ({ page }) => {
  await openAddItem(page);

  await pickFromLibrary(page, UNREADABLE_PHOTO);

  await expect(page.getByText('A photo couldn’t be read')).toBeVisible();
  await expect(getText(page, '0 of 8 photos')).toBeVisible();
});

test('a photo added in Edit and made the cover comes first in the shopper feed', async ({
  page,
  dealer,
  marketplace,
}) => {
  const item = await dealer.createListedItem();
  const { photoUrls } = await marketplace.findListing(item.id);
  await openEditItem(page, 'Rolex Submariner');
  await getButton(page, 'Add photo').click();
  await takePhoto(page);
  await getButton(page, 'Done').click();

  await getOption(page, 'Photo 2 of 2').click();
  await getButton(page, 'Make cover').click();
  await getButton(page, 'Save Changes').click();

  await expect
    .poll(async () => (await marketplace.findListing(item.id))?.photoUrls)
    .toEqual([expect.any(String), photoUrls[0]]);
});

test('retaking a missing cover photo puts the item on the marketplace', async ({
  page,
  dealer,
  marketplace,
}) => {
  const [item] = await dealer.createItems([{}]);
  await openEditItem(page, 'Rolex Submariner');

  await getButton(page, 'Retake').click();
  await takePhoto(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Save Changes').click();

  await expect.poll(() => marketplace.findListing(item.id)).not.toBeNull();
});
