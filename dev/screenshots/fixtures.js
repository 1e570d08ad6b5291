import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';

import { test as base, expect } from '../../e2e/support/fixtures';
import { signInDealer } from '../harness/dealerAccounts';
import { runManagementCommand } from '../harness/django';
import { BUILD_DIRECTORY } from '../harness/paths';
import { startTestServer } from '../harness/testServer';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export const NARROW_VIEWPORT = { width: 320, height: 640 };

export { expect };

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Resolves once two screenshots in a row are equal. A spinner never settles, hence the limit. */
async function waitForStablePage(page) {
  let previousImage = Buffer.alloc(0);
  for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
    const image = await page.screenshot({ type: 'jpeg', scale: 'css', animations: 'disabled' });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

/** Changes the signed-in app to Chinese through Settings, and returns to the Settings tab. */
export async function switchToChinese(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '简体中文' }).click();
  await page.getByRole('button', { name: '返回' }).click();
}

export const test = base.extend({
  /** A server with the demo stock, for this test alone. */
  server: async ({}, provide) => {
    const server = await startTestServer();
    try {
      await runManagementCommand(['seed_demo'], server.environment);
      await provide(server);
    } finally {
      await server.stop();
    }
  },

  dealer: async ({ server }, provide) =>
    provide(await signInDealer(server, 'owner@harbour.example')),

  /** Has the safe areas of a phone with a notch. */
  page: async ({ page, context }, provide) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await page.reload();
    await provide(page);
  },

  /** `captureScreen(name)` writes build/screenshots/<name>.png and checks the screen with axe. */
  captureScreen: ({ page }, provide) =>
    provide(async (name) => {
      await waitForStablePage(page);
      await page.screenshot({ path: path.join(BUILD_DIRECTORY, 'screenshots', `${name}.png`) });
      expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
    }),
});
