/** The orders that apply to every category. Cars can also be sorted by 'earliestCoeExpiry'. */
export const SORT_ORDERS = ['oldest', 'newest', 'highestPrice', 'lowestPrice', 'mostViewed'];
export const DEFAULT_SORT_ORDER = 'oldest';

// UTC timestamps sort as strings. The id breaks ties, so that rows never swap after a sync.
function compareByCreation(first, second) {
  if (first.createdAt === second.createdAt) {
    return first.id < second.id ? -1 : 1;
  }
  return first.createdAt < second.createdAt ? -1 : 1;
}

function compareByCoeExpiry(first, second) {
  if (first.carDetails.coeExpiry === second.carDetails.coeExpiry) {
    return compareByCreation(first, second);
  }
  return first.carDetails.coeExpiry < second.carDetails.coeExpiry ? -1 : 1;
}

function createComparator(sortOrder, weekViewCounts) {
  const comparators = {
    oldest: compareByCreation,
    newest: (first, second) => compareByCreation(second, first),
    highestPrice: (first, second) =>
      second.ownPrice - first.ownPrice || compareByCreation(first, second),
    lowestPrice: (first, second) =>
      first.ownPrice - second.ownPrice || compareByCreation(first, second),
    mostViewed: (first, second) =>
      (weekViewCounts.get(second.id) ?? 0) - (weekViewCounts.get(first.id) ?? 0) ||
      compareByCreation(first, second),
    earliestCoeExpiry: compareByCoeExpiry,
  };
  return comparators[sortOrder];
}

/** Returns a sorted copy of `items`. `weekViewCounts` maps an item id to this week's views. */
export function sortItems(items, sortOrder, weekViewCounts) {
  return items.slice().sort(createComparator(sortOrder, weekViewCounts));
}

/** Returns the first `limit` results of `sortItems`, in linear time. */
export function selectTopItems(items, sortOrder, weekViewCounts, limit) {
  const compareItems = createComparator(sortOrder, weekViewCounts);
  return items.reduce((topItems, item) => {
    const isTopItem = topItems.length < limit || compareItems(item, topItems[limit - 1]) < 0;
    return isTopItem ? [...topItems, item].sort(compareItems).slice(0, limit) : topItems;
  }, []);
}
