import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildBusiness, buildItem } from '../../../dev/fakes/factories';
import { openTab, pressButton, renderApp } from '../../../dev/jest/renderApp';
import { addItemWithPhoto, storeUnsentWork } from '../../../dev/jest/storeUnsentWork';

jest.useFakeTimers();

async function openSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

describe('SettingsScreen', () => {
  it('shows the business, the member and the margin', async () => {
    await openSettings({ business: buildBusiness({ marginPct: 12.5 }) });

    expect(screen.getByText('Example Motors')).toBeOnTheScreen();
    expect(screen.getByText('owner@dealer.example · Owner')).toBeOnTheScreen();
    expect(screen.getByText('12.5%')).toBeOnTheScreen();
  });

  it('changes the language', async () => {
    await openSettings();
    await pressButton(/Language/);

    fireEvent.press(screen.getByRole('radio', { name: '简体中文' }));

    expect(await screen.findByRole('heading', { name: '语言' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '简体中文' })).toBeChecked();
  });
});

describe('Contact support', () => {
  it('opens a mail with the business in its encoded subject', async () => {
    await openSettings({ business: buildBusiness({ name: 'Tan & Sons' }) });

    await pressButton('Contact support');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'mailto:support@marketplace.example?subject=Lotbook%3A%20Tan%20%26%20Sons%20(202012345K)',
    );
  });

  it('shows the address on a phone without a mail app', async () => {
    await openSettings();
    Linking.openURL.mockRejectedValueOnce(new Error('No activity handles mailto:'));

    await pressButton('Contact support');

    expect(screen.getByText(/Write to support@marketplace.example/)).toBeOnTheScreen();
  });
});

describe('E-mail me the stock book', () => {
  it('requests the export and names its recipient', async () => {
    const { apiClient } = await openSettings();
    jest.spyOn(apiClient, 'requestExport');

    await pressButton('E-mail me the stock book');

    expect(apiClient.requestExport).toHaveBeenCalledTimes(1);
    expect(screen.getByText(/on its way to owner@dealer.example/)).toBeOnTheScreen();
  });

  it.each([
    ['no response', (apiClient) => apiClient.setOffline(true), /Can’t reach the server/],
    ['a 401', (apiClient) => apiClient.revokeToken(), /You’ve been signed out/],
    [
      'a 403',
      (apiClient) => apiClient.changeBusiness({ status: 'suspended' }),
      'Account suspended',
    ],
  ])('explains %s', async (_, changeServer, expectedText) => {
    const { apiClient } = await openSettings();
    changeServer(apiClient);

    await pressButton('E-mail me the stock book');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/Something went wrong/)).not.toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  it('revokes the token', async () => {
    const { apiClient } = await openSettings();
    jest.spyOn(apiClient, 'signOut');

    await pressButton('Sign out');

    expect(apiClient.signOut).toHaveBeenCalledTimes(1);
  });

  it('erases the session and the stock, also offline', async () => {
    const { services, apiClient } = await openSettings({ items: [buildItem()] });
    apiClient.setOffline(true);

    await pressButton('Sign out');

    expect(await screen.findByLabelText('Work e-mail')).toHaveDisplayValue('');
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('says how much unsent work would be lost', async () => {
    const app = await storeUnsentWork([], addItemWithPhoto);
    app.apiClient.setOffline(true);
    await openSettings(app);

    await pressButton('Sign out');

    const [{ message }] = app.services.confirm.mock.lastCall;
    expect(message).toContain('• 1 unsent change\n• 1 photo not yet uploaded');
  });

  it('stays signed in if the dialog is cancelled', async () => {
    const { services } = await openSettings();
    services.confirm.mockResolvedValue(false);

    await pressButton('Sign out');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
