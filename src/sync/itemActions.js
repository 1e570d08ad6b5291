import { getLastEventId } from './applyOperations';
import { getOperationPhotoIds } from './photoCleanup';
import { assertFitsInBatch } from './pushBatch';
import { cleanMultilineText } from '../domain/textInput';

/**
 * Returns `fields` as a restart would read them, with all text as the server would store it. Any
 * difference would make the dealer's next edit look stale.
 */
const normalizeFields = (fields) =>
  JSON.parse(JSON.stringify(fields), (_, value) =>
    typeof value === 'string' ? cleanMultilineText(value) : value,
  );

/** The dealer's changes to items. Each resolves to its operations, once they are on disk. */
export function createItemActions({ store, getState, clock, createId, canWrite, onEnqueue }) {
  const buildOperation = (type, itemId, payload) => ({
    clientId: createId(),
    updatedAt: new Date(clock.now()).toISOString(),
    type,
    itemId,
    ...payload,
  });

  /** `buildOperations` sees every earlier action, and returns the queued operation for a repeat. */
  async function enqueueOperations(buildOperations) {
    if (!canWrite()) throw new Error('Operations require an active business');
    const operations = await store.runExclusive(async () => {
      const builtOperations = buildOperations();
      const queuedOperations = new Set(store.queue.getOperations());
      const newOperations = builtOperations.filter((operation) => !queuedOperations.has(operation));
      newOperations.forEach(assertFitsInBatch);
      await store.queue.append(newOperations);
      store.photos.unpin(newOperations.flatMap(getOperationPhotoIds));
      return builtOperations;
    });
    onEnqueue();
    return operations;
  }

  /** Maps each value of `key` to the last queued operation of `type` that has it. */
  function indexQueue(type, key) {
    const operations = store.queue.getOperations().filter((operation) => operation.type === type);
    return new Map(operations.map((operation) => [operation[key], operation]));
  }

  const createItem = (itemId, fields) =>
    enqueueOperations(() => {
      if (store.confirmed.getItem(itemId)) return [];
      const queuedCreate = indexQueue('createItem', 'itemId').get(itemId);
      const payload = { fields: normalizeFields(fields) };
      return [queuedCreate ?? buildOperation('createItem', itemId, payload)];
    });

  const updateItems = (updates) =>
    enqueueOperations(() =>
      updates
        .filter(({ fields }) => Object.keys(fields).length > 0)
        .map(({ itemId, fields, previousFields }) =>
          buildOperation('updateItem', itemId, { fields: normalizeFields(fields), previousFields }),
        ),
    );

  // A second take-off would add a server event that makes the Undo of the first one stale.
  const takeOffItems = (itemIds) =>
    enqueueOperations(() => {
      const queuedTakeOffs = indexQueue('takeOffItem', 'itemId');
      return itemIds.map((itemId) =>
        getState().itemsById.get(itemId)?.isTakeOffPending
          ? queuedTakeOffs.get(itemId)
          : buildOperation('takeOffItem', itemId),
      );
    });

  const enqueueRelists = (relists) =>
    enqueueOperations(() => {
      const queuedRelists = indexQueue('relistItem', 'previousEventId');
      return relists.map(
        ({ itemId, previousEventId }) =>
          queuedRelists.get(previousEventId) ??
          buildOperation('relistItem', itemId, { previousEventId }),
      );
    });

  function relistItems(itemIds) {
    const items = itemIds.map((itemId) => getState().itemsById.get(itemId)).filter(Boolean);
    return enqueueRelists(
      items.map((item) => ({ itemId: item.id, previousEventId: getLastEventId(item) })),
    );
  }

  // Naming the take-off's own event keeps an Undo from reversing a colleague's later take-off.
  const undoTakeOff = (takeOffs) =>
    enqueueRelists(takeOffs.map(({ itemId, clientId }) => ({ itemId, previousEventId: clientId })));

  return {
    createItem,
    updateItem: (itemId, fields, previousFields) =>
      updateItems([{ itemId, fields, previousFields }]),
    updateItems,
    takeOffItems,
    relistItems,
    undoTakeOff,
    deleteItem: (itemId) => enqueueOperations(() => [buildOperation('deleteItem', itemId)]),
  };
}
