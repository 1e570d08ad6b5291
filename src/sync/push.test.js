import { buildItem } from '../../dev/fakes/factories';
import { launchOfflinePhone, launchPhone } from '../../dev/fakes/testPhone';
import { ApiError } from '../api/errors';

const item = buildItem({ brand: 'Honda', model: 'Vezel' });

const listPushes = (phone) => phone.apiClient.pushOperations.mock.calls.map(([batch]) => batch);

async function recordPushesOnReconnect(phone) {
  await phone.sync();
  phone.apiClient.pushOperations.mockClear();
  await phone.goOnline();
  return listPushes(phone);
}

describe('a lost reply', () => {
  it('leaves one item at the new price when a create is repriced before the retry', async () => {
    const phone = await launchOfflinePhone();
    const { itemId } = await phone.addItem({ ownPrice: 1000 });
    await phone.pushAndLoseReply();
    await phone.engine.updateItem(itemId, { ownPrice: 900 }, { ownPrice: 1000 });

    await phone.goOnline();

    expect(phone.server.listItems()).toMatchObject([{ id: itemId, ownPrice: 900 }]);
    expect(phone.getState().items).toEqual(phone.server.listItems());
  });

  it('shows a take-off and a relist once in the history at every moment', async () => {
    const phone = await launchOfflinePhone({ items: [item] });
    await phone.engine.takeOffItems([item.id]);
    await phone.engine.relistItems([item.id]);
    const histories = new Set();
    phone.engine.subscribe(() => {
      histories.add(String(phone.getItem(item.id).statusEvents.map(({ to }) => to)));
    });
    await phone.pushAndLoseReply();

    await phone.goOnline();

    expect([...histories]).toEqual(['listed,offShelf,listed']);
  });
});

it('keeps a deleted item hidden when a pull echoes its creation', async () => {
  const phone = await launchPhone();
  const deliverEcho = phone.delayNextReply('pullChanges');
  const { itemId } = await phone.addItem();
  await phone.engine.deleteItem(itemId);
  const itemCounts = new Set();
  phone.engine.subscribe(() => itemCounts.add(phone.getState().items.length));

  await deliverEcho();

  expect([...itemCounts]).toEqual([0]);
});

it('keeps an operation queued while an earlier push is in flight', async () => {
  const phone = await launchPhone({ items: [item] });
  const deliverReply = phone.delayNextReply('pushOperations');
  await phone.engine.takeOffItems([item.id]);
  await phone.sync();
  await phone.engine.updateItem(item.id, { notes: 'At the fair' }, { notes: '' });

  await deliverReply();

  expect(phone.server.getItem(item.id)).toMatchObject({ status: 'offShelf', notes: 'At the fair' });
});

it("replaces the phone's retail price with the server's", async () => {
  const phone = await launchOfflinePhone({ items: [item] });
  const { itemId } = await phone.addItem({ ownPrice: 1000 });
  phone.apiClient.changeBusiness({ marginPct: 20 });

  await phone.goOnline();

  expect(phone.getItem(itemId).retailPrice).toBe(1200);
});

it.each([
  [500, 'server_error'],
  [400, 'malformed_request'],
])('keeps the queue and skips the pull when a push gets %i %s', async (status, code) => {
  const phone = await launchPhone({ items: [item] });
  phone.apiClient.pushOperations.mockRejectedValue(new ApiError({ status, code }));
  phone.apiClient.pullChanges.mockClear();

  await phone.engine.takeOffItems([item.id]);
  await phone.sync();

  expect(phone.getState().operations).toHaveLength(1);
  expect(phone.apiClient.pullChanges).not.toHaveBeenCalled();
});

describe('batches', () => {
  const items = Array.from({ length: 300 }, () => buildItem());

  it('deliver 300 offline take-offs after a restart, 100 at a time', async () => {
    const phone = await launchOfflinePhone({ items });
    await phone.engine.takeOffItems(items.map(({ id }) => id));
    await phone.restart();

    const pushes = await recordPushesOnReconnect(phone);

    expect(pushes.map((batch) => batch.length)).toEqual([100, 100, 100]);
    expect(phone.server.listItems().filter(({ status }) => status === 'listed')).toEqual([]);
  });

  it('never carry a relist without the take-off that follows it', async () => {
    const offShelfItems = Array.from({ length: 150 }, () => buildItem({ status: 'offShelf' }));
    const itemIds = offShelfItems.map(({ id }) => id);
    const phone = await launchOfflinePhone({ items: offShelfItems });
    await phone.engine.relistItems(itemIds);
    await phone.engine.takeOffItems(itemIds.slice(1));

    await phone.pushAndLoseReply();

    const listedItems = phone.server.listItems().filter(({ status }) => status === 'listed');
    expect(listedItems).toMatchObject([{ id: itemIds[0] }]);
  });

  it('split more than 100 operations of one item', async () => {
    const phone = await launchOfflinePhone({ items: [item] });
    const update = { itemId: item.id, fields: { notes: 'Fair' }, previousFields: { notes: '' } };
    await phone.engine.updateItems(Array(150).fill(update));

    const pushes = await recordPushesOnReconnect(phone);

    expect(pushes.map((batch) => batch.length)).toEqual([100, 50]);
  });

  it('stay under 1 MB of UTF-8 and keep the order', async () => {
    const phone = await launchOfflinePhone({ items });
    const change = { fields: { notes: '车'.repeat(5000) }, previousFields: { notes: '' } };
    const updates = items.slice(0, 100).map(({ id }) => ({ itemId: id, ...change }));
    const operations = await phone.engine.updateItems(updates);

    const pushes = await recordPushesOnReconnect(phone);

    const sizes = pushes.map((batch) => Buffer.byteLength(JSON.stringify({ operations: batch })));
    expect(Math.max(...sizes)).toBeLessThanOrEqual(1_000_000);
    expect(pushes.flat()).toEqual(operations);
  });
});

describe.each([
  [400, 'validation_error'],
  [413, 'payload_too_large'],
])('an operation that makes its whole push fail with %i %s', (status, code) => {
  const items = [buildItem(), buildItem(), buildItem(), item, buildItem()];

  async function pushTakeOffs() {
    const phone = await launchOfflinePhone({ items });
    await phone.engine.takeOffItems(items.map(({ id }) => id));
    const pushOperations = phone.apiClient.pushOperations.getMockImplementation();
    phone.apiClient.pushOperations.mockImplementation(async (batch) => {
      if (batch.some(({ itemId }) => itemId === item.id)) throw new ApiError({ status, code });
      return pushOperations(batch);
    });
    await phone.goOnline();
    return phone;
  }

  it('does not block the other operations', async () => {
    const phone = await pushTakeOffs();

    const listedItems = phone.server.listItems().filter((entry) => entry.status === 'listed');
    expect(listedItems).toMatchObject([{ id: item.id }]);
  });

  it('becomes a refusal', async () => {
    const phone = await pushTakeOffs();

    expect(phone.getState()).toMatchObject({
      operations: [],
      refusals: [{ reason: 'rejected', itemName: 'Honda Vezel' }],
    });
  });
});
