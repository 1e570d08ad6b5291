import { buildItem } from '../../dev/fakes/factories';
import { launchPhone } from '../../dev/fakes/testPhone';
import { ApiError } from '../api/errors';

const item = buildItem();
const PICK_LISTS = [{ category: 'car', field: 'brand', brand: null, values: ['Honda'] }];
const buildViews = (weekStart, count = 12) => ({ itemId: item.id, weekStart, count });

describe('a first download of several pages', () => {
  const items = Array.from({ length: 1100 }, () => buildItem());

  async function downloadFirstPage() {
    const phone = await launchPhone({ items, isOffline: true });
    const deliverPage = phone.delayNextReply('pullChanges');
    await phone.goOnline();
    return { phone, deliverPage };
  }

  it('stores every item', async () => {
    const phone = await launchPhone({ items });

    expect(phone.getState().items).toHaveLength(1100);
    expect(phone.getState().hasDownloaded).toBe(true);
  });

  it('shows the items so far while it is incomplete', async () => {
    const { phone, deliverPage } = await downloadFirstPage();
    phone.goOffline();

    await deliverPage();

    expect(phone.getState().items).toHaveLength(500);
    expect(phone.getState().hasDownloaded).toBe(false);
  });

  it('resumes at its cursor after a restart', async () => {
    const { phone, deliverPage } = await downloadFirstPage();
    phone.goOffline();
    await deliverPage();

    await phone.restart();

    expect(phone.apiClient.pullChanges).toHaveBeenLastCalledWith('500');
  });

  it('pushes a take-off before the next page', async () => {
    const { phone, deliverPage } = await downloadFirstPage();
    await phone.engine.takeOffItems([items[0].id]);
    phone.delayNextReply('pullChanges');

    await deliverPage();

    expect(phone.server.getItem(items[0].id).status).toBe('offShelf');
  });
});

it('opens offline on the stored items, views, pick lists and sync time', async () => {
  const itemViews = [buildViews('2026-06-01')];
  const phone = await launchPhone({ items: [item], itemViews, pickLists: PICK_LISTS });
  const lastSyncedAt = phone.clock.now();
  phone.goOffline();
  await phone.clock.advance(5000);

  await phone.restart();

  expect(phone.getState()).toMatchObject({ items: [item], pickLists: PICK_LISTS, lastSyncedAt });
  expect(phone.getState().viewCounts.get('2026-06-01').get(item.id)).toBe(12);
});

it('hides an item that a colleague deleted', async () => {
  const phone = await launchPhone({ items: [item] });
  phone.server.changeItem(item.id, { deleted: true });

  await phone.sync();

  expect(phone.getState().items).toEqual([]);
});

it('keeps the higher revision of an item', async () => {
  const phone = await launchPhone({ items: [item] });
  const outdatedPage = await phone.apiClient.pullChanges(null);
  phone.server.changeItem(item.id, { ownPrice: 900 });
  await phone.sync();
  phone.apiClient.pullChanges.mockResolvedValueOnce(outdatedPage);

  await phone.sync();

  expect(phone.getItem(item.id).ownPrice).toBe(900);
});

it('reports a changed business once', async () => {
  const phone = await launchPhone();
  phone.apiClient.changeBusiness({ marginPct: 20 });

  await phone.sync();
  await phone.sync();

  expect(phone.onBusinessChange.mock.calls).toMatchObject([[{ marginPct: 20 }]]);
});

describe('views', () => {
  it('replace the count of their week', async () => {
    const phone = await launchPhone({ itemViews: [buildViews('2026-06-01', 12)] });
    phone.server.putViews(buildViews('2026-06-01', 15));

    await phone.sync();

    expect(phone.getState().viewCounts.get('2026-06-01').get(item.id)).toBe(15);
  });

  it('are removed from the store after three weeks', async () => {
    const weekStarts = ['2026-05-11', '2026-05-18', '2026-05-25', '2026-06-01'];

    const phone = await launchPhone({ itemViews: weekStarts.map((week) => buildViews(week)) });

    expect([...phone.getState().viewCounts.keys()]).toEqual(weekStarts.slice(1));
    expect(String(await phone.storage.getAllKeys())).not.toContain(weekStarts[0]);
  });

  it("of the latest weeks are kept when the phone's clock is a year ahead", async () => {
    const phone = await launchPhone({ itemViews: [buildViews('2025-06-02')] });

    expect(phone.getState().viewCounts.has('2025-06-02')).toBe(true);
  });
});

describe('invalid_cursor', () => {
  const error = new ApiError({ status: 400, code: 'invalid_cursor' });

  it('replaces the confirmed records, also those with a higher revision', async () => {
    const phone = await launchPhone({ items: [item] });
    const restoredPage = await phone.apiClient.pullChanges(null);
    phone.server.putItem(buildItem());
    phone.server.changeItem(item.id, { ownPrice: 900 });
    await phone.sync();
    phone.apiClient.pullChanges.mockRejectedValueOnce(error).mockResolvedValueOnce(restoredPage);

    await phone.sync();

    expect(phone.apiClient.pullChanges).toHaveBeenLastCalledWith(null);
    expect(phone.getState().items).toEqual([item]);
  });

  it('keeps an operation that was queued during the pull', async () => {
    const phone = await launchPhone({ items: [item] });
    phone.apiClient.pullChanges.mockImplementationOnce(async () => {
      await phone.engine.takeOffItems([item.id]);
      throw error;
    });

    await phone.sync();

    expect(phone.server.getItem(item.id).status).toBe('offShelf');
  });
});
