import { buildItem } from '../../../dev/fakes/factories';
import { launchOfflinePhone } from '../../../dev/fakes/testPhone';

const item = buildItem();

/** Queues a create with a photo under `key`, then a take-off of `item`. */
async function launchPhoneWithQueue() {
  const phone = await launchOfflinePhone({ items: [item] });
  const { itemId, photoIds } = await phone.addItem();
  await phone.engine.takeOffItems([item.id]);
  return { phone, itemId, photoIds, key: `stock/${phone.member.id}/operations/1` };
}

describe.each(['{"clientId', '{}'])('the corrupt operation %s', (corruptText) => {
  async function launchPhoneWithCorruptCreate() {
    const context = await launchPhoneWithQueue();
    await context.phone.storage.setItem(context.key, corruptText);
    await context.phone.restart();
    await context.phone.goOnline();
    return context;
  }

  it('does not block the operations behind it', async () => {
    const { phone } = await launchPhoneWithCorruptCreate();

    expect(phone.server.getItem(item.id).status).toBe('offShelf');
  });

  it('is counted at every launch', async () => {
    const { phone } = await launchPhoneWithCorruptCreate();

    await phone.restart();

    expect(phone.getState().unreadableOperationCount).toBe(1);
  });

  it('keeps its photo files', async () => {
    const { phone, photoIds } = await launchPhoneWithCorruptCreate();

    expect(await phone.listPhotoFiles()).toEqual(photoIds);
  });

  it('is removed by discardUnreadableOperations', async () => {
    const { phone, key } = await launchPhoneWithCorruptCreate();

    await phone.engine.discardUnreadableOperations();

    expect(phone.getState().unreadableOperationCount).toBe(0);
    expect(await phone.storage.getItem(key)).toBeNull();
  });
});

describe('a transient read failure', () => {
  /** Restarts with `multiGet` in place of the storage's own. The store may fail to open. */
  async function restartWithFaultyRead(phone, multiGet) {
    const multiGetSpy = jest.spyOn(phone.storage, 'multiGet').mockImplementation(multiGet);
    await Promise.allSettled([phone.restart()]);
    multiGetSpy.mockRestore();
  }

  const rejectRead = () => Promise.reject(new Error('I/O error'));
  const readNoValues = async (keys) => keys.map((key) => [key, null]);

  it.each([
    ['rejects', rejectRead],
    ['returns no values', readNoValues],
  ])('that %s loses no item or photo', async (_, multiGet) => {
    const { phone, itemId } = await launchPhoneWithQueue();
    await restartWithFaultyRead(phone, multiGet);
    await phone.goOnline();

    await phone.restart();

    expect(phone.server.getItem(itemId).photos).toMatchObject([{ blobKey: expect.any(String) }]);
  });

  it('lets no new operation overwrite an unread one', async () => {
    const { phone } = await launchPhoneWithQueue();
    await restartWithFaultyRead(phone, readNoValues);
    await phone.engine.deleteItem(item.id);

    await phone.restart();

    const types = phone.getState().operations.map(({ type }) => type);
    expect(types).toEqual(['createItem', 'takeOffItem', 'deleteItem']);
  });
});
