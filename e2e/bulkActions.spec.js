import { expect, test } from './support/fixtures';
import { getButton, getText, openTab } from './support/locators';
import { getFilterChip, getRow, selectAllItems } from './support/stockList';

const OFFLINE_ITEM_COUNT = 300;

/** Maps the model of each of the dealer's items on the server to its `field`. */
async function getValuesByModel(dealer, field) {
  return Object.fromEntries((await dealer.listItems()).map((item) => [item.model, item[field]]));
}

test.describe('with two listed bags, an off-shelf bag and a listed watch', () => {
  const INITIAL_STATUSES = {
    Lindy: 'offShelf',
    Kelly: 'listed',
    Birkin: 'listed',
    Daytona: 'listed',
  };

  test.beforeEach(async ({ page, dealer, signIn }) => {
    const bag = { category: 'bag', brand: 'Hermès' };
    const [offShelfItem] = await dealer.createItems([
      { ...bag, model: 'Lindy', ownPrice: 897_500 },
      { ...bag, model: 'Kelly', ownPrice: 2_450_000 },
      { ...bag, model: 'Birkin', ownPrice: 3_000_000 },
      { model: 'Daytona', ownPrice: 4_000_000 },
    ]);
    await dealer.applyOperations([{ type: 'takeOffItem', itemId: offShelfItem.id }]);
    await signIn(dealer.email);
    await openTab(page, 'Stock');
    await getButton(page, 'Filter').click();
    await getFilterChip(page, 'Bags').click();
    await getButton(page, 'Show 3 items').click();
  });

  test('a bulk take-off changes only the items that match the filter', async ({ page, dealer }) => {
    await selectAllItems(page);

    await getButton(page, 'Take Off Shelf').click();

    await expect
      .poll(() => getValuesByModel(dealer, 'status'))
      .toEqual({ ...INITIAL_STATUSES, Kelly: 'offShelf', Birkin: 'offShelf' });
  });

  test('a bulk take-off names the item that it could not change', async ({ page }) => {
    await selectAllItems(page);

    await getButton(page, 'Take Off Shelf').click();

    await expect(page.getByRole('alert')).toHaveText(/1 item wasn’t changed.*Hermès Lindy/);
  });

  test('one Undo reverses a bulk take-off', async ({ page, dealer }) => {
    await selectAllItems(page);
    await getButton(page, 'Take Off Shelf').click();

    await getButton(page, 'Undo').click();

    const takeOffEvents = [{ to: 'listed' }, { to: 'offShelf' }];
    const undoEvents = [...takeOffEvents, { to: 'listed' }];
    await expect
      .poll(() => getValuesByModel(dealer, 'statusEvents'))
      .toMatchObject({ Lindy: takeOffEvents, Kelly: undoEvents, Birkin: undoEvents });
  });

  test('a bulk relist lists the selected items', async ({ page, dealer }) => {
    await getButton(page, 'Select').click();
    await getRow(page, 'Lindy').click();

    await getButton(page, 'Relist').click();

    await expect
      .poll(() => getValuesByModel(dealer, 'status'))
      .toEqual({ ...INITIAL_STATUSES, Lindy: 'listed' });
  });

  test('a 3% reduction saves whole prices that add up to the confirmed total', async ({
    page,
    dealer,
  }) => {
    await selectAllItems(page);
    await getButton(page, 'Change price').click();
    await page.getByLabel('Lower by (%)').fill('3');
    await getText(page, '$61,571').waitFor();

    await getButton(page, 'Change 3 prices').click();

    await expect
      .poll(() => getValuesByModel(dealer, 'ownPrice'))
      .toEqual({ Lindy: 870_600, Kelly: 2_376_500, Birkin: 2_910_000, Daytona: 4_000_000 });
  });
});

test('300 items taken off while offline all reach the server, each once', async ({
  page,
  context,
  dealer,
  signIn,
}) => {
  await dealer.createItems(Array(OFFLINE_ITEM_COUNT).fill({}));
  await signIn(dealer.email);
  await openTab(page, 'Stock');
  await getText(page, '300 items').waitFor();
  await context.setOffline(true);
  await selectAllItems(page);
  await getButton(page, 'Take Off Shelf').click();
  await page.getByRole('button', { name: '300 waiting' }).waitFor();

  await context.setOffline(false);

  const listHistories = async () =>
    (await dealer.listItems()).map((item) => item.statusEvents.map((event) => event.to));
  await expect
    .poll(listHistories, { timeout: 60_000 })
    .toEqual(Array(OFFLINE_ITEM_COUNT).fill(['listed', 'offShelf']));
});
