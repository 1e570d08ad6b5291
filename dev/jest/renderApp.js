import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { saveSession } from '../../src/context/sessionStorage';
import { DatePicker } from '../../src/device/DatePicker';
import { buildBusiness, buildMember } from '../fakes/factories';
import { createFakeApiClient } from '../fakes/fakeApiClient';
import { createFakePhotoFiles } from '../fakes/fakePhotoFiles';
import { createFakeStorage } from '../fakes/fakeStorage';

const { setImmediate: waitForNextTask } = jest.requireActual('node:timers/promises');

export function createTestServices() {
  return {
    storage: createFakeStorage(),
    photoFiles: createFakePhotoFiles(),
    DatePicker,
    confirm: jest.fn(async () => true),
    openSystemSettings: jest.fn(),
  };
}

/** Runs every pending promise callback. The fakes use no timers, so that completes their work. */
export function flushPromises() {
  return act(() => waitForNextTask());
}

/**
 * Renders the whole app on fakes, signed in unless `isSignedIn` is false. Other options (`items`,
 * `itemViews`, `pickLists`) go to the fake server. To restart the app, unmount it and pass the
 * returned `services` and `apiClient` back in.
 */
export async function renderApp({
  isSignedIn = true,
  business = buildBusiness(),
  member = buildMember(),
  services = createTestServices(),
  apiClient: existingApiClient,
  ...records
} = {}) {
  const apiClient = existingApiClient ?? createFakeApiClient({ business, member, ...records });
  if (isSignedIn) await saveSession(services.storage, { token: 'test-token', member, business });
  render(<App services={services} apiClient={apiClient} />);
  await screen.findAllByRole('heading');
  await flushPromises();
  return { services, apiClient };
}

/** Makes the open app pull from the fake server. */
export async function announceChange(apiClient) {
  act(() => apiClient.announceChange());
  await flushPromises();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushPromises();
}

export async function openTab(title) {
  // React Navigation gives a tab the role "button" on iOS and "tab" on Android.
  const name = new RegExp(`^${title}(, tab|$)`);
  fireEvent.press(await screen.findByRole(/^(button|tab)$/, { name }));
  await flushPromises();
}
