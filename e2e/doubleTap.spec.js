import { expect, test } from './support/fixtures';
import {
  fillAttributes,
  getOption,
  getPriceInput,
  getSelectField,
  startItem,
} from './support/itemForm';
import { getButton, getText } from './support/locators';

/** Taps `control`, then the same point again as soon as `nextControl` shows, on a paused clock. */
async function doubleTap(page, control, nextControl) {
  await control.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.mouse.down();
  await page.mouse.up();
  await nextControl.waitFor();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test.beforeEach(async ({ page, dealer, signIn }) => {
  await page.clock.install();
  await signIn(dealer.email);
  await startItem(page, 'Bag');
});

test('a double tap on Save and List does not take the new item off', async ({ page, dealer }) => {
  await fillAttributes(page, 'Hermès', 'Kelly 28');
  await getButton(page, 'Next').click();
  await getPriceInput(page).fill('24,500');

  await doubleTap(page, getButton(page, 'Save and List'), getButton(page, 'Take Off Shelf'));

  await expect(getText(page, 'Listed')).toBeVisible();
  expect(await dealer.listItems()).toMatchObject([{ status: 'listed' }]);
});

test('a double tap on a brand does not choose a model', async ({ page }) => {
  await getSelectField(page, 'Brand').click();

  await doubleTap(page, getOption(page, 'Hermès'), getOption(page, 'Birkin 30'));

  await expect(page.getByRole('heading', { name: 'Hermès model' })).toBeVisible();
});
