import { randomUUID } from 'node:crypto';

import { getWeekStart } from '../../src/domain/calendar';
import { buildItemFields } from '../fakes/factories';
import { getSamplePhoto } from '../harness/samplePhoto';

// Each step takes its own parameters merged with the run's `server`, `dealer`, `phone`, `sales` and
// `stepIndex`. A dealer's action resolves to its operations. Prices and notes contain `stepIndex`,
// so that the server's final state shows how often each action was applied.

const isListed = ({ status }) => status === 'listed';
const isSold = ({ status }) => status === 'sold';
const isUnsold = (item) => !isSold(item);
const isRelistable = (item) => isUnsold(item) && !isListed(item);

const listPhoneItems = ({ phone }) => phone.engine.getState().items;
const listServerItems = ({ dealer }) => dealer.listItems();

/** Returns a step that runs on one eligible item, latest first, or does nothing if there is none. */
const defineItemStep = (listItems, isEligible, runStep) => async (context) => {
  const items = (await listItems(context)).filter(isEligible).reverse();
  return items.length > 0 ? runStep(items[context.itemIndex % items.length], context) : undefined;
};

async function savePhotos(phone, photoCount) {
  const photoIds = Array.from({ length: photoCount }, () => randomUUID());
  for (const photoId of photoIds) await phone.engine.savePhoto(photoId, getSamplePhoto());
  return photoIds;
}

async function createItem({ phone, photoCount, ownPrice = 100_000 }) {
  const photoIds = await savePhotos(phone, photoCount);
  return phone.engine.createItem(randomUUID(), buildItemFields({ ownPrice, photoIds }));
}

// The spaces around the text check that the app trims as the server does.
const extendNotes = (item, stepIndex) => `${item.notes} note-${stepIndex} `;

async function replaceCoverPhoto(item, { phone, stepIndex }) {
  const previousIds = item.photos.map(({ id }) => id);
  const photoIds = [...(await savePhotos(phone, 1)), ...previousIds.slice(1)];
  return phone.engine.updateItem(
    item.id,
    { photoIds, notes: extendNotes(item, stepIndex) },
    { photoIds: previousIds, notes: item.notes },
  );
}

async function takeOffItems(phone, items) {
  phone.undoableTakeOffs = await phone.engine.takeOffItems(items.map(({ id }) => id));
  return phone.undoableTakeOffs;
}

export async function sellItem(item, { server, sales, stepIndex }) {
  try {
    sales.push({ itemId: item.id, stepIndex, orderId: await server.marketplace.recordSale(item) });
  } catch (error) {
    if (error.code !== 'not_listed') throw error;
  }
}

async function returnItem(item, { server, sales }) {
  const { orderId } = sales.findLast(({ itemId }) => itemId === item.id);
  await server.marketplace.recordReturn(item.id, orderId);
}

async function recordViews(item, { server, count }) {
  const weekStart = getWeekStart(Date.now());
  await server.marketplace.recordViews([{ itemId: item.id, weekStart, count }]);
}

export const STEPS = {
  createItem,
  createInvalidItem: ({ phone }) => createItem({ phone, photoCount: 1, ownPrice: 0 }),
  changePrice: defineItemStep(listPhoneItems, isUnsold, ({ id, ownPrice }, { phone, stepIndex }) =>
    phone.engine.updateItem(id, { ownPrice: 1000 + stepIndex }, { ownPrice }),
  ),
  appendNote: defineItemStep(listPhoneItems, isUnsold, (item, { phone, stepIndex }) =>
    phone.engine.updateItem(
      item.id,
      { notes: extendNotes(item, stepIndex) },
      { notes: item.notes },
    ),
  ),
  replaceCoverPhoto: defineItemStep(listPhoneItems, isUnsold, replaceCoverPhoto),
  takeOffItem: defineItemStep(listPhoneItems, isListed, (item, { phone }) =>
    takeOffItems(phone, [item]),
  ),
  takeOffAllItems: ({ phone }) => takeOffItems(phone, listPhoneItems({ phone }).filter(isListed)),
  undoTakeOff: ({ phone }) => phone.engine.undoTakeOff(phone.undoableTakeOffs.splice(0)),
  relistItem: defineItemStep(listPhoneItems, isRelistable, ({ id }, { phone }) =>
    phone.engine.relistItems([id]),
  ),
  deleteItem: defineItemStep(listPhoneItems, isUnsold, ({ id }, { phone }) =>
    phone.engine.deleteItem(id),
  ),

  // The marketplace tries to sell any item, as a shopper with an outdated page would.
  sellItem: defineItemStep(listServerItems, () => true, sellItem),
  returnItem: defineItemStep(listServerItems, isSold, returnItem),
  recordViews: defineItemStep(listServerItems, ({ deleted }) => !deleted, recordViews),

  async runNetwork({ phone, networkEvents }) {
    for (const eventName of networkEvents) await phone.runNetworkEvent(eventName);
  },
  syncPhone: ({ phone }) => phone.sync(),
  deliverLateRequests: ({ phone }) => phone.network.deliverLateRequests(),
  scheduleKill: ({ phone, writeCount }) => phone.storage.killAfterWrites(writeCount),
  advanceClock: ({ phone, durationMs }) => phone.clock.advance(durationMs),
};
