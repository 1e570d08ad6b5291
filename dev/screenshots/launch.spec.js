import { test } from './fixtures';
import { getButton, getText } from '../../e2e/support/locators';

test('the error screen', async ({ page, dealer, signIn, captureScreen }) => {
  await signIn(dealer.email);
  await getText(page, 'Days in stock').waitFor();
  // Opening the store starts by listing its keys.
  await page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new Error('getAllKeys failed');
    };
  });
  await page.reload();
  await getButton(page, 'Try Again').waitFor();
  await captureScreen('launch-error');
});
