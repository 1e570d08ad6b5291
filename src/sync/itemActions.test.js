import { buildBusiness, buildItem, buildItemFields, createId } from '../../dev/fakes/factories';
import { launchOfflinePhone, launchPhone } from '../../dev/fakes/testPhone';

const item = buildItem();

describe('createItem', () => {
  it('creates one item when Save is tapped three times', async () => {
    const phone = await launchOfflinePhone();
    const itemId = createId();

    await Promise.all([1, 2, 3].map(() => phone.engine.createItem(itemId, buildItemFields())));

    expect(phone.getState().items).toHaveLength(1);
    expect(phone.getState().operations).toHaveLength(1);
  });

  it('queues nothing for an item that the server already has', async () => {
    const phone = await launchOfflinePhone({ items: [item] });

    await phone.engine.createItem(item.id, buildItemFields());

    expect(phone.getState().operations).toEqual([]);
  });

  it('trims text as the server does', async () => {
    const phone = await launchOfflinePhone({ items: [item] });

    const { itemId } = await phone.addItem({ brand: ' Audi\u3000', materials: ['Steel \n'] });

    expect(phone.getItem(itemId)).toMatchObject({ brand: 'Audi', materials: ['Steel'] });
  });

  it('removes a NUL and a lone surrogate, which the server would reject', async () => {
    const phone = await launchOfflinePhone();

    const { itemId } = await phone.addItem({ model: 'A\u00004', notes: 'Boxed \ud83d' });

    expect(phone.getItem(itemId)).toMatchObject({ model: 'A4', notes: 'Boxed' });
  });

  it('rejects an operation that no push could carry', async () => {
    const phone = await launchOfflinePhone({ items: [item] });

    await expect(phone.addItem({ notes: 'x'.repeat(1_000_000) })).rejects.toThrow(RangeError);
  });
});

describe('updateItem', () => {
  it('queues nothing when no field changed', async () => {
    const phone = await launchOfflinePhone({ items: [item] });

    await phone.engine.updateItem(item.id, {}, {});

    expect(phone.getState().operations).toEqual([]);
  });

  it('never merges two edits of one item', async () => {
    const phone = await launchOfflinePhone({ items: [item] });
    await phone.engine.updateItem(item.id, { ownPrice: 900 }, { ownPrice: item.ownPrice });

    await phone.engine.updateItem(item.id, { ownPrice: 800 }, { ownPrice: 900 });

    expect(phone.getState().operations).toMatchObject([
      { fields: { ownPrice: 900 }, previousFields: { ownPrice: item.ownPrice } },
      { fields: { ownPrice: 800 }, previousFields: { ownPrice: 900 } },
    ]);
  });
});

describe('takeOffItems', () => {
  it('is pending while the server has not confirmed it', async () => {
    const phone = await launchOfflinePhone({ items: [item] });

    await phone.engine.takeOffItems([item.id]);

    expect(phone.getItem(item.id)).toMatchObject({ status: 'offShelf', isTakeOffPending: true });
  });

  it('is no longer pending once the server confirms it', async () => {
    const phone = await launchOfflinePhone({ items: [item] });
    await phone.engine.takeOffItems([item.id]);

    await phone.goOnline();

    expect(phone.getItem(item.id).status).toBe('offShelf');
    expect(phone.getItem(item.id)).not.toHaveProperty('isTakeOffPending');
  });

  it('can be undone after a double tap', async () => {
    const phone = await launchOfflinePhone({ items: [item] });
    const [, takeOffs] = await Promise.all([1, 2].map(() => phone.engine.takeOffItems([item.id])));

    await phone.engine.undoTakeOff(takeOffs);
    await phone.goOnline();

    expect(phone.server.getItem(item.id).status).toBe('listed');
  });
});

describe('relistItems', () => {
  it('follows a take-off that is still queued', async () => {
    const phone = await launchOfflinePhone({ items: [item] });
    await phone.engine.takeOffItems([item.id]);

    await phone.engine.relistItems([item.id]);
    await phone.goOnline();

    expect(phone.server.getItem(item.id).status).toBe('listed');
  });

  it('does not list a returned item on a double tap', async () => {
    const returnedItem = buildItem({ status: 'returned' });
    const phone = await launchOfflinePhone({ items: [returnedItem] });

    await Promise.all([1, 2].map(() => phone.engine.relistItems([returnedItem.id])));

    expect(phone.getItem(returnedItem.id).status).toBe('offShelf');
    expect(phone.getState().operations).toHaveLength(1);
  });
});

it('rejects an action of an inactive business', async () => {
  const phone = await launchPhone({ business: buildBusiness({ status: 'suspended' }) });

  await expect(phone.engine.takeOffItems([item.id])).rejects.toThrow('active business');
});

it('keeps the order of more than ten operations across a restart', async () => {
  const phone = await launchOfflinePhone({ items: [item] });
  for (let ownPrice = 1; ownPrice <= 12; ownPrice += 1) {
    await phone.engine.updateItem(item.id, { ownPrice }, { ownPrice: ownPrice - 1 });
  }
  const { operations } = phone.getState();

  await phone.restart();

  expect(phone.getState().operations).toEqual(operations);
});
