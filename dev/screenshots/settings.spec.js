import { NARROW_VIEWPORT, switchToChinese, test } from './fixtures';
import { changePriceElsewhere, lowerPrice, openSetting } from '../../e2e/support/accountSteps';
import { takePhoto } from '../../e2e/support/itemForm';
import { answerDialog, getButton, getText, openTab } from '../../e2e/support/locators';

async function searchAndOpenItem(page, itemName) {
  await openTab(page, 'Stock');
  await page.getByPlaceholder('Search stock').fill(itemName);
  await getText(page, itemName).last().click();
}

async function findItem(dealer, model) {
  return (await dealer.listItems()).find((item) => item.model === model);
}

async function queueTwoChangesOffline(page) {
  await searchAndOpenItem(page, 'Rolex Submariner');
  await page.context().setOffline(true);
  await getButton(page, 'Take Off Shelf').click();
  await getButton(page, 'Back').click();
  await searchAndOpenItem(page, 'Hermès Kelly 28');
  await lowerPrice(page);
  await getButton(page, 'Back').click();
  await page.getByText(/^Saved\./).waitFor({ state: 'hidden' });
}

test('settings and team', async ({ page, context, dealer, signIn, captureScreen }) => {
  const viewport = page.viewportSize();
  await signIn(dealer.email);
  await openTab(page, 'Settings');
  await getText(page, 'Up to date').waitFor();
  await captureScreen('settings');
  await openSetting(page, 'Language');
  await captureScreen('language');
  await getButton(page, 'Back').click();
  await openSetting(page, 'Sync');
  await captureScreen('sync-up-to-date');
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await openSetting(page, 'Team');
  await getButton(page, 'Try Again').waitFor();
  await captureScreen('team-offline');
  await context.setOffline(false);
  await getButton(page, 'Try Again').click();
  await page.getByLabel('Colleague’s e-mail').fill('buyer@harbour.example');
  await getButton(page, 'Send Invitation').click();
  await getText(page, 'buyer@harbour.example').waitFor();
  await page.getByText('Invitation sent').waitFor({ state: 'hidden' });
  await captureScreen('team');

  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen('team-narrow');
  await getButton(page, 'Back').click();
  await captureScreen('settings-narrow');

  await page.setViewportSize(viewport);
  await switchToChinese(page);
  await captureScreen('settings-chinese');
  await page.getByRole('button', { name: '团队' }).click();
  await getText(page, 'buyer@harbour.example').waitFor();
  await captureScreen('team-chinese');
});

test('waiting and refused changes', async ({
  page,
  context,
  dealer,
  marketplace,
  signIn,
  captureScreen,
}) => {
  await signIn(dealer.email);
  await queueTwoChangesOffline(page);
  await openSetting(page, 'Sign out');
  await captureScreen('sign-out-confirmation');
  await answerDialog(page, 'Cancel');
  await openSetting(page, 'Sync');
  await captureScreen('sync-waiting');
  await getButton(page, 'Back').click();
  await openTab(page, 'Overview');

  await marketplace.recordSale(await findItem(dealer, 'Submariner'));
  await changePriceElsewhere(dealer, await findItem(dealer, 'Kelly 28'), 2_380_000);
  await context.setOffline(false);
  await getText(page, 'Already sold').waitFor();
  await captureScreen('notice-already-sold');
  await getButton(page, 'Dismiss').click();
  await getButton(page, 'Open Sync').waitFor();
  await captureScreen('notice-refused-change');
  await getButton(page, 'Open Sync').click();
  await captureScreen('sync-needs-attention');
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen('sync-narrow');

  await getButton(page, 'Back').click();
  await switchToChinese(page);
  await page.getByRole('button', { name: /^同步/ }).click();
  await captureScreen('sync-chinese');
});

test('a sale, uploads and a suspension, for staff', async ({
  page,
  dealer,
  marketplace,
  signIn,
  captureScreen,
}) => {
  await signIn('sales@harbour.example');
  await openSetting(page, 'Team');
  await getButton(page, 'Leave team').waitFor();
  await captureScreen('team-staff');
  await getButton(page, 'Back').click();
  await openTab(page, 'Overview');
  await marketplace.recordSale(await findItem(dealer, 'Submariner'));
  await getText(page, 'Sold: Rolex Submariner').waitFor();
  await captureScreen('notice-sale');

  const uploadRoutes = [];
  await page.route('**/photos/*', (route) => uploadRoutes.push(route));
  await searchAndOpenItem(page, 'BMW 320i');
  await getButton(page, 'Edit').click();
  await getButton(page, 'Add photo').click();
  await takePhoto(page);
  await getText(page, '4 of 8 photos').waitFor();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save Changes').click();
  await getButton(page, 'Edit').waitFor();
  await getButton(page, 'Back').click();
  await openSetting(page, 'Sync');
  await getText(page, 'Waiting photos').waitFor();
  await captureScreen('sync-uploading');
  await page.route('**/photos/*', (route) => route.abort());
  await uploadRoutes[0].abort();
  await getButton(page, 'Retry BMW 320i').waitFor({ timeout: 60_000 });
  await captureScreen('sync-upload-failed');

  await marketplace.updateBusiness(dealer.business.id, { status: 'suspended' });
  await getText(page, 'Account suspended').waitFor();
  await captureScreen('suspended');
});

test('an unreadable change', async ({ page, dealer, signIn, captureScreen }) => {
  await signIn(dealer.email);
  await getText(page, 'Days in stock').waitFor();
  await page.evaluate(
    (key) =>
      new Promise((resolve) => {
        indexedDB.open('lotbook-storage').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('values', 'readwrite');
          transaction.objectStore('values').put('{"truncated', key);
          transaction.oncomplete = () => resolve();
        };
      }),
    `stock/${dealer.member.id}/operations/1`,
  );
  await page.reload();
  await openSetting(page, 'Sync');
  await captureScreen('sync-unreadable-change');
});
