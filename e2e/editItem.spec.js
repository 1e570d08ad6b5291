import { expect, test } from './support/fixtures';
import {
  getOption,
  getPriceInput,
  getSelectField,
  openEditItem,
  takePhoto,
} from './support/itemForm';
import { answerDialog, getButton, getText } from './support/locators';

const CAR_DETAILS = { regMonth: '2021-03', coeExpiry: '2031-03-01', mileageKm: 41_000 };

test.beforeEach(({ dealer, signIn }) => signIn(dealer.email));

test('editing only the condition after a margin change keeps both prices', async ({
  page,
  dealer,
  marketplace,
}) => {
  const { id, ownPrice, retailPrice } = await dealer.createListedItem({ ownPrice: 897_500 });
  await marketplace.updateBusiness(dealer.business.id, { marginPct: 20 });
  await openEditItem(page, 'Rolex Submariner');

  await getOption(page, 'Fair').click();
  await getButton(page, 'Save Changes').click();

  await expect
    .poll(() => dealer.getItem(id))
    .toMatchObject({ condition: 'fair', ownPrice, retailPrice });
});

for (const timezoneId of ['Asia/Singapore', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a COE expiry confirmed and saved three times is unchanged', async ({ page, dealer }) => {
      const item = await dealer.createListedItem({
        category: 'car',
        brand: 'Mazda',
        model: '3',
        carDetails: CAR_DETAILS,
      });
      await openEditItem(page, 'Mazda 3');

      for (const mileage of ['41001', '41002', '41003']) {
        await getSelectField(page, 'COE expiry').click();
        await getButton(page, 'Done').click();
        await page.getByLabel('Mileage (km)').fill(mileage);
        await getButton(page, 'Save Changes').click();
        await getButton(page, 'Edit').click();
      }

      await expect
        .poll(() => dealer.getItem(item.id))
        .toMatchObject({ carDetails: { ...CAR_DETAILS, mileageKm: 41_003 } });
    });
  });
}

test('Save scrolls to an invalid field that is out of view', async ({ page, dealer }) => {
  await dealer.createListedItem();
  await page.setViewportSize({ width: 320, height: 568 });
  await openEditItem(page, 'Rolex Submariner');
  await getPriceInput(page).fill('');
  await getButton(page, 'Add photo').scrollIntoViewIfNeeded();

  await getButton(page, 'Save Changes').click();

  await expect(getText(page, 'Enter your price.')).toBeInViewport();
});

test('the focused field stays in view when the screen shrinks for a keyboard', async ({
  page,
  dealer,
}) => {
  await dealer.createListedItem({ notes: 'Serviced in March' });
  await openEditItem(page, 'Rolex Submariner');
  const notesInput = page.getByRole('textbox', { name: 'Notes' });
  await notesInput.click();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(notesInput).toBeInViewport({ ratio: 1 });
});

test('discarded changes are gone when Edit is opened again', async ({ page, dealer }) => {
  await dealer.createListedItem();
  await openEditItem(page, 'Rolex Submariner');
  await getPriceInput(page).fill('17,000');

  await getButton(page, 'Back').click();
  await answerDialog(page, 'Discard');
  await getButton(page, 'Edit').click();

  await expect(getPriceInput(page)).toHaveValue('18,200');
});

test('an item that sells while Edit is open says "Already sold"', async ({
  page,
  dealer,
  marketplace,
}) => {
  const item = await dealer.createListedItem();
  await openEditItem(page, 'Rolex Submariner');
  await getPriceInput(page).fill('17,000');

  await marketplace.recordSale(item);

  await expect(getText(page, 'Already sold')).toBeVisible();
  await expect(getButton(page, 'Save Changes')).toBeHidden();
});

test('an edit saved before the sale is known leaves the item sold and says "Already sold"', async ({
  page,
  context,
  dealer,
  marketplace,
}) => {
  const item = await dealer.createListedItem();
  await openEditItem(page, 'Rolex Submariner');
  await context.setOffline(true);
  await marketplace.recordSale(item);
  await getPriceInput(page).fill('17,000');
  await getButton(page, 'Save Changes').click();

  await context.setOffline(false);

  await expect(getText(page, 'Already sold').first()).toBeVisible();
  expect(await dealer.getItem(item.id)).toMatchObject({ status: 'sold', ownPrice: item.ownPrice });
});

test('Review of a stale edit saves its price and unsent photo beside the other change', async ({
  page,
  dealer,
}) => {
  const { id, ownPrice, condition } = await dealer.createListedItem();
  await openEditItem(page, 'Rolex Submariner');
  await getButton(page, 'Add photo').click();
  await takePhoto(page);
  await getButton(page, 'Done').click();
  await getPriceInput(page).fill('17,000');
  await dealer.applyOperations([
    {
      type: 'updateItem',
      itemId: id,
      fields: { ownPrice: 1_800_000, condition: 'fair' },
      previousFields: { ownPrice, condition },
    },
  ]);
  await getButton(page, 'Save Changes').click();
  await getButton(page, 'Open Sync').click();

  await getButton(page, 'Review Rolex Submariner').click();
  await getButton(page, 'Save Changes').click();

  const uploadedPhoto = { blobKey: expect.any(String) };
  await expect
    .poll(() => dealer.getItem(id))
    .toMatchObject({
      ownPrice: 1_700_000,
      condition: 'fair',
      photos: [uploadedPhoto, uploadedPhoto],
    });
});
