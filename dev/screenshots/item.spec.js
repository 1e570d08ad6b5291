import { NARROW_VIEWPORT, switchToChinese, test } from './fixtures';
import { answerDialog, getButton, getText, openTab } from '../../e2e/support/locators';
import { addBagWithFailedUpload, addBagWithStalledUpload } from '../../e2e/support/uploads';

/** Opens the first match of `searchText` among all items, from the Stock tab. */
async function openSearchResult(page, searchText) {
  await page.getByRole('checkbox', { name: /^(All|全部)$/ }).check();
  await page.getByRole('searchbox').fill(searchText);
  await page.getByTestId('stock-row').filter({ hasText: searchText }).first().click();
}

async function openNextItem(page, searchText) {
  await page.getByRole('button', { name: /^(Back|返回)$/ }).click();
  await openSearchResult(page, searchText);
}

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.parentElement.scrollIntoView());
}

test.beforeEach(({ dealer, signIn }) => signIn(dealer.email));

test('Item Detail', async ({ page, dealer, captureScreen }) => {
  await openTab(page, 'Stock');
  await openSearchResult(page, 'Kelly 28');
  await captureScreen('item-listed');
  await scrollToHeading(page, 'Details');
  await captureScreen('item-history');
  await getButton(page, 'Delete item').click();
  await captureScreen('item-delete-confirmation');
  await answerDialog(page, 'Cancel');

  await getButton(page, 'Open photo 2 of 3').click();
  await captureScreen('item-photo');
  await getButton(page, 'Zoom in').click();
  await captureScreen('item-photo-zoomed');
  await getButton(page, 'Close').click();

  await getButton(page, 'More actions').click();
  await captureScreen('item-menu');
  await getButton(page, 'Close').click();

  await openNextItem(page, 'Datejust 41');
  await captureScreen('item-sold');
  await openNextItem(page, 'Lady Dior');
  await captureScreen('item-returned');
  await openNextItem(page, 'Toyota Wish');
  await captureScreen('item-coe-warning');
  await getButton(page, 'Take Off Shelf').click();
  await getButton(page, 'Relist').click({ trial: true });
  await captureScreen('item-off-shelf');

  await openNextItem(page, 'BMW 320i');
  await captureScreen('item-car');
  await page.context().setOffline(true);
  await getButton(page, 'Take Off Shelf').click();
  await getButton(page, 'Relist').click({ trial: true });
  await captureScreen('item-offline');
  await page.context().setOffline(false);

  const { id: itemId } = (await dealer.listItems()).find((item) => item.model === '320i');
  await getText(page, 'Off shelf').waitFor();
  await dealer.applyOperations([{ type: 'deleteItem', itemId }]);
  await getButton(page, 'Go Back').waitFor();
  await captureScreen('item-deleted');
});

test('Change price during a sale', async ({ page, dealer, marketplace, captureScreen }) => {
  const item = (await dealer.listItems()).find(({ model }) => model === '320i');
  await openTab(page, 'Stock');
  await openSearchResult(page, 'BMW 320i');
  await getButton(page, 'Change price').click();
  await page.getByRole('radio', { name: '−5%' }).click();
  await captureScreen('item-change-price');

  await marketplace.recordSale(item);
  await getText(page, 'Already sold').waitFor();
  await captureScreen('item-change-price-sold');
});

test('Item Detail with unsent photos', async ({ page, captureScreen }) => {
  await addBagWithStalledUpload(page);
  await captureScreen('item-uploading');
  await getButton(page, 'Back').click();
  await addBagWithFailedUpload(page);
  await captureScreen('item-upload-failed');
});

test('Item Detail at 320 wide and in Chinese', async ({ page, dealer, captureScreen }) => {
  const model = 'Oyster Perpetual Cosmograph Daytona Rainbow Everose Gold Diamond Pavé Dial 40 mm';
  await dealer.createItems([{ model, ownPrice: 10_000_000_000 }]);
  const defaultViewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  await openTab(page, 'Stock');
  await openSearchResult(page, 'Rainbow');
  await captureScreen('item-photo-missing-320');
  await scrollToHeading(page, model);
  await captureScreen('item-long-name-320');

  await page.setViewportSize(defaultViewport);
  await getButton(page, 'Back').click();
  await switchToChinese(page);
  await openTab(page, '库存');
  await openSearchResult(page, 'BMW 320i');
  await captureScreen('item-zh');
  await scrollToHeading(page, '详情');
  await captureScreen('item-history-zh');
});
