import { expect, test } from '../support/fixtures';
import { getButton, getText, openItem } from '../support/locators';

test('Take Off Shelf records an event and hides the item from shoppers', async ({
  page,
  dealer,
  marketplace,
  signIn,
}) => {
  const { id: itemId } = await dealer.createListedItem();
  await signIn(dealer.email);
  await openItem(page, 'Rolex Submariner');

  await getButton(page, 'Take Off Shelf').click();

  await expect(getText(page, 'Off shelf')).toBeVisible();
  const { status, statusEvents } = await dealer.getItem(itemId);
  expect(status).toBe('offShelf');
  expect(statusEvents.at(-1)).toMatchObject({ from: 'listed', to: 'offShelf', actor: 'merchant' });
  expect(await marketplace.findListing(itemId)).toBeNull();
});

test('Relist makes an off-shelf item listed again', async ({
  page,
  dealer,
  marketplace,
  signIn,
}) => {
  const { id: itemId } = await dealer.createListedItem();
  await dealer.applyOperations([{ type: 'takeOffItem', itemId }]);
  await signIn(dealer.email);
  await openItem(page, 'Rolex Submariner');

  await getButton(page, 'Relist').click();

  await expect(getText(page, 'Listed')).toBeVisible();
  await expect.poll(() => marketplace.findListing(itemId)).toMatchObject({ id: itemId });
});
