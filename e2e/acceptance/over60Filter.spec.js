import { getPastTimestamp } from '../../dev/fakes/timestamps';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { expectRowNames } from '../support/stockList';

test('the over-60 tile lists an item of 61 days and not one of 10 days', async ({
  page,
  dealer,
  signIn,
}) => {
  await dealer.createItems([
    { model: 'Daytona', createdAt: getPastTimestamp(61) },
    { model: 'Explorer', createdAt: getPastTimestamp(10) },
  ]);
  await signIn(dealer.email);

  await getButton(page, 'Over 60 days, 1').click();

  await expectRowNames(page, ['Rolex Daytona']);
});
