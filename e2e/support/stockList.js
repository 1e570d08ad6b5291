import { expect } from '@playwright/test';

import { getButton } from './locators';

const SWIPE_DISTANCE = 160;
// With a few unevenly timed steps, Gesture Handler can estimate a velocity of the opposite sign.
const SWIPE_STEP_COUNT = 20;

export function getRows(page) {
  return page.getByTestId('stock-row');
}

export function getRow(page, text) {
  return getRows(page).filter({ hasText: text });
}

/** While the filter sheet is open, its chip is the last of that name. */
export function getFilterChip(page, name) {
  return page.getByRole('checkbox', { name, exact: true }).last();
}

/** FlashList positions recycled rows absolutely, so the document's order is not the display order. */
function listRowNames(page) {
  return getRows(page).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.innerText.split('\n')[0]),
  );
}

export function expectRowNames(page, expectedNames) {
  return expect.poll(() => listRowNames(page)).toEqual(expectedNames);
}

export async function swipeRowLeft(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, {
    steps: SWIPE_STEP_COUNT,
  });
  await page.mouse.up();
}

export async function selectAllItems(page) {
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
}

export function scrollStockList(page, offset) {
  return page.getByTestId('stock-list').evaluate((list, top) => (list.scrollTop = top), offset);
}
