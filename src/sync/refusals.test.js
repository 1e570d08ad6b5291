import { buildItem } from '../../dev/fakes/factories';
import { launchOfflinePhone, launchPhone } from '../../dev/fakes/testPhone';

const item = buildItem({ brand: 'Honda', model: 'Vezel' });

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
