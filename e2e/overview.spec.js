import { expect, test } from './support/fixtures';
import { getButton, getText } from './support/locators';
import { expectRowNames, getFilterChip } from './support/stockList';
import { recordCurrentViews } from './support/views';
import { getPastTimestamp } from '../dev/fakes/timestamps';
import { DAY_MS, getWeekStart, toDateString } from '../src/domain/calendar';

test('an age bar opens Stock on the items of its band', async ({ page, dealer, signIn }) => {
  await dealer.createItems(
    [30, 31, 60, 61].map((dayCount) => ({
      model: `Day ${dayCount}`,
      createdAt: getPastTimestamp(dayCount),
    })),
  );
  await signIn(dealer.email);

  await getButton(page, '2 items, 31–60 days, $36,400').click();

  await expectRowNames(page, ['Rolex Day 60', 'Rolex Day 31']);
});

test('the sold tile counts a live sale and opens it', async ({
  page,
  dealer,
  marketplace,
  signIn,
}) => {
  const item = await dealer.createListedItem({ model: 'Daytona' });
  await dealer.createItems([{ model: 'Explorer' }]);
  await signIn(dealer.email);
  await getButton(page, 'Sold in 30 days, 0').waitFor();
  await marketplace.recordSale(item);

  await getButton(page, 'Sold in 30 days, 1').click();

  await expectRowNames(page, ['Rolex Daytona']);
});

test('a tile shows the chip of its filter without scrolling', async ({
  page,
  dealer,
  marketplace,
  signIn,
}) => {
  const item = await dealer.createListedItem();
  await marketplace.recordReturn(item.id, await marketplace.recordSale(item));
  await signIn(dealer.email);

  await getButton(page, 'Returned, 1').click();

  await expect(getFilterChip(page, 'Returned')).toBeChecked();
  await expect(getFilterChip(page, 'Returned')).toBeInViewport({ ratio: 1 });
});

test('"Worth a look" opens the aged items with no views this week', async ({
  page,
  dealer,
  marketplace,
  signIn,
}) => {
  const [viewedItem, previouslyViewedItem] = await dealer.createItems([
    { model: 'Daytona', createdAt: getPastTimestamp(90) },
    { model: 'Explorer', createdAt: getPastTimestamp(70) },
    { model: 'Datejust', createdAt: getPastTimestamp(5) },
  ]);
  await recordCurrentViews(marketplace, viewedItem.id, 4);
  await marketplace.recordViews([
    { itemId: previouslyViewedItem.id, weekStart: getWeekStart(Date.now(), -1), count: 9 },
  ]);
  await signIn(dealer.email);

  await getButton(page, 'Over 60 days, no views this week, 1').click();

  await expectRowNames(page, ['Rolex Explorer']);
});

test('"Worth a look" opens a car whose COE is running out', async ({ page, dealer, signIn }) => {
  const coeExpiry = toDateString(Date.now() + 90 * DAY_MS);
  const carDetails = { regMonth: '2017-03', coeExpiry, mileageKm: 120_000 };
  await dealer.createItems([{ category: 'car', brand: 'Honda', model: 'Vezel', carDetails }]);
  await signIn(dealer.email);

  await getText(page, /^COE expires/).click();

  await expect(page.getByRole('heading', { name: 'Honda Vezel' })).toBeVisible();
});
