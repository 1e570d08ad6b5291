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

it('keeps the queue and skips the pull when a push gets a 500', async () => {
  const phone = await launchPhone({ items: [item] });
  const error = new ApiError({ status: 500, code: 'server_error' });
  phone.apiClient.pushOperations.mockRejectedValue(error);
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

describe('refusals', () => {
  async function launchPhoneWithRefusal() {
    const phone = await launchOfflinePhone({ items: [item] });
    const [operation] = await phone.engine.takeOffItems([item.id]);
    phone.server.changeItem(item.id, { status: 'sold' });
    await phone.goOnline();
    return { phone, operation };
  }

  it('record the operation, the reason and the item name', async () => {
    const { phone, operation } = await launchPhoneWithRefusal();

    expect(phone.getState().refusals).toEqual([
      {
        clientId: operation.clientId,
        operation,
        reason: 'sold',
        errors: null,
        itemName: 'Honda Vezel',
        refusedAt: phone.clock.now(),
        isAnnounced: false,
      },
    ]);
  });

  it.each([
    ['sold', { status: 'sold' }],
    ['deleted', { deleted: true }],
    ['stale', { ownPrice: 700 }],
  ])("leave the server's item in place after a %s edit", async (reason, serverChanges) => {
    const phone = await launchOfflinePhone({ items: [item] });
    phone.server.changeItem(item.id, serverChanges);
    await phone.engine.updateItem(item.id, { ownPrice: 900 }, { ownPrice: item.ownPrice });

    await phone.goOnline();

    expect(phone.getState()).toMatchObject({
      items: phone.server.listItems().filter(({ deleted }) => !deleted),
      operations: [],
      refusals: [{ reason, itemName: 'Honda Vezel' }],
    });
  });

  it("report an undo that arrives after a colleague's take-off", async () => {
    const phone = await launchPhone({ items: [item] });
    const colleague = await launchPhone({ server: phone.server });
    const takeOffs = await phone.engine.takeOffItems([item.id]);
    await phone.sync();
    phone.goOffline();
    await phone.engine.undoTakeOff(takeOffs);
    await colleague.engine.takeOffItems([item.id]);
    await colleague.sync();

    await phone.goOnline();

    expect(phone.getItem(item.id).status).toBe('offShelf');
    expect(phone.getState().refusals).toMatchObject([{ reason: 'stale' }]);
  });

  it('include the operations behind a rejected create, in order and under its name', async () => {
    const phone = await launchOfflinePhone();
    const { itemId } = await phone.addItem({ brand: 'Audi', model: 'A4', ownPrice: 1000 });
    await phone.engine.updateItem(itemId, { ownPrice: 900 }, { ownPrice: 1000 });
    const errors = { carDetails: { regMonth: ['future_month'] } };
    phone.server.rejectNextOperation(errors);

    await phone.goOnline();

    const rejection = { reason: 'rejected', itemName: 'Audi A4' };
    expect(phone.getState()).toMatchObject({
      items: [],
      refusals: [
        { ...rejection, operation: { type: 'createItem' }, errors },
        { ...rejection, operation: { type: 'updateItem' } },
      ],
    });
  });

  it('stay announced after a restart', async () => {
    const { phone, operation } = await launchPhoneWithRefusal();

    await phone.engine.markRefusalsAnnounced([operation.clientId]);
    await phone.restart();

    expect(phone.getState().refusals).toMatchObject([{ isAnnounced: true }]);
  });

  it('stay discarded after a restart', async () => {
    const { phone, operation } = await launchPhoneWithRefusal();

    await phone.engine.discardRefusals([operation.clientId]);
    await phone.restart();

    expect(phone.getState().refusals).toEqual([]);
  });

  it('stay discarded when a kill left the operation in the queue', async () => {
    const phone = await launchOfflinePhone({ items: [item] });
    const [{ clientId }] = await phone.engine.takeOffItems([item.id]);
    await phone.sync();
    phone.server.changeItem(item.id, { status: 'sold' });
    phone.storage.killAfterWrites(2);
    await phone.goOnline();
    phone.goOffline();
    await phone.restart();

    await phone.engine.discardRefusals([clientId]);
    await phone.goOnline();

    expect(phone.getState().refusals).toEqual([]);
  });
});
