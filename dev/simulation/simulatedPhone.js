import { randomUUID } from 'node:crypto';

import { createSimulatedNetwork } from './simulatedNetwork';
import { createApiClient } from '../../src/api/apiClient';
import { createSyncEngine } from '../../src/sync/syncEngine';
import { createFakeClock, flushPromises } from '../fakes/fakeClock';
import { createFakePhotoFiles } from '../fakes/fakePhotoFiles';
import { createFakeStorage } from '../fakes/fakeStorage';

const MAX_REQUESTS_PER_SYNC = 500;

/** The app's sync engine and API client, on fake storage and behind a simulated network. */
export async function launchSimulatedPhone({ apiUrl, dealer, clockOffsetMs, onPushResults }) {
  const realApiClient = createApiClient({ baseUrl: apiUrl, token: dealer.token });
  const network = createSimulatedNetwork(realApiClient, { onPushResults });
  const storage = createFakeStorage();
  const photoFiles = createFakePhotoFiles();
  const clock = createFakeClock(Date.now() + clockOffsetMs);
  let unexpectedError = null;

  function logError(message, error) {
    if (!storage.isKilled()) unexpectedError ??= new Error(message, { cause: error });
  }

  async function launchEngine() {
    phone.engine = await createSyncEngine({
      apiClient: network.apiClient,
      storage,
      photoFiles,
      clock,
      createId: randomUUID,
      random: () => 0.5,
      logError,
      member: dealer.member,
      business: dealer.business,
    });
    phone.engine.start();
    await flushPromises();
  }

  /** Lets the engine run until it waits for the network, and relaunches it after a kill. */
  async function waitUntilIdle() {
    await flushPromises();
    if (unexpectedError) throw unexpectedError;
    if (!storage.isKilled()) return;
    await phone.engine.stop();
    network.abandonRequests();
    storage.revive();
    phone.killCount += 1;
    await launchEngine();
  }

  async function startSync() {
    phone.engine.syncNow();
    await waitUntilIdle();
  }

  async function runNetworkEvent(eventName) {
    if (!network.hasPendingRequest()) await startSync();
    await network.runEvent(eventName);
    await waitUntilIdle();
  }

  /** Syncs over a faultless network, until the engine has no more requests. */
  async function sync() {
    await startSync();
    for (let requestCount = 0; network.hasPendingRequest(); requestCount += 1) {
      if (requestCount === MAX_REQUESTS_PER_SYNC) {
        throw new Error(`Sync did not end within ${MAX_REQUESTS_PER_SYNC} requests`);
      }
      await runNetworkEvent('deliver');
    }
  }

  const phone = {
    engine: null,
    undoableTakeOffs: [],
    killCount: 0,
    network,
    storage,
    clock,
    waitUntilIdle,
    runNetworkEvent,
    sync,
  };
  await launchEngine();
  return phone;
}
