const ASCENDING = 1;
const DESCENDING = -1;

// UTC timestamps and dates sort as strings.
const SORT_DEFINITIONS = {
  oldest: { getKey: (item) => item.createdAt, direction: ASCENDING },
  newest: { getKey: (item) => item.createdAt, direction: DESCENDING },
  highestPrice: { getKey: (item) => item.ownPrice, direction: DESCENDING },
  lowestPrice: { getKey: (item) => item.ownPrice, direction: ASCENDING },
  mostViewed: { getKey: (item, viewCounts) => viewCounts.get(item.id) ?? 0, direction: DESCENDING },
  earliestCoeExpiry: { getKey: (item) => item.carDetails.coeExpiry, direction: ASCENDING },
};

/** The orders that apply to items of every category. */
export const SORT_ORDERS = ['oldest', 'newest', 'highestPrice', 'lowestPrice', 'mostViewed'];
export const DEFAULT_SORT_ORDER = 'oldest';

/** Reads each key once, instead of in every comparison. */
function createEntries(items, sortOrder, weekViewCounts) {
  const { getKey } = SORT_DEFINITIONS[sortOrder];
  return items.map((item) => ({
    item,
    key: getKey(item, weekViewCounts),
    createdAt: item.createdAt,
  }));
}

/** Age and then the id break ties, so that rows never swap after a sync. */
function createEntryComparator(sortOrder) {
  const { direction } = SORT_DEFINITIONS[sortOrder];
  return (first, second) => {
    if (first.key !== second.key) return first.key < second.key ? -direction : direction;
    if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
    return first.item.id < second.item.id ? -1 : 1;
  };
}

/** Returns a sorted copy of `items`. `weekViewCounts` maps an item id to this week's views. */
export function sortItems(items, sortOrder, weekViewCounts) {
  return createEntries(items, sortOrder, weekViewCounts)
    .sort(createEntryComparator(sortOrder))
    .map((entry) => entry.item);
}

/** Returns the first `limit` results of `sortItems`, in linear time. */
export function selectTopItems(items, sortOrder, weekViewCounts, limit) {
  const compareEntries = createEntryComparator(sortOrder);
  return createEntries(items, sortOrder, weekViewCounts)
    .reduce((topEntries, entry) => {
      const isTop = topEntries.length < limit || compareEntries(entry, topEntries[limit - 1]) < 0;
      return isTop ? [...topEntries, entry].sort(compareEntries).slice(0, limit) : topEntries;
    }, [])
    .map((entry) => entry.item);
}
