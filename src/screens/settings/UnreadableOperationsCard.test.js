import { screen } from '@testing-library/react-native';

import { buildMember } from '../../../dev/fakes/factories';
import { createTestServices, pressButton, renderApp } from '../../../dev/jest/renderApp';

jest.useFakeTimers();

async function openSyncWithCorruptOperation() {
  const services = createTestServices();
  await services.storage.setItem(`stock/${buildMember().id}/operations/1`, '{"clientId');
  await renderApp({ services });
  await pressButton('1 change needs attention');
  return services;
}

describe('an unreadable operation', () => {
  it('is explained on the Sync screen that the banner opens', async () => {
    await openSyncWithCorruptOperation();

    expect(screen.getByText(/^1 change couldn’t be read from this phone/)).toBeOnTheScreen();
  });

  it.each([
    [true, 'Up to date'],
    [false, 'Needs attention'],
  ])('after Discard with a confirmation of %s shows "%s"', async (isConfirmed, expectedStatus) => {
    const services = await openSyncWithCorruptOperation();
    services.confirm.mockResolvedValue(isConfirmed);

    await pressButton('Discard');

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });
});
