import { getButton, openItem } from './locators';

// In a browser, the image manipulator resamples in JavaScript.
export const PHOTO_PROCESSING_TIMEOUT_MS = 90_000;

export function openAddItem(page) {
  return getButton(page, 'Add Item').first().click();
}

export async function openEditItem(page, itemName) {
  await openItem(page, itemName);
  await getButton(page, 'Edit').click();
}

export function getOption(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

/** A field that opens a picker. Its accessible name is its label, a colon and its value. */
export function getSelectField(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}[:：]`) });
}

/** In a browser, expo-camera reports that it is ready before it has a frame to capture. */
export function waitForCameraFrame(page) {
  return page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
}

export async function takePhoto(page) {
  await waitForCameraFrame(page);
  await getButton(page, 'Take photo').click();
}

export async function pickFromLibrary(page, files, buttonName = 'Library') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

/** Goes from the camera button to the details step. */
export async function startItem(page, category) {
  await openAddItem(page);
  await takePhoto(page);
  await getButton(page, 'Next').click();
  await getButton(page, category).click();
}

export async function fillAttributes(page, brand, model) {
  await getSelectField(page, 'Brand').click();
  await getOption(page, brand).click();
  await getOption(page, model).click();
  await getOption(page, 'Good').click();
}

export async function pickDate(page, label, date) {
  await getSelectField(page, label).click();
  await page.locator('input[type=date]').fill(date);
  await getButton(page, 'Done').click();
}

/** Fills in a Mazda 3 of August 2021. */
export async function fillCarDetails(page, { mileage = '41000', coeExpiry = '2031-08-14' } = {}) {
  await fillAttributes(page, 'Mazda', '3');
  await getSelectField(page, 'Registration month').click();
  await page.getByRole('combobox', { name: 'Month' }).selectOption('August');
  await page.getByRole('combobox', { name: 'Year' }).selectOption('2021');
  await getButton(page, 'Done').click();
  await pickDate(page, 'COE expiry', coeExpiry);
  await page.getByLabel('Mileage (km)').fill(mileage);
}

export function getPriceInput(page) {
  return page.getByLabel('Your price (SGD)');
}

/** Goes from a complete details step to Item Detail. */
export async function priceAndSave(page, price = '24,500') {
  await getButton(page, 'Next').click();
  await getPriceInput(page).fill(price);
  await getButton(page, 'Save and List').click();
  await getButton(page, 'Edit').waitFor();
}

/** Goes from the camera, once it has a photo, to the Item Detail of a Hermès Kelly 28. */
export async function saveAsBag(page) {
  await getButton(page, 'Next').click({ timeout: PHOTO_PROCESSING_TIMEOUT_MS });
  await getButton(page, 'Bag').click();
  await fillAttributes(page, 'Hermès', 'Kelly 28');
  await priceAndSave(page);
}
