import { lowerPrice, openSetting, signOut, takeOffOffline } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { getButton, getText, openItem, openTab } from './support/locators';
import { createDealer } from '../dev/harness/dealerAccounts';
import { createDealerClient } from '../dev/harness/dealerClient';

const ITEM_NAME = 'Rolex Submariner';

/** Signs in, queues a take-off offline, then reconnects with the token revoked. */
async function revokeTokenWithUnsentTakeOff({ page, server, dealer, signIn }) {
  const verifyResponse = page.waitForResponse('**/auth/verify');
  await signIn(dealer.email);
  const phoneClient = createDealerClient(server.apiUrl, await (await verifyResponse).json());
  await takeOffOffline(page, ITEM_NAME);
  await phoneClient.sendRequest('POST', '/auth/sign-out');
  await page.context().setOffline(false);
  await page.getByText('You’ve been signed out').waitFor();
}

test('a change queued before a suspension is sent after reactivation', async ({
  page,
  context,
  dealer,
  marketplace,
  signIn,
}) => {
  const item = await dealer.createListedItem({ ownPrice: 100_000 });
  await signIn(dealer.email);
  await openItem(page, ITEM_NAME);
  await context.setOffline(true);
  await lowerPrice(page);
  await marketplace.updateBusiness(dealer.business.id, { status: 'suspended' });
  await context.setOffline(false);
  await expect(getText(page, 'Account suspended')).toBeVisible();
  await expect(page.getByText('1 unsent change is kept')).toBeVisible();

  await marketplace.updateBusiness(dealer.business.id, { status: 'active' });
  await page.reload();

  await expect.poll(async () => (await dealer.getItem(item.id)).ownPrice).toBe(90_000);
});

test('a suspension reaches an open app', async ({ page, dealer, marketplace, signIn }) => {
  await signIn(dealer.email);
  await getText(page, 'No stock yet').waitFor();

  await marketplace.updateBusiness(dealer.business.id, { status: 'suspended' });

  await expect(getText(page, 'Account suspended')).toBeVisible();
});

test('after a revoked token, unsent work goes out when the same member signs in', async ({
  page,
  server,
  dealer,
  signIn,
}) => {
  const item = await dealer.createListedItem();
  await revokeTokenWithUnsentTakeOff({ page, server, dealer, signIn });

  await signIn(dealer.email);

  await expect.poll(async () => (await dealer.getItem(item.id)).status).toBe('offShelf');
});

test('a second member on the same phone neither sees nor sends the work of the first', async ({
  page,
  server,
  dealer,
  signIn,
}) => {
  const item = await dealer.createListedItem();
  const secondDealer = await createDealer(server);
  await revokeTokenWithUnsentTakeOff({ page, server, dealer, signIn });

  await signIn(secondDealer.email);

  await expect(getText(page, 'No stock yet')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getText(page, 'Up to date')).toBeVisible();
  expect((await dealer.getItem(item.id)).status).toBe('listed');
});

test('sign-out says how much work is unsent', async ({ page, dealer, signIn }) => {
  await dealer.createListedItem();
  await signIn(dealer.email);
  await takeOffOffline(page, ITEM_NAME);
  await getButton(page, 'Back').click();

  await openSetting(page, 'Sign out');

  await expect(page.getByRole('alertdialog')).toContainText('1 unsent change');
});

test('sign-out works offline and erases the unsent work', async ({
  page,
  context,
  dealer,
  signIn,
}) => {
  const item = await dealer.createListedItem();
  await signIn(dealer.email);
  await takeOffOffline(page, ITEM_NAME);
  await getButton(page, 'Back').click();

  await signOut(page);

  await context.setOffline(false);
  await signIn(dealer.email);
  await openTab(page, 'Settings');
  await expect(getText(page, 'Up to date')).toBeVisible();
  expect((await dealer.getItem(item.id)).status).toBe('listed');
});
