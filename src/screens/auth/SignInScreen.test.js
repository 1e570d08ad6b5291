import { fireEvent, screen } from '@testing-library/react-native';

import { buildBusiness } from '../../../dev/fakes/factories';
import { createFakeApiClient } from '../../../dev/fakes/fakeApiClient';
import { renderApp } from '../../../dev/jest/renderApp';
import { requestCode } from '../../../dev/jest/signInSteps';
import { ApiError } from '../../api/errors';

describe('SignInScreen', () => {
  it('requests a code for the normalized address', async () => {
    const { apiClient } = await renderApp({ isSignedIn: false });
    jest.spyOn(apiClient, 'requestCode');

    await requestCode(' Sales@Dealer.example ');

    expect(apiClient.requestCode).toHaveBeenCalledWith('sales@dealer.example');
    expect(screen.getByText('Sent to sales@dealer.example')).toBeOnTheScreen();
  });

  it.each([
    ['', /Enter an e-mail address/],
    ['sales@dealer', /Enter a full e-mail address/],
  ])('rejects the address %j', async (emailText, expectedMessage) => {
    await renderApp({ isSignedIn: false });

    await requestCode(emailText);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('sends no second request while one is pending', async () => {
    const { apiClient } = await renderApp({ isSignedIn: false });
    jest.spyOn(apiClient, 'requestCode').mockReturnValue(new Promise(() => {}));
    await requestCode();

    fireEvent(screen.getByLabelText('Work e-mail'), 'submitEditing');

    expect(screen.getByRole('button', { name: 'Send Code' })).toBeBusy();
    expect(apiClient.requestCode).toHaveBeenCalledTimes(1);
  });

  it('keeps the address if the server is unreachable', async () => {
    const { apiClient } = await renderApp({ isSignedIn: false });
    apiClient.setOffline(true);

    await requestCode('sales@dealer.example');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the server/);
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('sales@dealer.example');
  });

  it('says "Try again later" on a 429', async () => {
    const { apiClient } = await renderApp({ isSignedIn: false });
    const error = new ApiError({ status: 429, code: 'too_many_attempts' });
    jest.spyOn(apiClient, 'requestCode').mockRejectedValue(error);

    await requestCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again later/);
  });

  it.each(['active', 'pending'])('explains a revoked token with status %s', async (status) => {
    const apiClient = createFakeApiClient();
    apiClient.revokeToken();

    await renderApp({ apiClient, business: buildBusiness({ status }) });

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('owner@dealer.example');
  });
});
