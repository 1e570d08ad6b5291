import { changePriceElsewhere, lowerPrice } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { openAddItem, saveAsBag, takePhoto } from './support/itemForm';
import { answerDialog, getButton, getText, openItem, openTab } from './support/locators';
import { startTestServer } from '../dev/harness/testServer';

const ITEM_NAME = 'Rolex Submariner';

const INTERMEDIARY_RESPONSES = [
  { name: 'a Wi-Fi sign-in page', status: 200, body: '<html><h1>Accept the terms</h1></html>' },
  { name: 'a 502 from a proxy', status: 502, body: '<html><h1>502 Bad Gateway</h1></html>' },
];

// setOffline would also block the reload, and page.route disables the cache that holds thumbnails.
const testWithOwnServer = test.extend({
  server: async ({}, provide) => {
    const server = await startTestServer();
    let stopPromise;
    const stop = () => (stopPromise ??= server.stop());
    await provide({ ...server, stop });
    await stop();
  },
});

testWithOwnServer(
  'a photo uploaded from this phone still has its thumbnail offline',
  async ({ page, server, dealer, signIn }) => {
    await signIn(dealer.email);
    await openAddItem(page);
    await takePhoto(page);
    const download = page.waitForEvent('requestfinished', {
      predicate: (request) => request.url().endsWith('/thumbnail'),
      timeout: 0,
    });
    await saveAsBag(page);
    await download;
    await server.stop();

    await page.reload();
    await openTab(page, 'Stock');

    await expect(page.locator('img[src$="/thumbnail"]')).toHaveJSProperty('naturalWidth', 320);
  },
);

testWithOwnServer(
  'an offline cold start shows the stock and its thumbnails',
  async ({ page, server, dealer, signIn }) => {
    await dealer.createListedItem();
    await signIn(dealer.email);
    await openTab(page, 'Stock');
    const thumbnail = page.locator('img[src$="/thumbnail"]').filter({ visible: true });
    await expect(thumbnail).toHaveJSProperty('naturalWidth', 320);
    await server.stop();

    await page.reload();
    await openTab(page, 'Stock');

    await expect(getButton(page, 'Offline – changes will sync')).toBeVisible();
    await expect(getText(page, ITEM_NAME)).toBeVisible();
    await expect(thumbnail).toHaveJSProperty('naturalWidth', 320);
  },
);

for (const { name, status, body } of INTERMEDIARY_RESPONSES) {
  test(`${name} counts as offline and drops no operation`, async ({
    page,
    server,
    dealer,
    signIn,
  }) => {
    const item = await dealer.createListedItem();
    await signIn(dealer.email);
    await openItem(page, ITEM_NAME);
    await page.route(`${server.apiUrl}/**`, (route) =>
      route.fulfill({ status, body, contentType: 'text/html' }),
    );
    await getButton(page, 'Take Off Shelf').click();
    await getText(page, 'Offline – changes will sync').click();

    await page.unrouteAll();
    await getButton(page, 'Sync Now').click();

    await expect(getText(page, 'Up to date')).toBeVisible();
    expect((await dealer.getItem(item.id)).status).toBe('offShelf');
  });
}

test.describe('a stale edit under "Needs attention"', () => {
  let item;

  test.beforeEach(async ({ page, context, dealer, signIn }) => {
    item = await dealer.createListedItem({ ownPrice: 100_000 });
    await signIn(dealer.email);
    await openItem(page, ITEM_NAME);
    await context.setOffline(true);
    await lowerPrice(page);
    await changePriceElsewhere(dealer, item, 120_000);
    await context.setOffline(false);
    await getButton(page, 'Open Sync').click();
  });

  test('is applied by Review and Save', async ({ page, dealer }) => {
    await getButton(page, `Review ${ITEM_NAME}`).click();
    await getButton(page, 'Save Changes').click();

    await expect.poll(async () => (await dealer.getItem(item.id)).ownPrice).toBe(90_000);
    await expect(getText(page, 'Up to date')).toBeVisible();
  });

  test('leaves the price of the colleague on Discard', async ({ page, dealer }) => {
    await getButton(page, `Discard ${ITEM_NAME}`).click();
    await answerDialog(page, 'Discard');

    await expect(getText(page, 'Up to date')).toBeVisible();
    expect((await dealer.getItem(item.id)).ownPrice).toBe(120_000);
  });
});
