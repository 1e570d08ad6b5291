import { test } from './fixtures';
import { fillCarDetails, getPriceInput, openAddItem, takePhoto } from '../../e2e/support/itemForm';
import { getButton, getText, openItem, openTab } from '../../e2e/support/locators';

// A browser has no system text size. This enlarges text and leaves the layout around it alone.
const LARGE_TEXT_CSS = 'div[dir=auto], h1[dir=auto], input, textarea { zoom: 1.3 }';

test('the main screens with 1.3x text', async ({ page, dealer, signIn, captureScreen }) => {
  await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await captureScreen('large-text-sign-in');
  await signIn(dealer.email);
  await getText(page, 'Days in stock').waitFor();
  await captureScreen('large-text-overview');
  await openTab(page, 'Settings');
  await captureScreen('large-text-settings');
  await openTab(page, 'Stock');
  await captureScreen('large-text-stock');

  await openItem(page, 'BMW 320i');
  await captureScreen('large-text-item');
  await getButton(page, 'Edit').click();
  await captureScreen('large-text-edit-item');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await openAddItem(page);
  await takePhoto(page);
  await getButton(page, 'Next').click({ trial: true });
  await captureScreen('large-text-camera');
  await getButton(page, 'Next').click();
  await getButton(page, 'Car').click();
  await fillCarDetails(page);
  await captureScreen('large-text-car-details');
  await getButton(page, 'Next').click();
  await getPriceInput(page).fill('100,000');
  await captureScreen('large-text-price');
});
