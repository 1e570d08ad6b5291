import { expect, test } from './support/fixtures';
import {
  fillAttributes,
  getOption,
  getPriceInput,
  openAddItem,
  pickDate,
  priceAndSave,
  startItem,
  takePhoto,
} from './support/itemForm';
import { getButton, getText, openItem } from './support/locators';
import { DAY_MS, toDateString } from '../src/domain/calendar';

const expandMore = (page) => page.getByRole('button', { name: /^More/ }).click();

test.beforeEach(({ dealer, signIn }) => signIn(dealer.email));

test('a bag is listed in 10 taps plus its price', async ({ page }) => {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await startItem(page, 'Bag');
  await fillAttributes(page, 'Hermès', 'Kelly 28');
  await getButton(page, 'Next').click();
  await expect(getPriceInput(page)).toBeFocused();
  await page.keyboard.type('24500');
  await getButton(page, 'Save and List').click();

  await expect(getText(page, 'Listed')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(10);
});

test('an unfinished item is listed with its photo after a restart', async ({ page, dealer }) => {
  await startItem(page, 'Bag');
  await fillAttributes(page, 'Hermès', 'Kelly 28');
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toMatch(/condition\W+good/);

  await page.reload();
  await openAddItem(page);
  await getButton(page, 'Continue').click();
  await priceAndSave(page);

  await expect
    .poll(dealer.listItems)
    .toMatchObject([{ model: 'Kelly 28', photos: [{ blobKey: expect.any(String) }] }]);
});

test('opening More below a long form scrolls its fields into view', async ({ page }) => {
  await startItem(page, 'Car');

  await expandMore(page);

  await expect(page.getByLabel('Notes')).toBeInViewport();
});

test('existing stock added with an earlier date shows its real age', async ({ page }) => {
  const startTime = Date.now();
  await startItem(page, 'Bag');
  await fillAttributes(page, 'Hermès', 'Kelly 28');
  await expandMore(page);
  await pickDate(page, 'Date added', toDateString(startTime - 72 * DAY_MS));

  await priceAndSave(page);

  await expect(getText(page, 'Listed')).toBeVisible();
  // The age is 73 days if the test runs past midnight.
  const ageText = await getText(page, /^\d+ days in stock$/).textContent();
  const hasDayChanged = toDateString(Date.now()) !== toDateString(startTime);
  expect(ageText).toMatch(hasDayChanged ? /^7[23] days/ : /^72 days/);
});

test('a stock reference and notes are saved and hidden from shoppers', async ({
  page,
  dealer,
  marketplace,
}) => {
  await startItem(page, 'Bag');
  await fillAttributes(page, 'Hermès', 'Kelly 28');
  await expandMore(page);
  await page.getByLabel('Stock reference').fill(' B-204 ');
  await page.getByLabel('Notes').fill('Consigned until March');

  await priceAndSave(page);

  await expect(getText(page, 'Listed')).toBeVisible();
  const [item] = await dealer.listItems();
  expect(item).toMatchObject({ stockReference: 'B-204', notes: 'Consigned until March' });
  expect(JSON.stringify(await marketplace.findListing(item.id))).not.toMatch(/B-204|Consigned/);
});

test('a reference already in held stock gets a warning and still saves', async ({
  page,
  dealer,
}) => {
  await dealer.createItems([{ stockReference: 'SJK 1234 A' }]);
  await page.getByRole('button', { name: /^1 item, 0–30 days/ }).waitFor();
  await startItem(page, 'Bag');
  await fillAttributes(page, 'Hermès', 'Kelly 28');
  await expandMore(page);

  await page.getByLabel('Stock reference').fill('sjk1234a');

  await expect(page.getByText('Rolex Submariner in your stock already has')).toBeVisible();
  await priceAndSave(page);
  await expect.poll(dealer.listItems).toHaveLength(2);
});

test('Add similar lists a second item with the same attributes and price', async ({
  page,
  dealer,
}) => {
  const { category, brand, model, materials, ownPrice } = await dealer.createListedItem();
  await openItem(page, 'Rolex Submariner');
  await getButton(page, 'More actions').click();

  await page.getByRole('button', { name: 'Add similar' }).click();
  await takePhoto(page);
  await getButton(page, 'Next').click();
  await getOption(page, 'Fair').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Save and List').click();

  await expect
    .poll(dealer.listItems)
    .toMatchObject([
      { condition: 'excellent' },
      { category, brand, model, materials, ownPrice, condition: 'fair' },
    ]);
});
