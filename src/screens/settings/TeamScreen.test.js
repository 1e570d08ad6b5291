import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, createId } from '../../../dev/fakes/factories';
import { createFakeApiClient } from '../../../dev/fakes/fakeApiClient';
import { openTab, pressButton, renderApp } from '../../../dev/jest/renderApp';
import { ApiError } from '../../api/errors';

jest.useFakeTimers();

const owner = buildMember();
const staff = buildMember({ id: createId(), email: 'sales@dealer.example', role: 'staff' });

async function openTeam(options) {
  const app = await renderApp({ members: [owner, staff], ...options });
  await openTab('Settings');
  await pressButton(/^Team/);
  return app;
}

async function inviteMember(emailText) {
  fireEvent.changeText(screen.getByLabelText('Colleague’s e-mail'), emailText);
  await pressButton('Send Invitation');
}

describe('TeamScreen for an owner', () => {
  it('lists an added member as invited', async () => {
    await openTeam();

    await inviteMember(' Buyer@Dealer.example');

    expect(screen.getByText('buyer@dealer.example')).toBeOnTheScreen();
    expect(screen.getByText(/^Invited/)).toBeOnTheScreen();
  });

  it.each([
    ['buyer', /Enter a full e-mail address/],
    ['SALES@dealer.example', /already on your team/],
  ])('rejects the address %j', async (emailText, expectedMessage) => {
    await openTeam();

    await inviteMember(emailText);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('explains an address that belongs to another business', async () => {
    const { apiClient } = await openTeam();
    const error = new ApiError({ status: 409, code: 'account_exists' });
    jest.spyOn(apiClient, 'addMember').mockRejectedValue(error);

    await inviteMember('owner@other.example');

    expect(screen.getByRole('alert')).toHaveTextContent(/already has a Lotbook account/);
  });

  it('removes a member', async () => {
    const { apiClient } = await openTeam();

    await pressButton(`Remove ${staff.email}`);

    expect(screen.queryByText(staff.email)).not.toBeOnTheScreen();
    expect(await apiClient.listMembers()).toEqual([owner]);
  });

  it('keeps the member if the dialog is cancelled', async () => {
    const { apiClient, services } = await openTeam();
    services.confirm.mockResolvedValue(false);

    await pressButton(`Remove ${staff.email}`);

    expect(await apiClient.listMembers()).toEqual([owner, staff]);
  });

  it('removes the row of a member who has already left', async () => {
    const { apiClient } = await openTeam();
    const error = new ApiError({ status: 404, code: 'not_found' });
    jest.spyOn(apiClient, 'removeMember').mockRejectedValue(error);

    await pressButton(`Remove ${staff.email}`);

    expect(screen.queryByText(staff.email)).not.toBeOnTheScreen();
  });

  it('does not let the last owner leave', async () => {
    await openTeam();

    expect(screen.queryByRole('button', { name: 'Leave team' })).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: `Remove ${owner.email}` })).not.toBeOnTheScreen();
  });

  it('loads the team on Try Again after a failure', async () => {
    const apiClient = createFakeApiClient({ members: [owner, staff] });
    apiClient.setOffline(true);
    await openTeam({ apiClient });
    apiClient.setOffline(false);

    await pressButton('Try Again');

    expect(screen.getByText(staff.email)).toBeOnTheScreen();
  });
});

describe('TeamScreen for staff', () => {
  it('lists the team without controls to change it', async () => {
    await openTeam({ member: staff });

    expect(screen.getByText(owner.email)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Remove|Send Invitation/ })).not.toBeOnTheScreen();
  });

  it('removes the member and signs out on Leave team', async () => {
    const { apiClient } = await openTeam({ member: staff });

    await pressButton('Leave team');

    expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
    expect(await apiClient.listMembers()).toEqual([owner]);
  });

  it('offers the controls of an owner after a promotion', async () => {
    await openTeam({ member: staff, members: [owner, { ...staff, role: 'owner' }] });

    expect(screen.getByRole('button', { name: 'Send Invitation' })).toBeOnTheScreen();
  });
});
