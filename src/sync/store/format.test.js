import { UnsupportedFormatError } from './memberStorage';
import { buildItem, buildMember } from '../../../dev/fakes/factories';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { launchPhone } from '../../../dev/fakes/testPhone';

const TAKE_OFF = { type: 'takeOffItem', itemId: 'item-1', updatedAt: '2026-06-03T04:00:00.000Z' };

// Phones hold stores of this layout. Never edit it: add a new version and a migration instead.
const VERSION_1_STORE = {
  format: 1,
  'confirmed/checkpoint': {
    cursor: 'cursor-1',
    lastSyncedAt: 1_780_000_000_000,
    hasPickLists: true,
    itemShardCount: 1,
    viewShardCounts: { '2026-06-01': 1 },
  },
  'confirmed/items/0': [['item-1', { item: buildItem({ id: 'item-1' }) }]],
  'confirmed/views/2026-06-01/0': [['item-1', 12]],
  'confirmed/pickLists': [{ category: 'car', field: 'brand', brand: null, values: ['Honda'] }],
  'operations/7': { ...TAKE_OFF, clientId: 'client-2' },
  'refusals/client-1': {
    clientId: 'client-1',
    operation: { ...TAKE_OFF, clientId: 'client-1' },
    reason: 'sold',
    errors: null,
    itemName: 'Mazda 3',
    refusedAt: 1_780_000_000_000,
    isAnnounced: false,
  },
  'drafts/new': { photoIds: [] },
};

async function createStorageWith(valuesByKey) {
  const storage = createFakeStorage();
  for (const [key, value] of Object.entries(valuesByKey)) {
    await storage.setItem(`stock/${buildMember().id}/${key}`, JSON.stringify(value));
  }
  return storage;
}

it('opens a store of format version 1 whole', async () => {
  const storage = await createStorageWith(VERSION_1_STORE);

  const phone = await launchPhone({ storage, isOffline: true });

  expect(phone.getState()).toMatchObject({
    lastSyncedAt: 1_780_000_000_000,
    items: [{ id: 'item-1', status: 'offShelf' }],
    viewCounts: new Map([['2026-06-01', new Map([['item-1', 12]])]]),
    pickLists: VERSION_1_STORE['confirmed/pickLists'],
    operations: [VERSION_1_STORE['operations/7']],
    refusals: [VERSION_1_STORE['refusals/client-1']],
    drafts: { new: VERSION_1_STORE['drafts/new'] },
  });
});

it('refuses a newer format and changes none of its keys', async () => {
  const storage = await createStorageWith({ format: 2, 'confirmed/items/0': 'a new encoding' });
  const storedValues = new Map(storage.values);

  await expect(launchPhone({ storage })).rejects.toThrow(UnsupportedFormatError);

  expect(storage.values).toEqual(storedValues);
});
