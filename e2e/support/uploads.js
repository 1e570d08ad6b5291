import { expect } from './fixtures';
import { openAddItem, saveAsBag, takePhoto } from './itemForm';
import { getButton } from './locators';
import { MAX_RETRY_DELAY_MS } from '../../src/sync/backoff';

const UPLOAD_URL = '**/photos/*';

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
    await page.clock.fastForward(MAX_RETRY_DELAY_MS);
    await getButton(page, 'Retry').waitFor({ timeout: 1000 });
  }).toPass();
}

export function restoreUploads(page) {
  return page.unroute(UPLOAD_URL);
}
