import { expect, test } from '../support/fixtures';
import {
  fillCarDetails,
  getPriceInput,
  openAddItem,
  pickFromLibrary,
  priceAndSave,
  saveAsBag,
  startItem,
  takePhoto,
} from '../support/itemForm';
import { getButton, getText } from '../support/locators';
import { createGeotaggedCirclePhoto, inspectCirclePhoto } from '../support/testPhotos';

test.beforeEach(({ dealer, signIn }) => signIn(dealer.email));

test('a car added at 100,000 is listed at a retail price of 115,000 with 0 days in stock', async ({
  page,
  dealer,
}) => {
  await startItem(page, 'Car');
  await fillCarDetails(page);

  await priceAndSave(page, '100,000');

  await expect(getText(page, '$115,000')).toBeVisible();
  await expect(getText(page, 'Listed')).toBeVisible();
  await expect(getText(page, '0 days in stock')).toBeVisible();
  expect(await dealer.listItems()).toMatchObject([{ status: 'listed', retailPrice: 11_500_000 }]);
});

test('a bag saves with empty box contents, and a dust bag added in Edit shows on Item Detail', async ({
  page,
  dealer,
}) => {
  await openAddItem(page);
  await takePhoto(page);
  await saveAsBag(page);
  await expect.poll(dealer.listItems).toMatchObject([{ luxuryDetails: { boxContents: [] } }]);

  await getButton(page, 'Edit').click();
  await page.getByRole('checkbox', { name: 'Dust bag' }).click();
  await getButton(page, 'Save Changes').click();

  await expect(getButton(page, 'Save Changes')).toBeHidden();
  await expect(getText(page, 'Dust bag')).toBeVisible();
});

test('the uploaded blob of a photo with a location is square and has no GPS tags', async ({
  page,
  dealer,
  marketplace,
  request,
}) => {
  const photo = createGeotaggedCirclePhoto();
  expect(inspectCirclePhoto(photo.buffer)).toMatchObject({ size: [4032, 3024], gpsTagCount: 4 });
  await openAddItem(page);
  await pickFromLibrary(page, photo);
  await saveAsBag(page);
  await expect(getText(page, 'Listed')).toBeVisible();

  const [item] = await dealer.listItems();
  const { photoUrls } = await marketplace.findListing(item.id);
  const response = await request.get(photoUrls[0]);

  expect(inspectCirclePhoto(await response.body())).toMatchObject({
    size: [1600, 1600],
    gpsTagCount: 0,
  });
});

test('a mileage of -5 shows a validation error and saves nothing', async ({ page, dealer }) => {
  await startItem(page, 'Car');
  await fillCarDetails(page, { mileage: '-5' });

  await getButton(page, 'Next').click();

  await expect(getText(page, 'Enter a mileage from 0 to 2,000,000 km.')).toBeVisible();
  await expect(getPriceInput(page)).toBeHidden();
  expect(await dealer.listItems()).toEqual([]);
});

test.describe('with camera permission denied', () => {
  test.use({ permissions: [] });

  test('Add Item shows the explainer and the library option', async ({ page }) => {
    await openAddItem(page);

    await expect(getText(page, 'Camera access is off')).toBeVisible();
    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await expect(getButton(page, 'Choose from Library')).toBeVisible();
  });
});
