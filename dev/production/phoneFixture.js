/* global afterEach */

import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../src/api/apiClient';
import { createSyncEngine } from '../../src/sync/syncEngine';
import { systemClock } from '../../src/sync/systemClock';
import { buildItemFields } from '../fakes/factories';
import { createFakePhotoFiles } from '../fakes/fakePhotoFiles';
import { createFakeStorage } from '../fakes/fakeStorage';
import { indexItemsById } from '../fakes/indexItemsById';
import { NodeWebSocket } from '../fakes/NodeWebSocket';
import { getSamplePhoto } from '../harness/samplePhoto';
import { waitUntil } from '../harness/waitUntil';

globalThis.WebSocket = NodeWebSocket;

const cleanups = [];

afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));

/**
 * Runs the app's sync engine as `dealer`, and waits for its first sync. Pass an earlier phone's
 * `device` to continue on its storage and photo files.
 */
export async function launchPhone(
  stack,
  dealer,
  device = { storage: createFakeStorage(), photoFiles: createFakePhotoFiles() },
) {
  let isSignedOut = false;
  const engine = await createSyncEngine({
    ...device,
    apiClient: createApiClient({ baseUrl: stack.apiUrl, token: dealer.token }),
    clock: systemClock,
    createId: randomUUID,
    member: dealer.member,
    business: dealer.business,
    onUnauthorized() {
      isSignedOut = true;
    },
  });
  cleanups.push(engine.stop);
  await engine.start();

  /** Saves an item with one photo, as the form does. Resolves to its id without syncing. */
  async function addItem(fields = {}) {
    const [itemId, photoId] = [randomUUID(), randomUUID()];
    await engine.savePhoto(photoId, getSamplePhoto());
    await engine.createItem(itemId, buildItemFields({ ...fields, photoIds: [photoId] }));
    return itemId;
  }

  /** Waits until the server has every operation and photo, and the phone has pulled the result. */
  function waitUntilSynced() {
    return waitUntil('the phone has synced', async () => {
      const { operations, uploads } = engine.getState();
      if (operations.length > 0 || uploads.size > 0) return false;
      await engine.syncNow();
      const { isOffline, hasSyncFailed } = engine.getState();
      return !isOffline && !hasSyncFailed;
    });
  }

  /** Resolves to an item that shoppers can see. */
  async function addListedItem(fields) {
    const itemId = await addItem(fields);
    await waitUntilSynced();
    return engine.getState().itemsById.get(itemId);
  }

  return {
    engine,
    device,
    addItem,
    addListedItem,
    getItemsById: () => indexItemsById(engine.getState().items),
    waitUntilSynced,
    waitUntilSignedOut: () => waitUntil('the phone is signed out', () => isSignedOut),
  };
}

/** Opens /live with the app's client. Resolves, once ready, to the growing list of message types. */
export async function recordLiveMessages(stack, dealer) {
  const messageTypes = [];
  const socket = createApiClient({ baseUrl: stack.apiUrl, token: dealer.token }).openLiveSocket({
    onMessage: ({ type }) => messageTypes.push(type),
    onClose: (closeCode) => messageTypes.push(`closed ${closeCode}`),
  });
  cleanups.push(socket.close);
  await waitUntil('the live socket is ready', () => messageTypes.includes('ready'));
  return messageTypes;
}
