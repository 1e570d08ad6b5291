import { buildBusiness, buildItemFields, buildMember, createId } from './factories';
import { createFakeApiClient } from './fakeApiClient';
import { createFakeClock, flushPromises } from './fakeClock';
import { createFakePhotoFiles } from './fakePhotoFiles';
import { createFakeStorage } from './fakeStorage';
import { NetworkError } from '../../src/api/errors';
import { createSyncEngine } from '../../src/sync/syncEngine';

/* global jest */

export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/**
 * Launches a sync engine on fakes and waits for its first sync. Options other than those named here
 * go to `createFakeApiClient`, whose sync calls are Jest spies.
 */
export async function launchPhone({
  member = buildMember(),
  business = buildBusiness(),
  storage = createFakeStorage(),
  photoFiles = createFakePhotoFiles(),
  isOffline = false,
  ...serverOptions
} = {}) {
  const clock = createFakeClock();
  const apiClient = createFakeApiClient({ member, business, ...serverOptions });
  const endpoints = { ...apiClient };
  for (const name of ['pullChanges', 'pushOperations', 'uploadPhoto', 'openLiveSocket']) {
    jest.spyOn(apiClient, name);
  }
  apiClient.setOffline(isOffline);

  const dependencies = {
    apiClient,
    storage,
    photoFiles,
    clock,
    member,
    logError: jest.fn(),
    onBusinessChange: jest.fn(),
    onUnauthorized: jest.fn(),
    onBusinessInactive: jest.fn(),
  };

  const phone = {
    ...dependencies,
    engine: null,
    server: apiClient.server,
    getState: () => phone.engine.getState(),
    getItem: (itemId) => phone.getState().itemsById.get(itemId),
    listPhotoFiles: () => photoFiles.list(member.id),

    async restart() {
      await phone.engine?.stop();
      storage.revive();
      const options = { ...dependencies, business, createId, random: () => 0 };
      phone.engine = await createSyncEngine(options);
      phone.engine.start();
      await flushPromises();
    },

    /** Syncs, and waits for the uploads and syncs that follow. */
    async sync() {
      phone.engine.syncNow();
      await flushPromises();
    },

    goOffline: () => apiClient.setOffline(true),

    goOnline() {
      apiClient.setOffline(false);
      return phone.sync();
    },

    async savePhotos(photoCount) {
      const photoIds = Array.from({ length: photoCount }, createId);
      for (const photoId of photoIds) await phone.engine.savePhoto(photoId, PHOTO_BYTES);
      return photoIds;
    },

    /** Saves photos and creates an item with them, as the form does. */
    async addItem({ photoCount = 1, ...fields } = {}) {
      const itemId = createId();
      const photoIds = await phone.savePhotos(photoCount);
      await phone.engine.createItem(itemId, buildItemFields({ ...fields, photoIds }));
      await flushPromises();
      return { itemId, photoIds };
    },

    /** Delivers the queue to the server, loses the reply, and leaves the phone offline. */
    async pushAndLoseReply() {
      await flushPromises();
      apiClient.pushOperations.mockImplementationOnce(async (operations) => {
        await endpoints.pushOperations(operations);
        phone.goOffline();
        throw new NetworkError();
      });
      await phone.goOnline();
    },

    /** Delays the reply to the next call of `endpointName`. Returns a function that delivers it. */
    delayNextReply(endpointName) {
      let resolveDelivery;
      const delivery = new Promise((resolve) => {
        resolveDelivery = resolve;
      });
      apiClient[endpointName].mockImplementationOnce(async (...parameters) => {
        const reply = await endpoints[endpointName](...parameters);
        await delivery;
        return reply;
      });
      return () => {
        resolveDelivery();
        return flushPromises();
      };
    },

    stallUploads: () => apiClient.uploadPhoto.mockImplementation(() => new Promise(() => {})),
    restoreUploads: () => apiClient.uploadPhoto.mockImplementation(endpoints.uploadPhoto),
  };

  await phone.restart();
  return phone;
}

/** Launches a phone that loses its connection after the first sync. */
export async function launchOfflinePhone(options) {
  const phone = await launchPhone(options);
  phone.goOffline();
  return phone;
}
