import { expect, test as base } from './fixtures';
import { confirmAction, followLinks, provideBackOffice } from '../../e2e/support/backOfficeSteps';

const LINKS_BY_PAGE_NAME = {
  overview: ['Overview'],
  approve: ['Ubi Auto Traders', 'Approve'],
  businesses: ['Businesses'],
  business: ['Harbour Motors & Luxury'],
  suspend: ['Suspend'],
  member: ['Members', 'sales@harbour.example'],
  items: ['Items'],
  item: ['BMW 320i'],
  'pick-list': ['Pick lists', 'Bag brands'],
  'activity-log': ['Activity log'],
  'add-operator': ['Operators', 'Add user'],
};

const test = base.extend({ page: provideBackOffice });

test('back office', async ({ page, captureScreen }) => {
  await followLinks(page, 'Items', 'BMW 320i');
  await confirmAction(page, 'Record sale', { 'Order number': 'MP-204817' });

  for (const [pageName, linkNames] of Object.entries(LINKS_BY_PAGE_NAME)) {
    await followLinks(page, ...linkNames);
    await expect(page.getByRole('heading', { name: linkNames.at(-1) })).toBeVisible();
    await page.waitForLoadState('networkidle');
    await captureScreen(`back-office-${pageName}`);
  }
});

test('operator and group permissions', async ({ page, captureScreen }) => {
  await followLinks(page, 'Operators');
  await captureScreen('back-office-operators');

  await followLinks(page, /^operator-/);
  await page.getByRole('checkbox', { name: 'Operations' }).check();
  await captureScreen('back-office-operator');

  await followLinks(page, 'Groups', 'Operations');
  await captureScreen('back-office-group');
});
