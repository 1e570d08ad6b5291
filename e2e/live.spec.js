import { changePriceElsewhere } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { getText, openItem } from './support/locators';
import { recordCurrentViews } from './support/views';

const ITEM_NAME = 'Rolex Submariner';

// The assertion timeout is shorter than the polling interval, so only /live can satisfy these.
test.describe('an open app', () => {
  let item;

  test.beforeEach(async ({ page, dealer, signIn }) => {
    item = await dealer.createListedItem();
    await signIn(dealer.email);
    await openItem(page, ITEM_NAME);
  });

  test('announces a sale by name', async ({ page, marketplace }) => {
    await marketplace.recordSale(item);

    await expect(getText(page, `Sold: ${ITEM_NAME}`)).toBeVisible();
    await expect(getText(page, 'Sold')).toBeVisible();
  });

  test('announces a return by name', async ({ page, marketplace }) => {
    const orderId = await marketplace.recordSale(item);
    await getText(page, 'Sold').waitFor();

    await marketplace.recordReturn(item.id, orderId);

    await expect(getText(page, `Returned: ${ITEM_NAME}`)).toBeVisible();
    await expect(getText(page, 'Returned')).toBeVisible();
  });

  test('shows new views', async ({ page, marketplace }) => {
    await recordCurrentViews(marketplace, item.id, 7);

    await expect(getText(page, '7 views this week')).toBeVisible();
  });

  test('shows a price that a colleague changed', async ({ page, dealer }) => {
    await changePriceElsewhere(dealer, item, 1_750_000);

    await expect(getText(page, '$17,500')).toBeVisible();
  });
});

test('with the socket down, the app catches up within a minute', async ({
  page,
  dealer,
  marketplace,
  signIn,
}) => {
  const item = await dealer.createListedItem();
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await page.clock.install();
  await page.reload();
  await signIn(dealer.email);
  await openItem(page, ITEM_NAME);
  await marketplace.recordSale(item);

  await page.clock.fastForward('01:00');

  await expect(getText(page, 'Sold')).toBeVisible();
});
