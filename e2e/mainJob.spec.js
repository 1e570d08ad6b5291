import { expect, test } from './support/fixtures';
import { fillCarDetails, getPriceInput, startItem } from './support/itemForm';
import { getButton, getText } from './support/locators';

test('a dealer photographs a car, lists it, takes it off and relists it', async ({
  page,
  request,
  dealer,
  marketplace,
  signIn,
}) => {
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT', {
    timeout: 0,
  });

  await test.step('sign in with the mailed code', () => signIn(dealer.email));

  await test.step('photograph and price the car', async () => {
    await startItem(page, 'Car');
    await fillCarDetails(page);
    await getButton(page, 'Next').click();
    await getPriceInput(page).fill('100,000');
    await expect(getText(page, '$115,000')).toBeVisible();
    await getButton(page, 'Save and List').click();
    await expect(getText(page, 'Listed')).toBeVisible();
  });

  const [{ id: itemId }] = await dealer.listItems();

  await test.step('shoppers see it with that photo', async () => {
    const { blobKey } = await (await upload).json();
    const listing = await marketplace.findListing(itemId);
    expect(listing).toMatchObject({
      brand: 'Mazda',
      retailPrice: 11_500_000,
      photoUrls: [expect.stringContaining(blobKey)],
    });
    await expect(await request.get(listing.photoUrls[0])).toBeOK();
  });

  await test.step('Take Off Shelf removes it from the feed', async () => {
    await getButton(page, 'Take Off Shelf').click();
    await expect.poll(() => marketplace.findListing(itemId)).toBeNull();
  });

  await test.step('Relist brings it back', async () => {
    await getButton(page, 'Relist').click();
    await expect.poll(() => marketplace.findListing(itemId)).toMatchObject({ id: itemId });
  });
});
