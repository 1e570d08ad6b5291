import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import { createFakeApiClient } from '../dev/fakes/fakeApiClient';
import { createTestServices, flushPromises, pressButton, renderApp } from '../dev/jest/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

async function renderAppWithFailingStore() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const services = createTestServices();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp({ services });
}

describe('launch', () => {
  it('shows only the splash screen while the stored session loads', async () => {
    const services = createTestServices();
    jest.spyOn(services.storage, 'getItem').mockReturnValue(new Promise(() => {}));

    render(<App services={services} apiClient={createFakeApiClient()} />);
    await flushPromises();

    expect(screen.queryByRole('heading')).toBeNull();
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it.each([true, false])('hides the splash screen when isSignedIn is %s', async (isSignedIn) => {
    await renderApp({ isSignedIn });

    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('replaces the splash screen with an error when the store cannot be opened', async () => {
    await renderAppWithFailingStore();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('recovers from an error on Try Again', async () => {
    await renderAppWithFailingStore();

    await pressButton('Try Again');

    expect(await screen.findByText('No stock yet')).toBeOnTheScreen();
  });
});
