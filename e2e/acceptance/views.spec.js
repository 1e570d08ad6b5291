import { expect, test } from '../support/fixtures';
import { getText, openItem } from '../support/locators';
import { recordCurrentViews } from '../support/views';

test("an item shows this week's view count", async ({ page, dealer, marketplace, signIn }) => {
  const { id: itemId } = await dealer.createListedItem();
  await recordCurrentViews(marketplace, itemId, 12);
  await signIn(dealer.email);

  await openItem(page, 'Rolex Submariner');

  await expect(getText(page, '12 views this week')).toBeVisible();
});
