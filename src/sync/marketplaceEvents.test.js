import { buildItem } from '../../dev/fakes/factories';
import { launchPhone } from '../../dev/fakes/testPhone';

const item = buildItem();

describe('marketplace events', () => {
  async function launchListeningPhone(options) {
    const phone = await launchPhone({ items: [item], ...options });
    const listener = jest.fn();
    phone.engine.subscribeToMarketplaceEvents(listener);
    return { phone, listener };
  }

  it.each(['sold', 'returned'])('announce an item that becomes %s', async (status) => {
    const { phone, listener } = await launchListeningPhone();
    phone.server.changeItem(item.id, { status });

    await phone.sync();

    expect(listener.mock.calls).toEqual([[[{ type: status, item: phone.getItem(item.id) }]]]);
  });

  it('are silent when a sold item changes again', async () => {
    const soldItem = buildItem({ status: 'sold' });
    const { phone, listener } = await launchListeningPhone({ items: [soldItem] });
    phone.server.changeItem(soldItem.id, { notes: 'Delivered' });

    await phone.sync();

    expect(listener).not.toHaveBeenCalled();
  });

  it('are silent during a first download', async () => {
    const items = [buildItem({ status: 'sold' })];
    const { phone, listener } = await launchListeningPhone({ items, isOffline: true });

    await phone.goOnline();

    expect(listener).not.toHaveBeenCalled();
  });

  it('announce a sale that first arrives in the reply to a retried push', async () => {
    const { phone, listener } = await launchListeningPhone();
    phone.goOffline();
    await phone.engine.updateItem(item.id, { notes: 'Serviced' }, { notes: '' });
    await phone.pushAndLoseReply();
    phone.server.changeItem(item.id, { status: 'sold' });

    await phone.goOnline();

    expect(listener.mock.calls).toMatchObject([[[{ type: 'sold' }]]]);
  });

  it('leave a sale to the refusal that reports it', async () => {
    const { phone, listener } = await launchListeningPhone();
    phone.server.changeItem(item.id, { status: 'sold' });

    await phone.engine.takeOffItems([item.id]);
    await phone.sync();

    expect(listener).not.toHaveBeenCalled();
  });
});
