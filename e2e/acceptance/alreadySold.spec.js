import { expect, test } from '../support/fixtures';
import { getButton, getText, openItem } from '../support/locators';

test('taking off an item that sold while offline shows "Already sold"', async ({
  page,
  context,
  dealer,
  marketplace,
  signIn,
}) => {
  const item = await dealer.createListedItem();
  await signIn(dealer.email);
  await openItem(page, 'Rolex Submariner');
  await context.setOffline(true);
  await marketplace.recordSale(item);
  await getButton(page, 'Take Off Shelf').click();
  await getText(page, 'Taking off…').waitFor();

  await context.setOffline(false);

  await expect(page.getByRole('alertdialog', { name: 'Already sold' })).toContainText(
    'Rolex Submariner',
  );
  await expect(getText(page, 'Sold')).toBeVisible();
  expect((await dealer.getItem(item.id)).status).toBe('sold');
});
