import { expect, test } from './support/fixtures';
import { getButton, getText, openItem, openTab } from './support/locators';
import { addBagWithFailedUpload, restoreUploads } from './support/uploads';

test.beforeEach(({ dealer, signIn }) => signIn(dealer.email));

test('Retry sends a photo whose upload kept failing', async ({ page }) => {
  await addBagWithFailedUpload(page);
  await restoreUploads(page);

  await getButton(page, 'Retry').click();

  await expect(getText(page, 'Listed')).toBeVisible();
});

test('an unsent photo uploads after a restart', async ({ page }) => {
  await addBagWithFailedUpload(page);
  await restoreUploads(page);

  await page.reload();

  await openTab(page, 'Stock');
  await expect(page.getByTestId('stock-row')).toContainText('Listed');
});

test('a photo that is neither on the server nor on the phone asks for a new one', async ({
  page,
  dealer,
}) => {
  await dealer.createItems([{}]);
  await openItem(page, 'Rolex Submariner');

  await getButton(page, 'Replace').click();

  await expect(page.getByRole('heading', { name: 'Edit Item' })).toBeVisible();
});
