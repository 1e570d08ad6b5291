import { act, render, screen, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Text } from 'react-native';

import { ServicesContext } from './ServicesContext';
import { StockProvider, useStockState } from './StockContext';
import { buildBusiness, buildItem, buildMember } from '../../dev/fakes/factories';
import { createFakeApiClient } from '../../dev/fakes/fakeApiClient';
import { flushPromises } from '../../dev/fakes/fakeClock';
import { createFakePhotoFiles } from '../../dev/fakes/fakePhotoFiles';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { UnsupportedFormatError } from '../sync/store/memberStorage';

const member = buildMember();

function StockSummary() {
  const itemCount = useStockState((state) => state.items.length);
  const isOffline = useStockState((state) => state.isOffline);
  return <Text>{isOffline ? 'offline' : `${itemCount} in stock`}</Text>;
}

const runAndFlush = (runAction) => act(() => Promise.all([runAction(), flushPromises()]));

async function renderProvider({ business = buildBusiness(), storage = createFakeStorage() } = {}) {
  const services = { storage, photoFiles: createFakePhotoFiles() };
  const apiClient = createFakeApiClient({ items: [buildItem()] });
  const pullChanges = jest.spyOn(apiClient, 'pullChanges');
  const buildTree = (props) => (
    <ServicesContext value={services}>
      <StockProvider member={member} business={business} apiClient={apiClient} {...props}>
        <StockSummary />
      </StockProvider>
    </ServicesContext>
  );
  render(buildTree());
  await act(flushPromises);
  pullChanges.mockClear();
  return { apiClient, pullChanges, setProps: (props) => screen.rerender(buildTree(props)) };
}

const emitNetworkState = (state) =>
  runAndFlush(() => addNetworkStateListener.mock.lastCall[0](state));
const emitAppState = (state) =>
  runAndFlush(() => AppState.addEventListener.mock.lastCall[1](state));

it('shows the pulled stock', async () => {
  await renderProvider();

  expect(screen.getByText('1 in stock')).toBeOnTheScreen();
});

it('starts to sync when the business becomes active', async () => {
  const { setProps } = await renderProvider({ business: buildBusiness({ status: 'pending' }) });

  setProps({ business: buildBusiness() });

  expect(await screen.findByText('1 in stock')).toBeOnTheScreen();
});

it('syncs on a return from the background', async () => {
  const { pullChanges } = await renderProvider();
  await emitAppState('background');

  await emitAppState('active');

  expect(pullChanges).toHaveBeenCalledTimes(1);
});

it('shows offline when expo-network says so, before any request fails', async () => {
  const { pullChanges } = await renderProvider();
  pullChanges.mockReturnValue(new Promise(() => {}));

  await emitNetworkState({ isConnected: false });

  expect(screen.getByText('offline')).toBeOnTheScreen();
});

it('syncs once for a repeated network state', async () => {
  const { pullChanges } = await renderProvider();

  await emitNetworkState({ type: 'WIFI', isConnected: true });
  await emitNetworkState({ type: 'WIFI', isConnected: true });

  expect(pullChanges).toHaveBeenCalledTimes(1);
});

it('calls the latest onUnauthorized', async () => {
  const { apiClient, setProps } = await renderProvider();
  const onUnauthorized = jest.fn();
  setProps({ onUnauthorized });
  apiClient.revokeToken();

  apiClient.announceChange();

  await waitFor(() => expect(onUnauthorized).toHaveBeenCalledTimes(1));
});

it('stops syncing when it unmounts', async () => {
  const { apiClient, pullChanges } = await renderProvider();
  screen.unmount();
  await flushPromises();

  await runAndFlush(apiClient.announceChange);

  expect(pullChanges).not.toHaveBeenCalled();
});

it('throws if the store has a newer format', async () => {
  const storage = createFakeStorage();
  await storage.setItem(`stock/${member.id}/format`, '2');

  await expect(renderProvider({ storage })).rejects.toThrow(UnsupportedFormatError);
});
