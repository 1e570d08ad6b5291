import { randomUUID } from 'node:crypto';

import { createEmail, fillApplication, getWrongCode, requestCode } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { getButton, getText } from './support/locators';
import { signInDealer } from '../dev/harness/dealerAccounts';

test.describe('sign-in', () => {
  test('accepts a mixed-case address and a code pasted with a space', async ({
    page,
    server,
    dealer,
  }) => {
    await requestCode(page, ` ${dealer.email.toUpperCase()} `);
    await page.getByLabel('6-digit code').waitFor();
    const code = await server.mailbox.getSignInCode(dealer.email);

    await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

    await expect(getText(page, dealer.business.name)).toBeVisible();
  });

  test('accepts the right code typed over a wrong one', async ({ page, server, dealer }) => {
    await requestCode(page, dealer.email);
    await page.getByLabel('6-digit code').waitFor();
    const code = await server.mailbox.getSignInCode(dealer.email);
    await page.keyboard.type(getWrongCode(code));
    await getText(page, 'That code is wrong or has expired.').waitFor();

    await page.keyboard.type(code);

    await expect(getText(page, dealer.business.name)).toBeVisible();
  });

  test('says "Try again later" after five wrong codes', async ({ page, server, dealer }) => {
    await requestCode(page, dealer.email);
    const codeField = page.getByLabel('6-digit code');
    await codeField.waitFor();
    const code = await server.mailbox.getSignInCode(dealer.email);
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await codeField.fill(getWrongCode(code));
      await page.getByRole('alert').waitFor();
      await codeField.clear();
    }

    await codeField.fill(code);

    await expect(page.getByRole('alert')).toContainText('Try again later');
  });

  test('keeps the address if the server is unreachable', async ({ page, context }) => {
    await context.setOffline(true);

    await requestCode(page, 'sales@dealer.example');

    await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
    await expect(page.getByLabel('Work e-mail')).toHaveValue('sales@dealer.example');
  });
});

test.describe('application', () => {
  test('reaches Overview once the marketplace approves it', async ({
    page,
    server,
    marketplace,
    signIn,
  }) => {
    const email = createEmail();
    await signIn(email);
    await fillApplication(page, { name: 'Ubi Motors', registrationNo: randomUUID() });
    const initialStatusResponse = page.waitForResponse(`${server.apiUrl}/business`);
    await getButton(page, 'Send Application').click();
    await getText(page, 'Awaiting approval').waitFor();
    await initialStatusResponse;
    const { business } = await signInDealer(server, email);
    await marketplace.updateBusiness(business.id, { status: 'active', marginPct: 15 });

    await getButton(page, 'Refresh').click();

    await expect(getText(page, 'No stock yet')).toBeVisible();
    await expect(getText(page, 'Ubi Motors')).toBeVisible();
  });

  test('is kept when its code is no longer valid', async ({ page, request, server, signIn }) => {
    const email = createEmail();
    await signIn(email);
    await fillApplication(page, { name: 'Ubi Motors', registrationNo: randomUUID() });
    // A newer code invalidates the one that the form holds.
    await request.post(`${server.apiUrl}/auth/code`, { data: { email } });
    await getButton(page, 'Send Application').click();
    await getButton(page, 'Send a New Code').click();
    await page.getByLabel('6-digit code').waitFor();

    await page.getByLabel('6-digit code').fill(await server.mailbox.getSignInCode(email));

    await expect(page.getByText('The marketplace is checking Ubi Motors.')).toBeVisible();
  });
});
