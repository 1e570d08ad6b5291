import { createDealer } from '../../dev/harness/dealerAccounts';
import { expect, test } from '../support/fixtures';

test('a pending account sees Awaiting Approval and no tabs', async ({ page, server, signIn }) => {
  const applicant = await createDealer(server, { isPending: true });

  await signIn(applicant.email);

  await expect(page.getByRole('heading', { name: 'Awaiting approval' })).toBeVisible();
  await expect(page.getByText('usually 1–3 working days')).toBeVisible();
  await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
});
