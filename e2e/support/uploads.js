import { expect } from './fixtures';
import { openAddItem, saveAsBag, takePhoto } from './itemForm';
import { getButton } from './locators';

const UPLOAD_URL = '**/photos/*';
const MAX_BACKOFF_MS = 60_000;

async function addBag(page) {
  await openAddItem(page);
  await takePhoto(page);
  await saveAsBag(page);
}

/** Adds a bag whose upload gets no response. */
export async function addBagWithStalledUpload(page) {
  await page.route(UPLOAD_URL, () => {});
  await addBag(page);
}

/** Adds a bag whose uploads all fail, and skips the backoff until the Retry button shows. */
export async function addBagWithFailedUpload(page) {
  await page.route(UPLOAD_URL, (route) =>
    route.fulfill({ status: 500, json: { code: 'server_error' } }),
  );
  await page.clock.install();
  await addBag(page);
  await expect(async () => {
    await page.clock.fastForward(MAX_BACKOFF_MS);
    await getButton(page, 'Retry').waitFor({ timeout: 1000 });
  }).toPass();
}

export function restoreUploads(page) {
  return page.unroute(UPLOAD_URL);
}
