import { expect, test } from './support/fixtures';
import { getPriceInput } from './support/itemForm';
import { getButton, openItem } from './support/locators';

const CORRECTIONS = [
  { keys: ['ArrowLeft', 'ArrowLeft', 'Backspace', '8'], expectedText: '12,800' },
  { keys: ['ArrowLeft', 'Backspace', '8'], expectedText: '12,580' },
  { keys: ['Home', '3', '4'], expectedText: '3,412,500' },
];

for (const { keys, expectedText } of CORRECTIONS) {
  test(`${keys.join(', ')} turns the price 12,500 into ${expectedText}`, async ({
    page,
    dealer,
    signIn,
  }) => {
    await dealer.createListedItem({ ownPrice: 1_250_000 });
    await signIn(dealer.email);
    await openItem(page, 'Rolex Submariner');
    await getButton(page, 'Edit').click();
    await getPriceInput(page).press('End');

    for (const key of keys) await page.keyboard.press(key);

    await expect(getPriceInput(page)).toHaveValue(expectedText);
  });
}
