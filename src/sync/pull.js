import { findMarketplaceEvents } from './marketplaceEvents';

async function fetchPage(apiClient, store) {
  try {
    return await apiClient.pullChanges(store.confirmed.getCursor());
  } catch (error) {
    if (error.code !== 'invalid_cursor') throw error;
    await store.runExclusive(store.confirmed.clear);
    return apiClient.pullChanges(null);
  }
}

/** Fetches and stores one page of changes. Resolves to `{ hasMore, business, marketplaceEvents }`. */
export async function pullNextPage({ apiClient, store, clock }) {
  const page = await fetchPage(apiClient, store);
  const marketplaceEvents = findMarketplaceEvents(store.confirmed, page.items);
  await store.runExclusive(() => store.confirmed.savePage(page, clock.now()));
  return { hasMore: page.hasMore, business: page.business, marketplaceEvents };
}
