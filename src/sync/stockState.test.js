import { buildItem } from '../../dev/fakes/factories';
import { launchPhone } from '../../dev/fakes/testPhone';

const items = [buildItem(), buildItem(), buildItem()];
const itemViews = ['2026-05-25', '2026-06-01'].map((weekStart) => ({
  itemId: items[0].id,
  weekStart,
  count: 3,
}));

const listChangedKeys = (before, after) =>
  Object.keys(after).filter((key) => before[key] !== after[key]);

async function launchFilledPhone() {
  const phone = await launchPhone({ items, itemViews, pickLists: [{ values: ['Honda'] }] });
  phone.stallUploads();
  await phone.addItem();
  return { phone, previousState: phone.getState() };
}

it('changes only lastSyncedAt after an empty pull', async () => {
  const { phone, previousState } = await launchFilledPhone();

  await phone.clock.advance(60_000);

  expect(listChangedKeys(previousState, phone.getState())).toEqual(['lastSyncedAt']);
});

it('changes only uploads on upload progress', async () => {
  const { phone, previousState } = await launchFilledPhone();

  phone.apiClient.uploadPhoto.mock.calls[0][2].onProgress(0.5);

  expect(listChangedKeys(previousState, phone.getState())).toEqual(['uploads']);
});

it('changes only the view counts of one week after a pull with a new count', async () => {
  const { phone, previousState } = await launchFilledPhone();
  phone.server.putViews({ ...itemViews[1], count: 4 });

  await phone.sync();

  const [before, after] = [previousState, phone.getState()];
  expect(listChangedKeys(before, after)).toEqual(['viewCounts']);
  expect(after.viewCounts.get('2026-05-25')).toBe(before.viewCounts.get('2026-05-25'));
  expect(before.viewCounts.get('2026-06-01').get(items[0].id)).toBe(3);
});

it.each([
  ['a pull with one change', ({ server }) => server.changeItem(items[1].id, { ownPrice: 900 })],
  ['a confirmed take-off', ({ engine }) => engine.takeOffItems([items[1].id])],
])('changes the identity of one item after %s', async (_, changeItem) => {
  const { phone, previousState } = await launchFilledPhone();

  await changeItem(phone);
  await phone.sync();

  expect(listChangedKeys(previousState.items, phone.getState().items)).toEqual(['1']);
});
