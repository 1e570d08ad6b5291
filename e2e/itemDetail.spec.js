import { randomUUID } from 'node:crypto';

import { lowerPrice } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { answerDialog, getButton, getText, openItem } from './support/locators';

let item;

test.beforeEach(async ({ page, dealer, signIn }) => {
  item = await dealer.createListedItem({
    ownPrice: 2_000_000,
    photoIds: [randomUUID(), randomUUID()],
  });
  await signIn(dealer.email);
  await openItem(page, 'Rolex Submariner');
});

function getPhoto(page, index) {
  return page.locator(`img[src$="${item.photos[index].blobKey}"]`).filter({ visible: true });
}

test('a lowered price reaches shoppers with the margin added', async ({ page, marketplace }) => {
  await lowerPrice(page);

  await expect
    .poll(() => marketplace.findListing(item.id))
    .toMatchObject({ retailPrice: 2_070_000 });
});

test('the history names the member who changed a price', async ({ page, dealer }) => {
  await lowerPrice(page);

  const entry = getText(page, 'Price lowered from $20,000 to $18,000').locator('..');
  await expect(entry).toContainText(dealer.email);
});

test('a deleted item leaves the stock list and the shopper feed', async ({ page, marketplace }) => {
  await getButton(page, 'Delete item').click();
  await answerDialog(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'No stock yet' })).toBeVisible();
  await expect.poll(() => marketplace.findListing(item.id)).toBeNull();
});

test('the carousel counts the photo in view', async ({ page }) => {
  await getButton(page, 'Open photo 2 of 2').scrollIntoViewIfNeeded();

  await expect(getText(page, '2 / 2')).toBeVisible();
});

test('the full-screen viewer opens on the tapped photo', async ({ page }) => {
  await getButton(page, 'Open photo 2 of 2').click();

  await expect(page.getByRole('heading', { name: 'Photos' })).toBeVisible();
  await expect(getPhoto(page, 1)).toBeInViewport({ ratio: 0.99 });
});

test('a double tap zooms the full-screen photo', async ({ page }) => {
  await getButton(page, 'Open photo 1 of 2').click();

  await getPhoto(page, 0).dblclick();

  await expect.poll(async () => (await getPhoto(page, 0).boundingBox()).width).toBe(390 * 2.5);
});
