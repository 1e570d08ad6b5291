import { randomUUID } from 'node:crypto';

import { createEmail, fillApplication } from './support/accountSteps';
import { confirmAction, followLinks, provideBackOffice } from './support/backOfficeSteps';
import { expect, test as base } from './support/fixtures';
import { openAddItem, saveAsBag, takePhoto } from './support/itemForm';
import { getButton, getText } from './support/locators';

const test = base.extend({ backOffice: provideBackOffice });

test('a business goes from application to the relist of a returned item', async ({
  page,
  backOffice,
  marketplace,
  signIn,
}) => {
  test.slow();
  const registrationNo = randomUUID().slice(0, 8);
  const businessName = `Katong Luxury ${registrationNo}`;

  async function listRetailPrices() {
    const listings = await marketplace.listListings();
    return listings
      .filter((listing) => listing.businessName === businessName)
      .map((listing) => listing.retailPrice);
  }

  await test.step('the dealer applies', async () => {
    await signIn(createEmail());
    await fillApplication(page, { name: businessName, registrationNo });
    await getButton(page, 'Send Application').click();

    await expect(getText(page, 'Awaiting approval')).toBeVisible();
  });

  await test.step('an operator approves the business', async () => {
    await followLinks(backOffice, 'Businesses', businessName);
    await confirmAction(backOffice, 'Approve', { 'Margin (%)': '10' });
    await getButton(page, 'Refresh').click();

    await expect(getText(page, 'No stock yet')).toBeVisible();
  });

  await test.step('the dealer lists a bag at the agreed margin', async () => {
    await openAddItem(page);
    await takePhoto(page);
    await saveAsBag(page);

    await expect.poll(listRetailPrices).toEqual([2_695_000]);
  });

  await test.step('the operator records a sale', async () => {
    await backOffice.reload();
    await followLinks(backOffice, 'Show items (1)', 'Hermès Kelly 28');
    await confirmAction(backOffice, 'Record sale', { 'Order number': 'MP-1001' });

    await expect(getText(page, 'Sold')).toBeVisible();
  });

  await test.step('the operator records a return', async () => {
    await confirmAction(backOffice, 'Record return');

    await expect(getText(page, 'Returned')).toBeVisible();
    expect(await listRetailPrices()).toEqual([]);
  });

  await test.step('the dealer relists the bag', async () => {
    await getButton(page, 'Relist').click();
    await getButton(page, 'List now').click();

    await expect.poll(listRetailPrices).toEqual([2_695_000]);
  });
});
