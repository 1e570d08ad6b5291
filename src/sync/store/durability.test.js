import { buildItem } from '../../../dev/fakes/factories';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { indexItemsById } from '../../../dev/fakes/indexItemsById';
import { launchOfflinePhone, launchPhone } from '../../../dev/fakes/testPhone';
import { ApiError } from '../../api/errors';

const items = Array.from({ length: 250 }, () => buildItem());
const itemViews = [{ itemId: items[0].id, weekStart: '2026-06-01', count: 12 }];
const pickLists = [{ category: 'car', field: 'brand', brand: null, values: ['Honda'] }];
const records = { items, itemViews, pickLists };

const getStorageKey = (phone, key) => `stock/${phone.member.id}/${key}`;

function expectEqualToServer(phone) {
  const state = phone.getState();
  expect(indexItemsById(state.items)).toEqual(indexItemsById(phone.server.listItems()));
  expect(state.viewCounts).toEqual(new Map([['2026-06-01', new Map([[items[0].id, 12]])]]));
  expect(state).toMatchObject({ pickLists, operations: [], hasDownloaded: true });
}

/** For each storage write of a sync, yields an offline phone restarted after a kill at that write. */
async function* killSyncAtEachWrite(preparePhone) {
  for (let writeCount = 0; ; writeCount += 1) {
    const phone = await preparePhone();
    phone.storage.killAfterWrites(writeCount);
    await phone.goOnline();
    if (!phone.storage.isKilled()) return;
    phone.goOffline();
    await phone.restart();
    yield phone;
  }
}

describe('a kill at any write', () => {
  beforeEach(() => expect.hasAssertions());

  const prepareFirstDownload = () => launchPhone({ ...records, isOffline: true });

  async function prepareShardSplit() {
    const phone = await launchOfflinePhone(records);
    items.forEach(({ id }) => phone.server.changeItem(id, { notes: 'x'.repeat(4000) }));
    return phone;
  }

  async function prepareInvalidCursor() {
    const phone = await launchOfflinePhone(records);
    const error = new ApiError({ status: 400, code: 'invalid_cursor' });
    phone.apiClient.pullChanges.mockRejectedValueOnce(error);
    return phone;
  }

  async function preparePush() {
    const phone = await launchOfflinePhone(records);
    await phone.addItem({ photoCount: 2 });
    await phone.engine.undoTakeOff(await phone.engine.takeOffItems([items[0].id]));
    await phone.engine.takeOffItems([items[150].id]);
    await phone.sync();
    phone.server.changeItem(items[150].id, { status: 'sold' });
    return phone;
  }

  it.each([
    ['a first download', prepareFirstDownload],
    ['a pull that splits shards', prepareShardSplit],
    ['a download after invalid_cursor', prepareInvalidCursor],
    ['a push', preparePush],
  ])('of %s ends equal to the server', async (_, preparePhone) => {
    for await (const phone of killSyncAtEachWrite(preparePhone)) {
      await phone.goOnline();
      phone.goOffline();
      await phone.restart();

      expectEqualToServer(phone);
    }
  });

  it('of a pull that splits shards hides no item', async () => {
    for await (const phone of killSyncAtEachWrite(prepareShardSplit)) {
      expect(phone.getState().items).toHaveLength(items.length);
    }
  });

  it('of a push shows each action once before the next sync', async () => {
    for await (const phone of killSyncAtEachWrite(preparePush)) {
      const history = phone.getItem(items[0].id).statusEvents.map(({ to }) => to);
      expect(history).toEqual(['listed', 'offShelf', 'listed']);
      expect(phone.getState().items).toHaveLength(items.length + 1);
    }
  });

  it('of a push reports a refusal once', async () => {
    for await (const phone of killSyncAtEachWrite(preparePush)) {
      await phone.goOnline();

      expect(phone.getState().refusals).toMatchObject([{ reason: 'sold' }]);
    }
  });

  it('of a push loses no photo', async () => {
    for await (const phone of killSyncAtEachWrite(preparePush)) {
      await phone.goOnline();

      const photos = phone.server.listItems().flatMap((item) => item.photos);
      expect(photos.filter(({ blobKey }) => blobKey === null)).toEqual([]);
    }
  });

  it.each([0, 1])('of a shrinking draft keeps a version of it (%i writes)', async (writeCount) => {
    const phone = await launchOfflinePhone(records);
    await phone.engine.saveDraft('new', { notes: 'x'.repeat(2000), photoIds: [] });
    phone.storage.killAfterWrites(writeCount);
    await Promise.allSettled([phone.engine.saveDraft('new', { notes: '', photoIds: [] })]);

    await phone.restart();

    expect(phone.getState().drafts).toHaveProperty('new');
  });
});

describe('a full disk', () => {
  it('rejects an action and shows no change', async () => {
    const phone = await launchOfflinePhone(records);
    phone.storage.setDiskFull(true);

    await expect(phone.engine.takeOffItems([items[0].id])).rejects.toThrow('disk is full');

    expect(phone.getItem(items[0].id).status).toBe('listed');
  });

  it('rejects a photo and does not list it', async () => {
    const phone = await launchOfflinePhone(records);
    phone.photoFiles.setDiskFull(true);

    await expect(phone.savePhotos(1)).rejects.toThrow('No space left');

    expect(phone.getState().localPhotoIds.size).toBe(0);
  });

  it('leaves no part of a rejected bulk action for the next launch', async () => {
    const storage = createFakeStorage({ capacityBytes: 10_000 });
    const phone = await launchPhone({ storage, isOffline: true });
    await Promise.allSettled([phone.engine.takeOffItems(items.map(({ id }) => id))]);

    await phone.restart();

    expect(phone.getState().operations).toEqual([]);
  });

  it('does not stop the store from opening', async () => {
    const phone = await launchOfflinePhone(records);
    phone.storage.setDiskFull(true);

    await phone.restart();

    expectEqualToServer(phone);
  });

  it('delays a sync until there is space', async () => {
    const phone = await launchOfflinePhone(records);
    await phone.engine.takeOffItems([items[0].id]);
    phone.server.changeItem(items[1].id, { ownPrice: 900 });
    phone.storage.setDiskFull(true);
    await phone.goOnline();

    phone.storage.setDiskFull(false);
    await phone.clock.advance(60_000);

    expectEqualToServer(phone);
  });
});

describe.each([
  ['missing', (storage, key) => storage.removeItem(key)],
  ['truncated', (storage, key) => storage.setItem(key, '[["')],
  ['too big for Android', (storage, key) => storage.setItem(key, '[]'.padEnd(3_000_000))],
])('a key that is %s', (_, damageKey) => {
  it.each(['checkpoint', 'pickLists', 'items/0', 'items/2', 'views/2026-06-01/0'])(
    'at confirmed/%s causes a new download that keeps the queue',
    async (key) => {
      const phone = await launchOfflinePhone(records);
      await phone.engine.takeOffItems([items[0].id]);
      await damageKey(phone.storage, getStorageKey(phone, `confirmed/${key}`));

      await phone.restart();
      await phone.goOnline();

      expectEqualToServer(phone);
      expect(phone.server.getItem(items[0].id).status).toBe('offShelf');
    },
  );
});
