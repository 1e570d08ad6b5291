import { PHOTO_SIZE_PX } from '../constants/item';
import { hasBoxContents } from '../domain/itemFormValues';
import { calculateRetailPrice } from '../domain/money';

const STATUS_AFTER_RELIST = { offShelf: 'listed', returned: 'offShelf' };

export const getLastEventId = (item) => item.statusEvents.at(-1).id;

function changeStatus({ isTakeOffPending, ...item }, status, operation, { memberEmail }) {
  const at = operation.updatedAt;
  const event = { id: operation.clientId, from: item.status, to: status, at };
  return {
    ...item,
    status,
    updatedAt: at,
    listedAt: status === 'listed' ? at : item.listedAt,
    statusEvents: [...item.statusEvents, { ...event, actor: 'merchant', memberEmail }],
  };
}

function resolvePhoto(item, photoId) {
  const unsentPhoto = { id: photoId, blobKey: null, width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX };
  return item.photos.find((photo) => photo.id === photoId) ?? unsentPhoto;
}

function assignFields(item, { fields: { photoIds, ...fields }, updatedAt }, { marginPct }) {
  const merged = { ...item, ...fields, updatedAt };
  const luxuryDetails = merged.luxuryDetails ?? { boxContents: [] };
  return {
    ...merged,
    carDetails: merged.category === 'car' ? merged.carDetails : null,
    luxuryDetails: hasBoxContents(merged.category) ? luxuryDetails : null,
    photos: photoIds?.map((photoId) => resolvePhoto(item, photoId)) ?? item.photos,
    retailPrice:
      merged.ownPrice === item.ownPrice
        ? item.retailPrice
        : calculateRetailPrice(merged.ownPrice, marginPct),
  };
}

function applyCreate(operation, context) {
  const emptyItem = {
    id: operation.itemId,
    revision: 0,
    status: null,
    deleted: false,
    materials: [],
    stockReference: '',
    notes: '',
    createdAt: operation.updatedAt,
    soldAt: null,
    returnedAt: null,
    photos: [],
    statusEvents: [],
    priceEvents: [],
  };
  return changeStatus(assignFields(emptyItem, operation, context), 'listed', operation, context);
}

function applyUpdate(item, operation, context) {
  const updatedItem = assignFields(item, operation, context);
  if (updatedItem.ownPrice === item.ownPrice) return updatedItem;
  const priceEvent = {
    from: item.ownPrice,
    to: updatedItem.ownPrice,
    at: operation.updatedAt,
    memberEmail: context.memberEmail,
  };
  return { ...updatedItem, priceEvents: [...item.priceEvents, priceEvent] };
}

function applyTakeOff(item, operation, context) {
  if (item.status !== 'listed') return item;
  return { ...changeStatus(item, 'offShelf', operation, context), isTakeOffPending: true };
}

function applyRelist(item, operation, context) {
  const status = STATUS_AFTER_RELIST[item.status];
  if (!status || getLastEventId(item) !== operation.previousEventId) return item;
  return changeStatus(item, status, operation, context);
}

const REDUCERS = {
  createItem: (item) => item,
  updateItem: applyUpdate,
  takeOffItem: applyTakeOff,
  relistItem: applyRelist,
  deleteItem: (item) => ({ ...item, deleted: true }),
};

function applyOperation(item, operation, context) {
  if (!item) return operation.type === 'createItem' ? applyCreate(operation, context) : null;
  if (item.deleted || item.status === 'sold') return item;
  return REDUCERS[operation.type](item, operation, context);
}

/**
 * Returns the item that screens show: its confirmed record, if any, with its unanswered operations
 * applied in order. Returns null if the item is deleted or does not exist.
 *
 * @param {{ item: object, answeredClientIds?: string[] } | undefined} record
 * @param {object[]} operations The queued operations of this item.
 * @param {{ marginPct: number, memberEmail: string }} context
 */
export function applyOperations(record, operations, context) {
  const item = operations
    .filter(({ clientId }) => !record?.answeredClientIds?.includes(clientId))
    .reduce((current, operation) => applyOperation(current, operation, context), record?.item);
  return item && !item.deleted ? item : null;
}
