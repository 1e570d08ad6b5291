import path from 'node:path';

import { expect, test as base } from './fixtures';
import { confirmAction, followLinks, provideBackOffice } from '../../e2e/support/backOfficeSteps';
import { BUILD_DIRECTORY } from '../harness/paths';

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
};

const test = base.extend({ backOffice: provideBackOffice });

test('back office', async ({ backOffice }) => {
  await followLinks(backOffice, 'Items', 'BMW 320i');
  await confirmAction(backOffice, 'Record sale', { 'Order number': 'MP-204817' });

  for (const [pageName, linkNames] of Object.entries(LINKS_BY_PAGE_NAME)) {
    await followLinks(backOffice, ...linkNames);
    await expect(backOffice.getByRole('heading', { name: linkNames.at(-1) })).toBeVisible();
    await backOffice.waitForLoadState('networkidle');
    await backOffice.screenshot({
      path: path.join(BUILD_DIRECTORY, 'screenshots', `back-office-${pageName}.png`),
    });
  }
});
