import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../dev/jest/renderApp';
import { enterCode, requestCode } from '../../../dev/jest/signInSteps';
import { ApiError } from '../../api/errors';

const APPLICATION = {
  email: 'new@dealer.example',
  code: '123456',
  name: 'Ubi Motors',
  registrationNo: '202612345K',
  sectors: ['usedCars'],
};

async function openApplyScreen() {
  const app = await renderApp({ isSignedIn: false });
  const error = new ApiError({ status: 404, code: 'account_not_found' });
  jest.spyOn(app.apiClient, 'verifyCode').mockRejectedValueOnce(error);
  jest.spyOn(app.apiClient, 'submitApplication');
  await requestCode(APPLICATION.email);
  await enterCode(APPLICATION.code);
  return app;
}

async function openFilledForm() {
  const app = await openApplyScreen();
  fireEvent.changeText(screen.getByLabelText('Business name'), APPLICATION.name);
  fireEvent.changeText(screen.getByLabelText('Registration number'), APPLICATION.registrationNo);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Used cars' }));
  return app;
}

describe('ApplyScreen', () => {
  it('submits the application with the verified code', async () => {
    const { apiClient } = await openFilledForm();

    await pressButton('Send Application');

    expect(apiClient.submitApplication).toHaveBeenCalledWith(APPLICATION);
    expect(await screen.findByText('Awaiting approval')).toBeOnTheScreen();
  });

  it('shows an error for each empty field', async () => {
    await openApplyScreen();

    await pressButton('Send Application');

    expect(screen.getByText('Enter your business’s name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your business registration number.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one.')).toBeOnTheScreen();
  });

  it('deselects a sector on a second press', async () => {
    await openFilledForm();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Used cars' }));

    expect(screen.getByRole('checkbox', { name: 'Used cars' })).not.toBeChecked();
  });

  it('keeps the form if the server is unreachable', async () => {
    const { apiClient } = await openFilledForm();
    apiClient.setOffline(true);

    await pressButton('Send Application');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the server/);
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue(APPLICATION.name);
  });

  it('submits the same form with a new code after the first has expired', async () => {
    const { apiClient } = await openFilledForm();
    const error = new ApiError({ status: 401, code: 'invalid_code' });
    apiClient.submitApplication.mockRejectedValueOnce(error);
    await pressButton('Send Application');
    await pressButton('Send a New Code');

    await enterCode('654321');

    expect(apiClient.submitApplication).toHaveBeenLastCalledWith({
      ...APPLICATION,
      code: '654321',
    });
    expect(await screen.findByText('Awaiting approval')).toBeOnTheScreen();
  });

  it('signs in if the address has gained an account meanwhile', async () => {
    const { apiClient } = await openFilledForm();
    const error = new ApiError({ status: 409, code: 'account_exists' });
    apiClient.submitApplication.mockRejectedValue(error);

    await pressButton('Send Application');

    expect(await screen.findByRole('heading', { name: 'Overview' })).toBeOnTheScreen();
  });

  it.each([
    [false, 'Apply to sell'],
    [true, 'Sign in'],
  ])('on Back with the discard dialog answered %s, shows "%s"', async (isConfirmed, heading) => {
    const { services } = await openFilledForm();
    services.confirm.mockResolvedValue(isConfirmed);

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it('leaves an empty form without a dialog', async () => {
    const { services } = await openApplyScreen();

    await pressButton('Back');

    expect(services.confirm).not.toHaveBeenCalled();
    expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
