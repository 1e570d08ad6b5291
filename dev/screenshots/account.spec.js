import { NARROW_VIEWPORT, test } from './fixtures';
import { fillApplication, getWrongCode, requestCode } from '../../e2e/support/accountSteps';
import { getButton, getText } from '../../e2e/support/locators';
import { createDealer } from '../harness/dealerAccounts';

const NEW_EMAIL = 'owner@tampines-auto.example';
const INVITED_EMAIL = 'buyer@harbour.example';
const RATE_LIMIT_RESPONSE = {
  status: 429,
  headers: { 'Retry-After': '900', 'Access-Control-Expose-Headers': 'Retry-After' },
  json: { code: 'too_many_attempts' },
};

// These screens show no stock, so they skip the seeding of the demo.
test.use({ server: ({ sharedServer }, provide) => provide(sharedServer) });

/** Holds the next request to `url`. Resolves to a function that resolves to its route. */
async function holdRequest(page, url) {
  let resolveRoute;
  const routePromise = new Promise((resolve) => (resolveRoute = resolve));
  await page.route(url, (route) => resolveRoute(route), { times: 1 });
  return () => routePromise;
}

test('sign-in and application', async ({ page, context, request, server, captureScreen }) => {
  const alert = page.getByRole('alert');
  await getButton(page, 'Send Code').waitFor();
  await captureScreen('sign-in');
  await requestCode(page, 'owner@harbour');
  await captureScreen('sign-in-invalid');

  const getCodeRoute = await holdRequest(page, '**/auth/code');
  await requestCode(page, NEW_EMAIL);
  await captureScreen('sign-in-sending');
  await (await getCodeRoute()).fulfill(RATE_LIMIT_RESPONSE);
  await alert.waitFor();
  await captureScreen('sign-in-try-later');

  await context.setOffline(true);
  await requestCode(page, NEW_EMAIL);
  await page.getByText('Can’t reach the server').waitFor();
  await captureScreen('sign-in-unreachable');
  await context.setOffline(false);

  await requestCode(page, NEW_EMAIL);
  const codeField = page.getByLabel('6-digit code');
  await codeField.fill('48');
  await captureScreen('code');
  const code = await server.mailbox.getSignInCode(NEW_EMAIL);
  await codeField.fill(getWrongCode(code));
  await alert.waitFor();
  await captureScreen('code-wrong');
  await page.route('**/auth/verify', (route) => route.fulfill(RATE_LIMIT_RESPONSE), { times: 1 });
  await getButton(page, 'Sign In').click();
  await page.getByText('Try again later').waitFor();
  await captureScreen('code-try-later');

  await codeField.fill(code);
  await getText(page, 'Apply to sell').waitFor();
  await captureScreen('apply');
  await getButton(page, 'Send Application').click();
  await captureScreen('apply-errors');
  await fillApplication(page, { name: 'Tampines Auto', registrationNo: '202612345K' });
  await request.post(`${server.apiUrl}/auth/code`, { data: { email: NEW_EMAIL } });
  await getButton(page, 'Send Application').click();
  await getText(page, 'Your code has expired').waitFor();
  await captureScreen('apply-code-expired');
  await getButton(page, 'Send a New Code').click();
  await codeField.waitFor();
  await captureScreen('apply-new-code');
});

test('pending and rejected', async ({
  page,
  context,
  server,
  marketplace,
  signIn,
  captureScreen,
}) => {
  const applicant = await createDealer(server, { name: 'Ubi Auto Traders', isPending: true });
  await signIn(applicant.email);
  await getText(page, 'Awaiting approval').waitFor();
  await captureScreen('awaiting-approval');
  const getBusinessRoute = await holdRequest(page, '**/business');
  await getButton(page, 'Refresh').click();
  await captureScreen('awaiting-approval-refreshing');
  await (await getBusinessRoute()).continue();
  await page.getByRole('alert').waitFor();
  await captureScreen('awaiting-approval-still-pending');
  await context.setOffline(true);
  await getButton(page, 'Refresh').click();
  await page.getByText('Can’t reach the server').waitFor();
  await captureScreen('awaiting-approval-offline');
  await context.setOffline(false);

  await marketplace.updateBusiness(applicant.business.id, { status: 'rejected' });
  await getButton(page, 'Refresh').click();
  await getText(page, 'Application not approved').waitFor();
  await captureScreen('rejected');
});

test('invitation', async ({ page, server, signIn, captureScreen }) => {
  const dealer = await createDealer(server, { name: 'Harbour Motors & Luxury' });
  await dealer.sendRequest('POST', '/members', { email: INVITED_EMAIL });
  await signIn(INVITED_EMAIL);
  await getButton(page, 'Join').waitFor();
  await captureScreen('invitation');
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen('invitation-narrow');
});

const VARIANTS = {
  narrow: { viewport: NARROW_VIEWPORT },
  chinese: { locale: 'zh-SG' },
};

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    // The locators use no text, so that they work in either language.
    test('from sign-in to Awaiting Approval', async ({ page, server, captureScreen }) => {
      const email = `owner@${variant}-auto.example`;
      const textFields = page.getByRole('textbox');
      await textFields.fill(email);
      await captureScreen(`sign-in-${variant}`);
      await textFields.press('Enter');
      await page.getByText(email).waitFor();
      await captureScreen(`code-${variant}`);

      await textFields.fill(await server.mailbox.getSignInCode(email));
      await page.getByRole('checkbox').first().click();
      await textFields.first().fill('Tampines Auto');
      await textFields.last().fill('202612345K');
      await captureScreen(`apply-${variant}`);
      await page.getByRole('button').last().click();
      await page.getByText('Tampines Auto').waitFor();
      await captureScreen(`awaiting-approval-${variant}`);
    });
  });
}
