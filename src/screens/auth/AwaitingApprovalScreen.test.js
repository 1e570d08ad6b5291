import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildBusiness } from '../../../dev/fakes/factories';
import { pressButton, renderApp } from '../../../dev/jest/renderApp';

const business = buildBusiness({
  status: 'pending',
  marginPct: null,
  appliedAt: '2027-01-07T18:00:00Z',
});

describe('AwaitingApprovalScreen', () => {
  it('shows the local application date and the usual duration', async () => {
    await renderApp({ business });

    expect(screen.getByText('8 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText('usually 1–3 working days')).toBeOnTheScreen();
  });

  it('confirms a refresh that finds the business still pending', async () => {
    await renderApp({ business });

    await pressButton('Refresh');

    expect(screen.getByRole('alert')).toHaveTextContent(/Still awaiting approval as of/);
  });

  it('explains a refresh while offline', async () => {
    const { apiClient } = await renderApp({ business });
    apiClient.setOffline(true);

    await pressButton('Refresh');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the server/);
  });

  it('opens Overview once a refresh finds the business active', async () => {
    const { apiClient } = await renderApp({ business });
    apiClient.changeBusiness({ status: 'active', marginPct: 15 });

    await pressButton('Refresh');

    expect(await screen.findByText('No stock yet')).toBeOnTheScreen();
  });

  it('refreshes on returning to the foreground', async () => {
    const { apiClient } = await renderApp({ business });
    apiClient.changeBusiness({ status: 'rejected' });

    await act(async () => {
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
    });

    expect(await screen.findByText('Application not approved')).toBeOnTheScreen();
  });

  it('signs out', async () => {
    await renderApp({ business });

    await pressButton('Sign out');

    expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
  });
});
