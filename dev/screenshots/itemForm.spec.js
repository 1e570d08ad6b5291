import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { NARROW_VIEWPORT, expect, switchToChinese, test } from './fixtures';
import {
  fillAttributes,
  getOption,
  getPriceInput,
  getSelectField,
  openAddItem,
  PHOTO_PROCESSING_TIMEOUT_MS,
  pickFromLibrary,
  startItem,
  takePhoto,
  waitForCameraFrame,
} from '../../e2e/support/itemForm';
import { answerDialog, getButton, getText, openTab } from '../../e2e/support/locators';
import { UNREADABLE_PHOTO } from '../../e2e/support/testPhotos';
import { en } from '../../src/i18n/locales/en';
import { zh } from '../../src/i18n/locales/zh';
import { PROJECT_DIRECTORY } from '../harness/paths';

const LIBRARY_PHOTOS = ['red-front', 'tan-cabin', 'charcoal-cabin'].map((name) =>
  path.join(PROJECT_DIRECTORY, `dev/demo/photos/car/${name}.webp`),
);
// Older than the demo stock, so that its row is the first in Stock.
const OLDEST_ITEM = { model: 'Milgauss', createdAt: '2020-01-06T02:00:00Z' };

const VARIANTS = [
  { suffix: '', strings: en, prepare: () => {} },
  { suffix: '-narrow', strings: en, prepare: (page) => page.setViewportSize(NARROW_VIEWPORT) },
  { suffix: '-zh', strings: zh, prepare: switchToChinese },
];

test.describe.configure({ timeout: 300_000 });

for (const { suffix, strings, prepare } of VARIANTS) {
  test(`the steps of Add Item and Edit Item${suffix}`, async ({
    page,
    dealer,
    signIn,
    captureScreen,
  }) => {
    const { common, item, itemForm } = strings;
    const pressButton = (name) => getButton(page, name).click();
    await signIn(dealer.email);
    await prepare(page);
    await openTab(page, common.tabs.stock);

    await pressButton(common.actions.addItem);
    await waitForCameraFrame(page);
    await pressButton(itemForm.camera.shutter);
    await pickFromLibrary(page, LIBRARY_PHOTOS[0], itemForm.camera.library);
    await getButton(page, itemForm.photos.makeCover).waitFor();
    await captureScreen(`camera-review${suffix}`);
    await pressButton(itemForm.photos.add);
    await captureScreen(`camera${suffix}`);

    await pressButton(itemForm.next);
    await captureScreen(`add-category${suffix}`);

    await pressButton(common.category.car);
    await getSelectField(page, itemForm.fields.brand).click();
    await captureScreen(`add-brand-picker${suffix}`);
    await getOption(page, 'Mazda').click();
    await getOption(page, '3').click();
    await getOption(page, common.condition.good).click();
    await getSelectField(page, itemForm.fields.regMonth).click();
    await page.getByRole('combobox', { name: itemForm.select.month }).selectOption('8');
    await page.getByRole('combobox', { name: itemForm.select.year }).selectOption('2015');
    await captureScreen(`add-month-picker${suffix}`);
    await pressButton(common.actions.done);
    await getSelectField(page, itemForm.fields.coeExpiry).click();
    await page.locator('input[type=date]').fill('2025-10-14');
    await pressButton(common.actions.done);
    await page.getByLabel(itemForm.fields.mileageText).fill('-5');
    await pressButton(itemForm.next);
    await captureScreen(`add-car-details${suffix}`);

    await page.getByLabel(itemForm.fields.mileageText).fill('41000');
    await pressButton(itemForm.next);
    await page.getByRole('textbox').fill('100000');
    await captureScreen(`add-price${suffix}`);
    await page.getByRole('textbox').fill('100000000');
    await captureScreen(`add-price-maximum${suffix}`);

    await page.getByRole('textbox').fill('100000');
    await pressButton(itemForm.add.save);
    await pressButton(item.actions.edit);
    await captureScreen(`edit-item${suffix}`);
  });
}

test('materials in Chinese, and the draft badge', async ({
  page,
  dealer,
  signIn,
  captureScreen,
}) => {
  await signIn(dealer.email);
  await startItem(page, 'Bag');
  await fillAttributes(page, 'Hermès', 'Kelly 28');
  await page.reload();
  await page.getByTestId('draft-badge').waitFor();
  await captureScreen('overview-draft');

  await switchToChinese(page);
  await openTab(page, zh.common.tabs.stock);
  await page.getByRole('searchbox').fill('金');
  await captureScreen('stock-materials-zh');

  await getButton(page, zh.common.actions.addItem).click();
  await getButton(page, zh.itemForm.resume.continue).click();
  await getSelectField(page, zh.itemForm.fields.materials).click();
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await captureScreen('add-material-picker-zh');
});

test('camera states', async ({ page, dealer, signIn, captureScreen }) => {
  await signIn(dealer.email);
  await openAddItem(page);
  await waitForCameraFrame(page);
  await captureScreen('camera-empty');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await captureScreen('camera-processing');
  await (await fileChooser).setFiles(UNREADABLE_PHOTO);
  await page.getByText('A photo couldn’t be read').waitFor();
  await captureScreen('camera-unreadable-photo');

  await takePhoto(page);
  await getButton(page, 'Retake').click();
  await captureScreen('camera-retake');

  await getButton(page, 'Cancel').click();
  await pickFromLibrary(page, [...LIBRARY_PHOTOS, ...LIBRARY_PHOTOS]);
  await getText(page, '7 of 8 photos').waitFor({ timeout: PHOTO_PROCESSING_TIMEOUT_MS });
  await getButton(page, 'Add photo').click();
  await takePhoto(page);
  await getText(page, '8 of 8 photos').waitFor();
  await captureScreen('camera-full');

  await getButton(page, 'Close').click();
  await captureScreen('add-discard');
});

test('camera access states', async ({ page, dealer, signIn, captureScreen }) => {
  /** Opens the camera. Each outcome is that of one getUserMedia call: the permission, the view. */
  async function openCamera(outcomes) {
    await page.reload();
    await page.evaluate((remainingOutcomes) => {
      const results = {
        pending: () => new Promise(() => {}),
        success: async () => new MediaStream(),
        failure: () => Promise.reject(new DOMException('getUserMedia failed')),
      };
      navigator.mediaDevices.getUserMedia = () => results[remainingOutcomes.shift() ?? 'failure']();
    }, outcomes);
    await openAddItem(page);
  }

  await signIn(dealer.email);
  await page.context().clearPermissions();
  await openCamera(['pending']);
  await captureScreen('camera-asking');
  await openCamera(['success', 'failure']);
  await getText(page, 'The camera isn’t available').waitFor();
  await captureScreen('camera-unavailable');
  await openCamera(['failure']);
  await getText(page, 'Camera access is off').waitFor();
  await captureScreen('camera-denied');
  await pickFromLibrary(page, LIBRARY_PHOTOS[0], 'Choose from Library');
  await getButton(page, 'Add photo').click();
  await captureScreen('camera-denied-with-photo');
});

test('item form states', async ({ page, dealer, signIn, captureScreen }) => {
  await dealer.createItems([{ stockReference: 'B-204' }]);
  await signIn(dealer.email);
  await startItem(page, 'Car');
  await getButton(page, 'Next').click();
  await captureScreen('add-car-required');
  await getSelectField(page, 'Brand').click();
  await page.getByRole('searchbox').fill('ma');
  await captureScreen('add-picker-search');
  await page.getByRole('searchbox').fill('Wiesmann');
  await captureScreen('add-picker-no-match');
  await getButton(page, 'Close').click();

  for (const category of ['Other', 'Watch', 'Jewellery', 'Bag']) {
    await getButton(page, 'Back').click();
    await getButton(page, category).click();
    await captureScreen(`add-${category.toLowerCase()}-details`);
  }

  await fillAttributes(page, 'Hermès', 'Kelly 28');
  await getSelectField(page, 'Material').click();
  await page.getByRole('dialog').getByRole('checkbox').nth(1).click();
  await page.getByRole('dialog').getByRole('checkbox').nth(2).click();
  await captureScreen('add-material-picker');
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: 'Dust bag' }).click();
  await page.getByRole('button', { name: /^More/ }).click();
  await page.getByLabel('Stock reference').fill('b204');
  await page.getByLabel('Notes').fill('Light scuff on the back corner.');
  await captureScreen('add-more-duplicate-reference');

  await getButton(page, 'Next').click();
  await getPriceInput(page).fill('1234,56');
  await getButton(page, 'Save and List').click();
  await captureScreen('add-price-error');

  await page.reload();
  await openAddItem(page);
  await captureScreen('add-resume-draft');

  await getButton(page, 'Continue').click();
  await getPriceInput(page).fill('24500');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await getButton(page, 'Save and List').click();
  await captureScreen('add-disk-full');

  // A transaction that never completes.
  await page.evaluate(() => {
    IDBDatabase.prototype.transaction = () => ({
      objectStore: () => ({ put() {}, transaction: {} }),
    });
  });
  await getButton(page, 'Save and List').click();
  await captureScreen('add-saving');
});

test('Edit Item states', async ({ page, dealer, marketplace, signIn, captureScreen }) => {
  const model = `${OLDEST_ITEM.model} 116400GV Z-Blue with green sapphire crystal and Oyster bracelet, 40 mm`;
  const item = await dealer.createListedItem({ ...OLDEST_ITEM, model });
  const photoIds = item.photos.map(({ id }) => id);
  const updateItem = (fields, previousFields) =>
    dealer.applyOperations([{ type: 'updateItem', itemId: item.id, fields, previousFields }]);
  await updateItem({ photoIds: [...photoIds, randomUUID()] }, { photoIds });
  await signIn(dealer.email);
  await openTab(page, 'Stock');
  await page.getByRole('button', { name: model }).click();
  await getButton(page, 'Edit').click();
  await captureScreen('edit-item-missing-photo');

  await getOption(page, 'Car').click();
  await captureScreen('edit-item-change-category');
  await answerDialog(page, 'Cancel');

  await getPriceInput(page).fill('17,500');
  await page.getByRole('button', { name: /^More/ }).scrollIntoViewIfNeeded();
  await captureScreen('edit-item-price');

  await updateItem({ ownPrice: 1_800_000 }, { ownPrice: item.ownPrice });
  await getButton(page, 'Save Changes').click();
  await getButton(page, 'Open Sync').click();
  await page.getByRole('button', { name: /^Review/ }).click();
  await captureScreen('edit-item-review');

  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Save Changes').click();
  await captureScreen('edit-item-no-photo');

  await marketplace.recordSale(await dealer.getItem(item.id));
  await expect(getText(page, 'Already sold')).toBeVisible();
  await captureScreen('edit-item-already-sold');
});
