import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../../dev/jest/advanceTime';
import { pressButton, renderApp } from '../../../dev/jest/renderApp';
import { enterCode, requestCode } from '../../../dev/jest/signInSteps';
import { ApiError } from '../../api/errors';

jest.useFakeTimers();

const INVALID_CODE_ERROR = new ApiError({ status: 401, code: 'invalid_code' });

async function openCodeScreen() {
  const { apiClient } = await renderApp({ isSignedIn: false });
  await requestCode('owner@dealer.example');
  jest.spyOn(apiClient, 'requestCode');
  jest.spyOn(apiClient, 'verifyCode');
  return apiClient;
}

describe('CodeScreen', () => {
  it('signs in as soon as six digits are pasted', async () => {
    const apiClient = await openCodeScreen();

    await enterCode('123 456');

    expect(apiClient.verifyCode).toHaveBeenCalledWith('owner@dealer.example', '123456');
    expect(await screen.findByRole('heading', { name: 'Overview' })).toBeOnTheScreen();
  });

  it('lets the system autofill the code', async () => {
    await openCodeScreen();

    expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it('does not submit an incomplete code', async () => {
    const apiClient = await openCodeScreen();
    await enterCode('12345');

    await pressButton('Sign In');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
    expect(apiClient.verifyCode).not.toHaveBeenCalled();
  });

  it.each([
    [/That code is wrong or has expired/, INVALID_CODE_ERROR],
    [/Try again later/, new ApiError({ status: 429, code: 'too_many_attempts' })],
  ])('shows %s', async (expectedMessage, error) => {
    const apiClient = await openCodeScreen();
    apiClient.verifyCode.mockRejectedValue(error);

    await enterCode();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('does not resubmit a wrong code when a separator is typed after it', async () => {
    const apiClient = await openCodeScreen();
    apiClient.verifyCode.mockRejectedValue(INVALID_CODE_ERROR);
    await enterCode('123456');

    await enterCode('123456 ');

    expect(apiClient.verifyCode).toHaveBeenCalledTimes(1);
  });

  it('returns to the typed address on Change', async () => {
    await openCodeScreen();

    await pressButton('Change e-mail address');

    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('owner@dealer.example');
  });
});

describe('resend countdown', () => {
  it('shows the remaining time', async () => {
    await openCodeScreen();

    await advanceTime(21_000);

    expect(screen.getByText('Send a new code in 0:09')).toBeOnTheScreen();
  });

  it('includes time during which timers were suspended', async () => {
    await openCodeScreen();
    jest.setSystemTime(Date.now() + 60_000);

    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Send a New Code' })).toBeOnTheScreen();
  });

  it('starts again once a new code is requested', async () => {
    const apiClient = await openCodeScreen();
    await advanceTime(30_000);

    await pressButton('Send a New Code');

    expect(apiClient.requestCode).toHaveBeenCalledWith('owner@dealer.example');
    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  });
});
