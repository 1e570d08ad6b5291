import { createShardedMap } from './shardedMap';
import { createWeeklyViews } from './weeklyViews';

const PREFIX = 'confirmed/';
const CHECKPOINT_KEY = `${PREFIX}checkpoint`;
const PICK_LISTS_KEY = `${PREFIX}pickLists`;
const ITEMS_PER_SHARD = 100;

function createEmptyRecords(memberStorage) {
  return {
    checkpoint: { cursor: null, lastSyncedAt: null },
    pickLists: [],
    items: createShardedMap(memberStorage, {
      name: `${PREFIX}items`,
      shardCapacity: ITEMS_PER_SHARD,
    }),
    views: createWeeklyViews(memberStorage, `${PREFIX}views`),
  };
}

/** Rejects if a key that the checkpoint covers is missing or unreadable. */
async function loadRecords(memberStorage, storedKeys) {
  const [checkpoint, pickLists] = await memberStorage.read([CHECKPOINT_KEY, PICK_LISTS_KEY]);
  if (!checkpoint || (checkpoint.hasPickLists && !pickLists)) {
    throw new Error(`${CHECKPOINT_KEY} or ${PICK_LISTS_KEY} is unreadable`);
  }
  const { items, views } = createEmptyRecords(memberStorage);
  await items.load(storedKeys, checkpoint.itemShardCount);
  await views.load(storedKeys, checkpoint.viewShardCounts);

  // A kill can leave the shards of a week that the checkpoint does not list.
  const keys = new Set([CHECKPOINT_KEY, PICK_LISTS_KEY, ...items.listKeys(), ...views.listKeys()]);
  await memberStorage.remove(storedKeys.filter((key) => key.startsWith(PREFIX) && !keys.has(key)));
  return { checkpoint, pickLists: pickLists ?? [], items, views };
}

const compactItem = (item) =>
  item.deleted ? { id: item.id, revision: item.revision, deleted: true } : item;

/**
 * The server's records, as last received. An item record is `{ item, answeredClientIds }`: the ids
 * name queued operations that `item` already reflects. Damaged records are cleared on opening, so
 * that the next pull downloads them afresh.
 */
export async function openConfirmedRecords(memberStorage, { storedKeys, onItemChange }) {
  let records = createEmptyRecords(memberStorage);

  async function clear() {
    // Remove the checkpoint first: without it, the next launch discards whatever a kill leaves.
    const keys = (await memberStorage.listKeys()).filter((key) => key.startsWith(PREFIX));
    await memberStorage.remove(keys.filter((key) => key === CHECKPOINT_KEY));
    await memberStorage.remove(keys.filter((key) => key !== CHECKPOINT_KEY));
    records.items.values.forEach((_, itemId) => onItemChange(itemId));
    records = createEmptyRecords(memberStorage);
  }

  function mergeItemRecord({ item, answeredClientIds }) {
    const stored = records.items.values.get(item.id);
    const isNewer = !stored || item.revision > stored.item.revision;
    if (!isNewer && !answeredClientIds) return null;
    return {
      item: isNewer ? compactItem(item) : stored.item,
      answeredClientIds: answeredClientIds ?? stored?.answeredClientIds,
    };
  }

  /** Stores item records. Of two copies of an item, the higher revision wins. */
  async function saveItemRecords(itemRecords) {
    const changedRecords = itemRecords.map(mergeItemRecord).filter(Boolean);
    changedRecords.forEach(({ item }) => onItemChange(item.id));
    await records.items.setEntries(changedRecords.map((record) => [record.item.id, record]));
  }

  async function saveCheckpoint(cursor, lastSyncedAt) {
    const checkpoint = {
      cursor,
      lastSyncedAt,
      hasPickLists: records.pickLists.length > 0,
      itemShardCount: records.items.listKeys().length,
      viewShardCounts: records.views.getShardCounts(),
    };
    await memberStorage.write(CHECKPOINT_KEY, checkpoint);
    records.checkpoint = checkpoint;
  }

  async function savePage({ cursor, hasMore, items, itemViews, pickLists }, now) {
    await saveItemRecords(items.map((item) => ({ item })));
    await records.views.save(itemViews);
    if (pickLists) {
      await memberStorage.write(PICK_LISTS_KEY, pickLists);
      records.pickLists = pickLists;
    }
    const expiredKeys = records.views.evictExpiredWeeks(now);
    // Persist the cursor after the records: a kill in between only repeats the page.
    await saveCheckpoint(cursor, hasMore ? records.checkpoint.lastSyncedAt : now);
    await memberStorage.remove(expiredKeys);
  }

  try {
    records = await loadRecords(memberStorage, storedKeys);
  } catch {
    await clear();
  }

  return {
    getCursor: () => records.checkpoint.cursor,
    getLastSyncedAt: () => records.checkpoint.lastSyncedAt,
    getItemRecords: () => records.items.values,
    getItem: (itemId) => records.items.values.get(itemId)?.item,
    getViewCounts: () => records.views.getViewCounts(),
    getPickLists: () => records.pickLists,
    saveItemRecords,
    savePage,
    clear,
  };
}
