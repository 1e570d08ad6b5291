import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { getButton, getText, openTab } from './support/locators';
import {
  expectRowNames,
  getFilterChip,
  getRow,
  getRows,
  scrollStockList,
  swipeRowLeft,
} from './support/stockList';
import { getPastTimestamp } from '../dev/fakes/timestamps';

const MAX_MOUNTED_ROW_COUNT = 40;
const LONG_LIST_ITEM_COUNT = 200;
const END_OFFSET = 1_000_000;

const BAG = { category: 'bag', brand: 'Hermès' };
const CAR = {
  category: 'car',
  brand: 'Honda',
  carDetails: { regMonth: '2021-08', coeExpiry: '2031-08-14', mileageKm: 41_000 },
};

test.describe('finding items', () => {
  test.beforeEach(async ({ page, dealer, signIn }) => {
    const [offShelfItem] = await dealer.createItems([
      { ...BAG, model: 'Birkin 30', createdAt: getPastTimestamp(90), ownPrice: 3_000_000 },
      { ...BAG, model: 'Kelly 28', createdAt: getPastTimestamp(80), ownPrice: 2_450_000 },
      { ...CAR, model: 'CR-V', createdAt: getPastTimestamp(70), ownPrice: 9_000_000 },
      { ...CAR, model: 'Vezel', stockReference: 'SJK 1234 A', ownPrice: 7_000_000 },
      { ...BAG, model: 'Picotin 18', notes: 'Reserved for the fair', ownPrice: 500_000 },
    ]);
    await dealer.applyOperations([{ type: 'takeOffItem', itemId: offShelfItem.id }]);
    await signIn(dealer.email);
    await openTab(page, 'Stock');
  });

  test('status, category and age filters combine', async ({ page }) => {
    await getFilterChip(page, 'Over 60 days').click();
    await getFilterChip(page, 'Listed').click();
    await getButton(page, 'Filter, 2 applied').click();
    await getFilterChip(page, 'Bags').click();

    await getButton(page, 'Show 1 item').click();

    await expectRowNames(page, ['Hermès Kelly 28']);
  });

  for (const [text, expectedName] of [
    ['kelly hermes', 'Hermès Kelly 28'],
    ['sjk1234a', 'Honda Vezel'],
    ['crv', 'Honda CR-V'],
    ['fair', 'Hermès Picotin 18'],
  ]) {
    test(`searching for "${text}" finds ${expectedName}`, async ({ page }) => {
      await page.getByRole('searchbox').pressSequentially(text);

      await expectRowNames(page, [expectedName]);
    });
  }

  test('sorting by price reorders the matches', async ({ page }) => {
    await page.getByRole('searchbox').fill('hermes');
    await getButton(page, 'Sort by: Oldest first').click();

    await page.getByRole('radio', { name: 'Lowest price' }).click();

    await expectRowNames(page, ['Hermès Picotin 18', 'Hermès Kelly 28', 'Hermès Birkin 30']);
  });
});

test('a swipe takes an item out of the shopper feed', async ({
  page,
  dealer,
  marketplace,
  signIn,
}) => {
  const item = await dealer.createListedItem();
  await signIn(dealer.email);
  await openTab(page, 'Stock');
  await swipeRowLeft(page, getRows(page));

  await getButton(page, 'Take Off Shelf').click();

  await expect(getRows(page)).toContainText('Off shelf');
  expect(await marketplace.findListing(item.id)).toBeNull();
});

test('a swipe returns an off-shelf item to the shopper feed', async ({
  page,
  dealer,
  marketplace,
  signIn,
}) => {
  const item = await dealer.createListedItem();
  await dealer.applyOperations([{ type: 'takeOffItem', itemId: item.id }]);
  await signIn(dealer.email);
  await openTab(page, 'Stock');
  await swipeRowLeft(page, getRows(page));

  await getButton(page, 'Relist').click();

  await expect.poll(() => marketplace.findListing(item.id)).not.toBeNull();
});

test('a row downloads only the thumbnail of its cover photo', async ({ page, dealer, signIn }) => {
  const item = await dealer.createListedItem({ photoIds: [randomUUID(), randomUUID()] });
  const blobPaths = new Set();
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/blobs/')) blobPaths.add(pathname);
  });
  await signIn(dealer.email);

  await openTab(page, 'Stock');

  await expect(getRows(page).locator('img')).toHaveJSProperty('naturalWidth', 320);
  expect([...blobPaths]).toEqual([`/blobs/${item.photos[0].blobKey}/thumbnail`]);
});

test.describe('a long list', () => {
  const getFirstRow = (page) => getRow(page, 'Rolex 000');
  const getLastRow = (page) => getRow(page, `Rolex ${LONG_LIST_ITEM_COUNT - 1}`);

  /** Repeats the scroll, because measuring the last rows can make the list longer. */
  const scrollToEnd = (page) =>
    expect(async () => {
      await scrollStockList(page, END_OFFSET);
      await expect(getLastRow(page)).toBeInViewport({ ratio: 1, timeout: 1000 });
    }).toPass();

  test.beforeEach(async ({ page, dealer, signIn }) => {
    await dealer.createItems(
      Array.from({ length: LONG_LIST_ITEM_COUNT }, (_, index) => ({
        model: String(index).padStart(3, '0'),
        createdAt: getPastTimestamp(LONG_LIST_ITEM_COUNT - index),
      })),
    );
    await signIn(dealer.email);
    await openTab(page, 'Stock');
    await getText(page, `${LONG_LIST_ITEM_COUNT} items`).waitFor();
  });

  test('mounts at most 40 rows after scrolling', async ({ page }) => {
    await scrollToEnd(page);

    expect(await getRows(page).count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  test('recycles a swiped row in its closed position', async ({ page }) => {
    const { x: closedPosition } = await getFirstRow(page).boundingBox();
    await swipeRowLeft(page, getFirstRow(page));
    await getButton(page, 'Take Off Shelf').hover();

    await scrollToEnd(page);

    const listPositions = (rows) => [...new Set(rows.map((row) => row.getBoundingClientRect().x))];
    await expect.poll(() => getRows(page).evaluateAll(listPositions)).toEqual([closedPosition]);
  });

  test('returns to the top when the filter changes', async ({ page }) => {
    await scrollToEnd(page);

    await getFilterChip(page, 'Over 60 days').click();

    await expect(getFirstRow(page)).toBeInViewport();
  });
});
