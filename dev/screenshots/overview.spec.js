import { createExtremeItem } from './extremeStock';
import { NARROW_VIEWPORT, switchToChinese, test } from './fixtures';
import { startItem } from '../../e2e/support/itemForm';
import { getButton, getText, openTab } from '../../e2e/support/locators';
import { createDealer } from '../harness/dealerAccounts';

const SYNC_URL = /\/sync(\?|$)/;

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('Overview, filled', async ({ page, context, dealer, signIn, captureScreen }) => {
  await signIn(dealer.email);
  await getText(page, 'Days in stock').waitFor();
  await captureScreen('overview');

  await context.setOffline(true);
  await getText(page, /^Views as of/).waitFor();
  await captureScreen('overview-offline');
  await context.setOffline(false);
  await getText(page, /^Views as of/).waitFor({ state: 'hidden' });

  await scrollToHeading(page, 'Worth a look');
  await captureScreen('overview-alerts');
});

test('Overview, narrow and in Chinese', async ({ page, dealer, signIn, captureScreen }) => {
  await createExtremeItem(dealer);
  await page.setViewportSize(NARROW_VIEWPORT);
  await signIn(dealer.email);
  await getText(page, 'Days in stock').waitFor();
  await captureScreen('overview-narrow');

  await switchToChinese(page);
  await openTab(page, '概览');
  await captureScreen('overview-chinese');

  await scrollToHeading(page, '值得留意');
  await captureScreen('overview-alerts-chinese');
});

test('Overview and Stock, empty', async ({ page, server, signIn, captureScreen }) => {
  const dealer = await createDealer(server);
  await signIn(dealer.email);
  await getText(page, 'No stock yet').waitFor();
  await captureScreen('overview-empty');

  await openTab(page, 'Stock');
  await captureScreen('stock-empty');

  await startItem(page, 'Bag');
  await page.reload();
  await openTab(page, 'Stock');
  await captureScreen('stock-empty-draft');

  await server.marketplace.recordSale(await dealer.createListedItem());
  await getText(page, 'Everything has sold').last().waitFor();
  await captureScreen('stock-all-sold');

  await getButton(page, 'Show sold items').click();
  await captureScreen('stock-sold-within-a-day');
});

test('Overview and Stock, first download', async ({ page, dealer, signIn, captureScreen }) => {
  await page.route(SYNC_URL, () => {});
  await signIn(dealer.email);
  await openTab(page, 'Stock');
  await captureScreen('stock-downloading');

  await page.route(SYNC_URL, (route) => route.abort());
  await page.reload();
  await getButton(page, 'Try Again').waitFor();
  await captureScreen('overview-download-failed');

  // The first page announces a second one, whose request stays pending.
  await page.route(SYNC_URL, async (route) => {
    if (route.request().url().includes('since=')) return;
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hasMore: true } });
  });
  await page.reload();
  await getText(page, /items so far$/).waitFor();
  await captureScreen('overview-downloading');
});
