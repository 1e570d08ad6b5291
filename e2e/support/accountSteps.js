import { randomUUID } from 'node:crypto';

import { answerDialog, getButton, getText, openItem, openTab } from './locators';

export function createEmail() {
  return `sales@dealer-${randomUUID().slice(0, 8)}.example`;
}

export function getWrongCode(code) {
  return code.slice(0, -1) + ((Number(code.at(-1)) + 1) % 10);
}

export async function requestCode(page, emailText) {
  await page.getByLabel('Work e-mail').fill(emailText);
  await getButton(page, 'Send Code').click();
}

export async function fillApplication(page, { name, registrationNo }) {
  await page.getByLabel('Business name').fill(name);
  await page.getByLabel('Registration number').fill(registrationNo);
  await page.getByRole('checkbox', { name: 'Used cars' }).click();
}

export async function openSetting(page, label) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
}

export async function signOut(page) {
  await openSetting(page, 'Sign out');
  await answerDialog(page, 'Sign Out');
  await page.getByLabel('Work e-mail').waitFor();
}

/** Opens Item Detail, goes offline and queues a take-off. */
export async function takeOffOffline(page, itemName) {
  await openItem(page, itemName);
  await page.context().setOffline(true);
  await getButton(page, 'Take Off Shelf').click();
  await getText(page, '1 waiting').waitFor();
}

/** Lowers the price by 10% from Item Detail. */
export async function lowerPrice(page) {
  await getButton(page, 'Change price').click();
  await page.getByRole('radio', { name: '−10%' }).click();
  await getButton(page, 'Save Price').click();
  await getButton(page, 'Save Price').waitFor({ state: 'hidden' });
}

/** Changes the price of `item` from another phone of `dealer`. */
export function changePriceElsewhere(dealer, item, ownPrice) {
  return dealer.applyOperations([
    {
      type: 'updateItem',
      itemId: item.id,
      fields: { ownPrice },
      previousFields: { ownPrice: item.ownPrice },
    },
  ]);
}
