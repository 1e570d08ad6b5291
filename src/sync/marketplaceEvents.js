const MARKETPLACE_STATUSES = ['sold', 'returned'];

/**
 * Returns the sales and returns in `items` that the confirmed records do not have yet. A first
 * download has none: its sold items are history.
 */
export function findMarketplaceEvents(confirmed, items) {
  if (confirmed.getLastSyncedAt() === null) return [];
  return items
    .filter((item) => MARKETPLACE_STATUSES.includes(item.status))
    .filter((item) => {
      const stored = confirmed.getItem(item.id);
      return !stored || (item.revision > stored.revision && item.status !== stored.status);
    })
    .map((item) => ({ type: item.status, item }));
}
