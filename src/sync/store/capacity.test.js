import { buildItem, buildPhoto } from '../../../dev/fakes/factories';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { launchPhone } from '../../../dev/fakes/testPhone';

const MB = 1_000_000;

const getLargestValueBytes = ({ values }) =>
  Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)));

/** Each item has 4 photos, 3 status events and 2 weeks of views. */
function launchPhoneWithItems(itemCount, overrides) {
  const items = Array.from({ length: itemCount }, () =>
    buildItem({ status: 'returned', photos: [1, 2, 3, 4].map(() => buildPhoto()), ...overrides }),
  );
  const itemViews = items.flatMap(({ id }) =>
    ['2026-05-25', '2026-06-01'].map((weekStart) => ({ itemId: id, weekStart, count: 12 })),
  );
  return launchPhone({ items, itemViews, storage: createFakeStorage({ capacityBytes: 256 * MB }) });
}

async function measureWrittenBytes({ storage }, runAction) {
  const { writtenBytes } = storage.getStats();
  await runAction();
  return storage.getStats().writtenBytes - writtenBytes;
}

it('stores 10,000 items in under 25 MB and at most 150 keys, none above 1 MB', async () => {
  const { storage, getState } = await launchPhoneWithItems(10_000);

  expect(getState().items).toHaveLength(10_000);
  expect(storage.getStats().storedBytes).toBeLessThan(25 * MB);
  expect(storage.values.size).toBeLessThanOrEqual(150);
  expect(getLargestValueBytes(storage)).toBeLessThanOrEqual(MB);
});

describe('items with long Chinese notes and histories', () => {
  const priceEvent = { from: 2, to: 1, at: '2026-06-03T04:00:00Z', memberEmail: 'a@b.example' };
  const longFields = { notes: '车'.repeat(1000), priceEvents: Array(200).fill(priceEvent) };

  async function expectAllItemsInSmallKeys(phone) {
    phone.goOffline();
    await phone.restart();
    const longItems = phone.getState().items.filter(({ notes }) => notes === longFields.notes);
    expect(longItems).toHaveLength(150);
    expect(getLargestValueBytes(phone.storage)).toBeLessThanOrEqual(MB);
  }

  it('are downloaded into keys under 1 MB', async () => {
    const phone = await launchPhoneWithItems(150, longFields);

    await expectAllItemsInSmallKeys(phone);
  });

  it('move to new keys as they grow', async () => {
    const phone = await launchPhoneWithItems(150);
    phone.server.listItems().forEach(({ id }) => phone.server.changeItem(id, longFields));

    await phone.sync();

    await expectAllItemsInSmallKeys(phone);
  });
});

describe('with 5,000 items', () => {
  it('writes less than 1.5 times the store in a first download', async () => {
    const { storage } = await launchPhoneWithItems(5000);

    const { writtenBytes, storedBytes } = storage.getStats();
    expect(writtenBytes / storedBytes).toBeLessThan(1.5);
  });

  it('writes under 2 kB for a take-off before it syncs', async () => {
    const phone = await launchPhoneWithItems(5000, { status: 'listed' });
    const itemIds = [phone.getState().items[0].id];
    phone.goOffline();

    const writtenBytes = await measureWrittenBytes(phone, () => phone.engine.takeOffItems(itemIds));

    expect(writtenBytes).toBeLessThan(2000);
  });

  it('rewrites at most 5% of the store for a pull with one changed item', async () => {
    const phone = await launchPhoneWithItems(5000);
    phone.server.changeItem(phone.getState().items[0].id, { ownPrice: 900 });

    const writtenBytes = await measureWrittenBytes(phone, phone.sync);

    expect(writtenBytes / phone.storage.getStats().storedBytes).toBeLessThanOrEqual(0.05);
  });
});
