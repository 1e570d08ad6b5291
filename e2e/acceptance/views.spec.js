import { getWeekStart } from '../../src/domain/calendar';
import { expect, test } from '../support/fixtures';
import { getText, openItem } from '../support/locators';

test("an item shows this week's view count", async ({ page, dealer, marketplace, signIn }) => {
  const { id: itemId } = await dealer.createListedItem();
  await marketplace.recordViews([{ itemId, weekStart: getWeekStart(Date.now()), count: 12 }]);
  await signIn(dealer.email);

  await openItem(page, 'Rolex Submariner');

  await expect(getText(page, '12 views this week')).toBeVisible();
});
