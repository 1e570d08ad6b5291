import { createShardedMap } from './shardedMap';
import { DAY_MS } from '../../domain/calendar';

const COUNTS_PER_SHARD = 2000;
const RETAINED_WEEK_COUNT = 3;
const WEEK_MS = 7 * DAY_MS;

/** View counts, stored as one sharded map from item id to count for each week. */
export function createWeeklyViews(memberStorage, name) {
  const weeks = new Map();
  let viewCounts = new Map();

  function getWeek(weekStart) {
    if (!weeks.has(weekStart)) {
      const options = { name: `${name}/${weekStart}`, shardCapacity: COUNTS_PER_SHARD };
      weeks.set(weekStart, createShardedMap(memberStorage, options));
    }
    return weeks.get(weekStart);
  }

  function snapshotWeek(weekStart) {
    viewCounts = new Map(viewCounts).set(weekStart, new Map(getWeek(weekStart).values));
  }

  async function load(storedKeys, shardCounts) {
    for (const [weekStart, shardCount] of Object.entries(shardCounts)) {
      await getWeek(weekStart).load(storedKeys, shardCount);
      snapshotWeek(weekStart);
    }
  }

  async function saveWeek(weekStart, itemViews) {
    const week = getWeek(weekStart);
    const changedEntries = itemViews
      .filter(({ itemId, count }) => week.values.get(itemId) !== count)
      .map(({ itemId, count }) => [itemId, count]);
    if (changedEntries.length === 0) return;
    await week.setEntries(changedEntries).finally(() => snapshotWeek(weekStart));
  }

  async function save(itemViews) {
    for (const weekStart of new Set(itemViews.map((views) => views.weekStart))) {
      await saveWeek(
        weekStart,
        itemViews.filter((views) => views.weekStart === weekStart),
      );
    }
  }

  /** Drops old weeks from memory and returns their keys. Keeps the latest even if `now` is wrong. */
  function evictExpiredWeeks(now) {
    const expiredWeekStarts = [...weeks.keys()]
      .sort()
      .slice(0, -RETAINED_WEEK_COUNT)
      .filter((weekStart) => now - Date.parse(weekStart) > RETAINED_WEEK_COUNT * WEEK_MS);
    const expiredKeys = expiredWeekStarts.flatMap((weekStart) => weeks.get(weekStart).listKeys());
    for (const weekStart of expiredWeekStarts) {
      weeks.delete(weekStart);
      viewCounts = new Map(viewCounts);
      viewCounts.delete(weekStart);
    }
    return expiredKeys;
  }

  return {
    load,
    save,
    evictExpiredWeeks,
    getViewCounts: () => viewCounts,
    listKeys: () => [...weeks.values()].flatMap((week) => week.listKeys()),
    getShardCounts: () =>
      Object.fromEntries(
        [...weeks].map(([weekStart, week]) => [weekStart, week.listKeys().length]),
      ),
  };
}
