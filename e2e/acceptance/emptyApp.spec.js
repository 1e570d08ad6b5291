import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/locators';

test('an account with no items shows "No stock yet", every tile at 0 and Add Item', async ({
  page,
  dealer,
  signIn,
}) => {
  await signIn(dealer.email);

  await expect(getText(page, 'No stock yet')).toBeVisible();
  await expect(getButton(page, 'Stock held, at your prices, $0, 0 items')).toBeVisible();
  await expect(getButton(page, 'Sold in 30 days, 0')).toBeVisible();
  await expect(getButton(page, 'Returned, 0')).toBeVisible();
  await expect(getButton(page, 'Over 60 days, 0')).toBeVisible();
  await expect(getButton(page, 'Add Item')).toBeVisible();
});
