import { findMarketplaceEvents } from './marketplaceEvents';
import { selectBatch } from './pushBatch';
import { getItemName } from '../domain/itemName';

// The same body would get these errors again. Any other error can be transient.
const BODY_ERROR_CODES = ['validation_error', 'payload_too_large'];

/** Returns one record for each item in `results`, with all of its answered, queued operations. */
function buildItemRecords(store, results) {
  const queuedIds = new Set(store.queue.getOperations().map(({ clientId }) => clientId));
  const records = new Map();
  for (const { clientId, item } of results.filter((result) => result.item)) {
    const previous = records.get(item.id) ?? store.confirmed.getItemRecords().get(item.id);
    const previousIds = (previous?.answeredClientIds ?? []).filter((id) => queuedIds.has(id));
    records.set(item.id, { item, answeredClientIds: [...new Set([...previousIds, clientId])] });
  }
  return [...records.values()];
}

/** An item whose create was refused is not on the server, so only that operation has its name. */
function findItemName(store, operation, result) {
  const refusedOperations = Object.values(store.refusals.getAll()).map((entry) => entry.operation);
  const createOperation = [operation, ...refusedOperations].find(
    ({ type, itemId }) => type === 'createItem' && itemId === operation.itemId,
  );
  const source =
    result.item ?? createOperation?.fields ?? store.confirmed.getItem(operation.itemId);
  return source?.brand ? getItemName(source) : '';
}

async function saveRefusal(store, operation, result, now) {
  if (store.refusals.getAll()[operation.clientId]) return;
  await store.refusals.set(operation.clientId, {
    clientId: operation.clientId,
    operation,
    reason: result.outcome === 'conflict' ? result.conflict : 'rejected',
    errors: result.errors ?? null,
    itemName: findItemName(store, operation, result),
    refusedAt: now,
    isAnnounced: false,
  });
}

// The operations leave the queue last. After a kill they are sent again and get the same outcomes.
async function saveResults(store, batch, results, now) {
  const itemRecords = buildItemRecords(store, results);
  // A refusal reports its own sale, as "Already sold".
  const soldResults = results.filter(({ conflict }) => conflict === 'sold');
  const unreportedItems = itemRecords
    .map(({ item }) => item)
    .filter(({ id }) => !soldResults.some(({ item }) => item.id === id));
  const marketplaceEvents = findMarketplaceEvents(store.confirmed, unreportedItems);

  await store.confirmed.saveItemRecords(itemRecords);
  for (const [index, result] of results.entries()) {
    if (result.outcome !== 'applied') await saveRefusal(store, batch[index], result, now);
  }
  await store.queue.remove(batch.map(({ clientId }) => clientId));
  return marketplaceEvents;
}

/**
 * Resolves to `{ batch, results }` for `batch` or its first part. A body that the server refuses
 * whole would block the queue, so it is halved until it is accepted or one operation is rejected.
 */
async function sendBatch(apiClient, batch) {
  try {
    const { results } = await apiClient.pushOperations(batch);
    return { batch, results };
  } catch (error) {
    if (!BODY_ERROR_CODES.includes(error.code)) throw error;
    if (batch.length === 1) return { batch, results: [{ outcome: 'rejected', item: null }] };
    return sendBatch(apiClient, selectBatch(batch, Math.floor(batch.length / 2)));
  }
}

/** Sends one batch of the queue and stores the results. Resolves to `{ marketplaceEvents }`. */
export async function pushNextBatch({ apiClient, store, clock }) {
  const { batch, results } = await sendBatch(apiClient, selectBatch(store.queue.getOperations()));
  const marketplaceEvents = await store.runExclusive(() =>
    saveResults(store, batch, results, clock.now()),
  );
  return { marketplaceEvents };
}
