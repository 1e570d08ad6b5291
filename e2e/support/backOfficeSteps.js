import { randomUUID } from 'node:crypto';

import { getButton } from './locators';
import { runManagementCommand } from '../../dev/harness/django';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

/** A Playwright fixture: a desktop page on which a new operator is signed in. */
export async function provideBackOffice({ browser, server }, provide) {
  const username = `operator-${randomUUID().slice(0, 8)}`;
  const password = randomUUID();
  await runManagementCommand(['createsuperuser', '--no-input'], {
    ...server.environment,
    DJANGO_SUPERUSER_USERNAME: username,
    DJANGO_SUPERUSER_EMAIL: `${username}@lotbook.example`,
    DJANGO_SUPERUSER_PASSWORD: password,
  });

  const page = await browser.newPage({ viewport: DESKTOP_VIEWPORT });
  await page.goto(`${server.apiUrl}/admin/`);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(password);
  await getButton(page, 'Log in').click();
  await provide(page);
  await page.close();
}

export async function followLinks(page, ...linkNames) {
  for (const name of linkNames) {
    await page.getByRole('link', { name, exact: true }).click();
  }
}

/** Opens an action of the current record, fills in `valuesByLabel` and confirms. */
export async function confirmAction(page, actionName, valuesByLabel = {}) {
  await followLinks(page, actionName);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label).fill(value);
  }
  await getButton(page, 'Confirm').click();
  await page.waitForURL('**/change/');
}
