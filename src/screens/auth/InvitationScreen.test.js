import { screen } from '@testing-library/react-native';

import { buildMember } from '../../../dev/fakes/factories';
import { pressButton, renderApp } from '../../../dev/jest/renderApp';

const member = buildMember({ role: 'staff', joinedAt: null });

describe('InvitationScreen', () => {
  it('names the inviting business', async () => {
    await renderApp({ member });

    expect(screen.getByRole('heading', { name: 'Join Example Motors?' })).toBeOnTheScreen();
  });

  it('opens Overview on Join', async () => {
    await renderApp({ member });

    await pressButton('Join');

    expect(await screen.findByRole('heading', { name: 'Overview' })).toBeOnTheScreen();
  });

  it('removes the member and signs out on Decline', async () => {
    const { apiClient } = await renderApp({ member });

    await pressButton('Decline');

    expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
    expect(await apiClient.listMembers()).toEqual([]);
  });

  it.each(['Join', 'Decline'])('explains that %s failed offline', async (buttonName) => {
    const { apiClient } = await renderApp({ member });
    apiClient.setOffline(true);

    await pressButton(buttonName);

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the server/);
  });
});
