import { buildPhoto } from './factories';
import { applyOperations, getLastEventId } from '../../src/sync/applyOperations';

const PAGE_SIZE = 500;

function isStale(item, { type, fields, previousFields, previousEventId }) {
  if (type === 'relistItem') {
    return item.status !== 'listed' && getLastEventId(item) !== previousEventId;
  }
  if (type !== 'updateItem') return false;
  const current = { ...item, photoIds: item.photos.map(({ id }) => id) };
  const isCurrent = (source, name) =>
    JSON.stringify(source[name]) === JSON.stringify(current[name]);
  return Object.keys(fields).some(
    (name) => !isCurrent(fields, name) && !isCurrent(previousFields, name),
  );
}

function findConflict(item, operation) {
  if (item.status === 'sold') return 'sold';
  if (item.deleted && operation.type !== 'deleteItem') return 'deleted';
  return isStale(item, operation) ? 'stale' : null;
}

/**
 * One business's stock behind /sync and /photos, in memory. It validates no field and reuses the
 * app's own reducer, so only dev/simulation shows that the app agrees with the real server.
 */
export function createFakeServer({ items = [], itemViews = [], pickLists = [] } = {}) {
  const itemsById = new Map();
  const viewsByKey = new Map();
  const outcomesByClientId = new Map();
  let revision = 0;
  let nextErrors = null;

  function putItem({ isTakeOffPending, ...item }) {
    revision += 1;
    itemsById.set(item.id, { ...item, revision });
  }

  const changeItem = (itemId, changes) => putItem({ ...itemsById.get(itemId), ...changes });

  function putViews(views) {
    revision += 1;
    viewsByKey.set(`${views.weekStart}/${views.itemId}`, { views, revision });
  }

  function applyOperation(item, operation, context) {
    if (operation.type === 'deleteItem') return { ...item, deleted: true };
    if (operation.type === 'takeOffItem' && item.status !== 'listed') {
      const event = { ...item.statusEvents.at(-1), id: `event-${revision}`, from: item.status };
      return { ...item, statusEvents: [...item.statusEvents, event] };
    }
    return applyOperations({ item }, [operation], context);
  }

  function decideOutcome(operation, context) {
    const item = itemsById.get(operation.itemId);
    const isItemIdValid = operation.type === 'createItem' ? !item : Boolean(item);
    const errors = nextErrors ?? (isItemIdValid ? null : { itemId: ['invalid'] });
    nextErrors = null;
    if (errors) return { outcome: 'rejected', errors };
    const conflict = item && findConflict(item, operation);
    if (conflict) return { outcome: 'conflict', conflict };
    putItem(applyOperation(item, operation, context));
    return { outcome: 'applied' };
  }

  function pushOperation(operation, context) {
    const { clientId, itemId } = operation;
    if (!outcomesByClientId.has(clientId)) {
      outcomesByClientId.set(clientId, decideOutcome(operation, context));
    }
    return { clientId, ...outcomesByClientId.get(clientId), item: itemsById.get(itemId) ?? null };
  }

  function pullChanges(cursor) {
    const changes = [...itemsById.values(), ...viewsByKey.values()]
      .filter((change) => change.revision > Number(cursor))
      .sort((first, second) => first.revision - second.revision);
    const page = changes.slice(0, PAGE_SIZE);
    return {
      cursor: String(page.at(-1)?.revision ?? revision),
      hasMore: changes.length > PAGE_SIZE,
      items: page.filter(({ views }) => !views),
      itemViews: page.map(({ views }) => views).filter(Boolean),
      pickLists: cursor === null ? pickLists : null,
    };
  }

  /** Returns the photo's blobKey, or null if no item has the photo. */
  function storePhoto(photoId) {
    const item = [...itemsById.values()].find(({ photos }) =>
      photos.some(({ id }) => id === photoId),
    );
    if (!item) return null;
    const uploadedPhoto = buildPhoto({ id: photoId });
    const photos = item.photos.map((photo) => (photo.id === photoId ? uploadedPhoto : photo));
    changeItem(item.id, { photos });
    return uploadedPhoto.blobKey;
  }

  items.forEach(putItem);
  itemViews.forEach(putViews);

  return {
    getItem: (itemId) => itemsById.get(itemId),
    listItems: () => [...itemsById.values()],
    putItem,
    changeItem,
    putViews,
    pushOperation,
    pullChanges,
    storePhoto,
    rejectNextOperation(errors) {
      nextErrors = errors;
    },
  };
}
