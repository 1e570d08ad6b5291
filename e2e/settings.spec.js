import { openSetting } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { getText, openTab } from './support/locators';

const CSV_PART_PATTERN = /^Content-Type: text\/csv.*?\n\n(.*?)\n--/ms;

test('"E-mail me the stock book" mails a CSV of the stock', async ({
  page,
  server,
  dealer,
  signIn,
}) => {
  await dealer.createItems([{ brand: '周大福', model: '=1+1', ownPrice: 123_456 }]);
  await signIn(dealer.email);

  await openSetting(page, 'E-mail me the stock book');

  const { source } = await server.mailbox.waitForMessage(dealer.email, /stock book/i);
  const csv = Buffer.from(source.match(CSV_PART_PATTERN)[1], 'base64').toString();
  expect(csv.split('\r\n')[1].split(',')).toEqual(
    expect.arrayContaining(['周大福', "'=1+1", '1234.56']),
  );
});

test('Settings shows a margin that the marketplace changed', async ({
  page,
  dealer,
  marketplace,
  signIn,
}) => {
  await signIn(dealer.email);
  await openTab(page, 'Settings');

  await marketplace.updateBusiness(dealer.business.id, { marginPct: 12.5 });

  await expect(getText(page, '12.5%')).toBeVisible();
});

test('the chosen language survives a restart', async ({ page, dealer, signIn }) => {
  await signIn(dealer.email);
  await openSetting(page, 'Language');
  await page.getByRole('radio', { name: '简体中文' }).click();
  await page.getByRole('heading', { name: '语言' }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: '概览' })).toBeVisible();
});

test.describe('on a phone set to Chinese', () => {
  test.use({ locale: 'zh-SG' });

  test('the app starts in Chinese', async ({ page }) => {
    await expect(page.getByRole('button', { name: '发送验证码' })).toBeVisible();
  });
});
