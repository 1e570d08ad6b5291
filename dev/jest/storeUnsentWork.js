import { createTestServices } from './renderApp';
import { createSyncEngine } from '../../src/sync/syncEngine';
import { systemClock } from '../../src/sync/systemClock';
import { buildBusiness, buildItemFields, buildMember, createId } from '../fakes/factories';
import { createFakeApiClient } from '../fakes/fakeApiClient';

/**
 * Simulates an earlier launch that downloaded `items`, then ran `makeChanges(syncEngine)` offline.
 * Resolves to the `{ services, apiClient }` for `renderApp`, with the connection restored.
 */
export async function storeUnsentWork(items, makeChanges) {
  const services = createTestServices();
  const apiClient = createFakeApiClient({ items });
  const syncEngine = await createSyncEngine({
    ...services,
    apiClient,
    clock: systemClock,
    createId,
    member: buildMember(),
    business: buildBusiness(),
  });
  await syncEngine.start();
  apiClient.setOffline(true);
  await makeChanges(syncEngine);
  await syncEngine.stop();
  apiClient.setOffline(false);
  return { services, apiClient };
}

/** A `makeChanges` function that adds a Mazda 3 with one photo. */
export async function addItemWithPhoto(syncEngine) {
  const fields = buildItemFields();
  await syncEngine.savePhoto(fields.photoIds[0], new Uint8Array([0xff, 0xd8]));
  await syncEngine.createItem(createId(), fields);
}
