import { createExtremeItem } from './extremeStock';
import { NARROW_VIEWPORT, switchToChinese, test } from './fixtures';
import { openAddItem, saveAsBag, takePhoto } from '../../e2e/support/itemForm';
import { getButton, getText, openTab } from '../../e2e/support/locators';
import {
  getFilterChip,
  getRow,
  getRows,
  selectAllItems,
  swipeRowLeft,
} from '../../e2e/support/stockList';
import { sortItems } from '../../src/domain/stockSort';
import { getPastTimestamp } from '../fakes/timestamps';

const UPLOAD_RETRIES_TIMEOUT_MS = 60_000;

test('Stock, row states', async ({ page, dealer, marketplace, signIn, captureScreen }) => {
  const listedItems = (await dealer.listItems()).filter((item) => item.status === 'listed');
  const [offShelfItem, returnedItem] = sortItems(listedItems, 'oldest');
  await dealer.applyOperations([{ type: 'takeOffItem', itemId: offShelfItem.id }]);
  await marketplace.recordReturn(returnedItem.id, await marketplace.recordSale(returnedItem));
  await dealer.createItems([{ model: 'Explorer', createdAt: getPastTimestamp(100) }]);
  await signIn(dealer.email);
  await openTab(page, 'Stock');
  await getFilterChip(page, 'All').click();
  await captureScreen('stock-row-states');

  await page.route('**/photos/*', (route) =>
    route.fulfill({ status: 400, json: { code: 'invalid_photo' } }),
  );
  await openAddItem(page);
  await takePhoto(page);
  await saveAsBag(page);
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('kelly');
  await getRow(page, 'Upload failed').waitFor({ timeout: UPLOAD_RETRIES_TIMEOUT_MS });
  await captureScreen('stock-upload-failed');
});

test('Stock, browsing', async ({ page, context, dealer, signIn, captureScreen }) => {
  await signIn(dealer.email);
  await openTab(page, 'Stock');
  await getRows(page).first().waitFor();
  await captureScreen('stock');

  await getButton(page, 'Sort by: Oldest first').click();
  await captureScreen('stock-sort');
  await getButton(page, 'Close').click();

  await getButton(page, 'Filter').click();
  await getFilterChip(page, 'Bags').click();
  await getFilterChip(page, 'All').click();
  await captureScreen('stock-filter');
  await getButton(page, 'Close').click();
  await captureScreen('stock-filtered');

  await page.getByRole('searchbox').fill('rolex');
  await captureScreen('stock-no-match');
  await getButton(page, 'Clear filters').click();

  await swipeRowLeft(page, getRow(page, 'Listed').nth(1));
  await captureScreen('stock-swipe');

  await context.setOffline(true);
  await getText(page, /views as of/).waitFor();
  await getButton(page, 'Take Off Shelf').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen('stock-offline');
});

test('Stock, selection mode', async ({ page, dealer, signIn, captureScreen }) => {
  await signIn(dealer.email);
  await openTab(page, 'Stock');
  await selectAllItems(page);
  await getRows(page).nth(1).click();
  await captureScreen('stock-selection');

  await getButton(page, 'Change price').click();
  await captureScreen('stock-reprice');
  await page.getByLabel('Lower by (%)').fill('100');
  await captureScreen('stock-reprice-error');
  await getButton(page.getByRole('dialog'), 'Close').click();

  await getButton(page, 'Take Off Shelf').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen('stock-skipped-items');
  await getButton(page, 'See why').click();
  await captureScreen('stock-skipped-reasons');
});

test('Stock, narrow and in Chinese', async ({ page, dealer, signIn, captureScreen }) => {
  await createExtremeItem(dealer);
  await page.setViewportSize(NARROW_VIEWPORT);
  await signIn(dealer.email);
  await openTab(page, 'Stock');
  await getRows(page).first().waitFor();
  await captureScreen('stock-narrow');

  await getButton(page, 'Filter').click();
  await getFilterChip(page.getByRole('dialog'), 'All').click();
  await captureScreen('stock-filter-narrow');
  await getButton(page, 'Close').click();

  await selectAllItems(page);
  await captureScreen('stock-selection-narrow');
  await getButton(page, 'Change price').click();
  await captureScreen('stock-reprice-narrow');

  await page.reload();
  await switchToChinese(page);
  await openTab(page, '库存');
  await captureScreen('stock-chinese');
});
