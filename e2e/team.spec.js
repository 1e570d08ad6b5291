import { createEmail, openSetting } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { answerDialog, getButton, getText, openTab } from './support/locators';
import { signInDealer } from '../dev/harness/dealerAccounts';

function inviteMember(dealer) {
  return dealer.sendRequest('POST', '/members', { email: createEmail() });
}

test('a colleague whom an owner adds gets a mail', async ({ page, server, dealer, signIn }) => {
  const email = createEmail();
  await signIn(dealer.email);
  await openSetting(page, 'Team');

  await page.getByLabel('Colleague’s e-mail').fill(email);
  await getButton(page, 'Send Invitation').click();

  await expect(getText(page, email)).toBeVisible();
  const { subject } = await server.mailbox.waitForMessage(email, /^Join/);
  expect(subject).toContain(dealer.business.name);
});

test('an invited member who joins sees the stock', async ({ page, dealer, signIn }) => {
  await dealer.createListedItem();
  const { email } = await inviteMember(dealer);
  await signIn(email);

  await getButton(page, 'Join').click();

  await openTab(page, 'Stock');
  await expect(getText(page, 'Rolex Submariner')).toBeVisible();
});

test('an invited member who declines can apply on their own', async ({ page, dealer, signIn }) => {
  const { email } = await inviteMember(dealer);
  await signIn(email);

  await getButton(page, 'Decline').click();
  await answerDialog(page, 'Decline');

  await signIn(email);
  await expect(getText(page, 'Apply to sell')).toBeVisible();
});

test('removing a member revokes their token', async ({ page, server, dealer, signIn }) => {
  const { email } = await inviteMember(dealer);
  const colleague = await signInDealer(server, email);
  await signIn(dealer.email);
  await openSetting(page, 'Team');

  await getButton(page, `Remove ${email}`).click();
  await answerDialog(page, 'Remove');

  await expect(getText(page, email)).toBeHidden();
  await expect(colleague.listItems()).rejects.toMatchObject({ status: 401 });
});

test('the open app of a removed member signs out at once', async ({ page, dealer, signIn }) => {
  const member = await inviteMember(dealer);
  await signIn(member.email);
  await getButton(page, 'Join').click();
  await getText(page, 'No stock yet').waitFor();

  await dealer.sendRequest('DELETE', `/members/${member.id}`);

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
});
