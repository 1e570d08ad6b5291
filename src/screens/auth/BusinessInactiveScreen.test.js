import { screen, waitFor } from '@testing-library/react-native';

import { buildBusiness, buildItem } from '../../../dev/fakes/factories';
import { pressButton, renderApp } from '../../../dev/jest/renderApp';
import { storeUnsentWork } from '../../../dev/jest/storeUnsentWork';

const item = buildItem();

async function renderSuspendedWithTakeOff() {
  const app = await storeUnsentWork([item], (syncEngine) => syncEngine.takeOffItems([item.id]));
  app.apiClient.changeBusiness({ status: 'suspended' });
  return renderApp(app);
}

describe('BusinessInactiveScreen', () => {
  it.each([
    ['rejected', 'Application not approved'],
    ['suspended', 'Account suspended'],
  ])('explains a %s business and offers support', async (status, expectedTitle) => {
    await renderApp({ business: buildBusiness({ status }) });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /support@marketplace.example/ })).toBeOnTheScreen();
  });

  it('counts the unsent changes', async () => {
    await renderSuspendedWithTakeOff();

    expect(await screen.findByText(/^1 unsent change is kept/)).toBeOnTheScreen();
  });

  it('sends the unsent changes after reactivation', async () => {
    const { apiClient } = await renderSuspendedWithTakeOff();
    apiClient.changeBusiness({ status: 'active' });

    await pressButton('Refresh');

    await waitFor(() => expect(apiClient.server.getItem(item.id).status).toBe('offShelf'));
  });
});
