import { applyOperations } from './applyOperations';
import { createEmitter } from '../api/emitter';

const compareRefusals = (first, second) =>
  first.refusedAt - second.refusedAt ||
  Date.parse(first.operation.updatedAt) - Date.parse(second.operation.updatedAt);

/** Recomputes the entries of `itemIds` in `itemsById`. Every other item keeps its identity. */
function projectItems(itemsById, itemIds, store, context) {
  const operationsByItemId = new Map([...itemIds].map((itemId) => [itemId, []]));
  for (const operation of store.queue.getOperations()) {
    operationsByItemId.get(operation.itemId)?.push(operation);
  }
  operationsByItemId.forEach((operations, itemId) => {
    const item = applyOperations(store.confirmed.getItemRecords().get(itemId), operations, context);
    if (item) itemsById.set(itemId, item);
    else itemsById.delete(itemId);
  });
  return { itemsById, items: Array.from(itemsById.values()) };
}

/**
 * The immutable state that screens subscribe to. A slice keeps its identity until it changes.
 * `getContext` returns the context for `applyOperations`.
 */
export function createStockState(getContext) {
  const { subscribe, emit } = createEmitter();
  let state = { isOffline: false, isSyncing: false, hasSyncFailed: false, uploads: new Map() };
  let refusalsById = null;

  function setState(slices) {
    if (Object.keys(slices).every((name) => slices[name] === state[name])) return;
    state = { ...state, ...slices };
    emit();
  }

  function readRefusals(store) {
    if (refusalsById === store.refusals.getAll()) return state.refusals;
    refusalsById = store.refusals.getAll();
    return Object.values(refusalsById).sort(compareRefusals);
  }

  const readSlices = (store) => ({
    viewCounts: store.confirmed.getViewCounts(),
    pickLists: store.confirmed.getPickLists(),
    lastSyncedAt: store.confirmed.getLastSyncedAt(),
    hasDownloaded: store.confirmed.getLastSyncedAt() !== null,
    operations: store.queue.getOperations(),
    unreadableOperationCount: store.queue.getUnreadableCount(),
    refusals: readRefusals(store),
    drafts: store.drafts.getAll(),
    localPhotoIds: store.photos.getIds(),
  });

  function loadFromStore(store) {
    const itemsById = new Map();
    store.confirmed.getItemRecords().forEach(({ item }, itemId) => {
      if (!item.deleted) itemsById.set(itemId, item);
    });
    const queuedItemIds = store.queue.getOperations().map(({ itemId }) => itemId);
    const itemSlices = projectItems(itemsById, queuedItemIds, store, getContext());
    setState({ ...readSlices(store), ...itemSlices });
  }

  function updateFromStore(store, changedItemIds) {
    const itemSlices =
      changedItemIds.size > 0 &&
      projectItems(new Map(state.itemsById), changedItemIds, store, getContext());
    setState({ ...readSlices(store), ...itemSlices });
  }

  return { getState: () => state, subscribe, setState, loadFromStore, updateFromStore };
}
