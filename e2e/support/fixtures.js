import { test as base, expect } from '@playwright/test';

import { createDealer } from '../../dev/harness/dealerAccounts';
import { servePreview } from '../../dev/harness/preview';
import { signInThroughScreens } from '../../dev/harness/signInScreens';
import { startTestServer } from '../../dev/harness/testServer';

export { expect };

export const test = base.extend({
  /** The real server. A worker's tests share it, each with a business of its own. */
  sharedServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  server: ({ sharedServer }, provide) => provide(sharedServer),

  marketplace: ({ server }, provide) => provide(server.marketplace),

  /** An active business with no items and a 15% margin; see dev/harness/dealerClient.js. */
  dealer: async ({ server }, provide) => provide(await createDealer(server)),

  baseURL: async ({}, provide) => {
    const preview = await servePreview();
    await provide(preview.url);
    preview.stop();
  },

  /** The app, open on Sign-in. An uncaught exception in it fails the test. */
  page: async ({ page, server }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript((apiUrl) => (window.testApiUrl = apiUrl), server.apiUrl);
    await page.goto('/');
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  /** `signIn(email)` signs in through the screens, with the mailed code. */
  signIn: ({ page, server }, provide) =>
    provide((email) => signInThroughScreens(page, server, email)),
});
