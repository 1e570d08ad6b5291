import { removeUnreferencedPhotos } from './photoCleanup';
import { pullNextPage } from './pull';
import { pushNextBatch } from './push';
import { isRequestError, NetworkError } from '../api/errors';

async function exchangeChanges(context) {
  const { store, stockState, canSync, onBusiness, onMarketplaceEvents } = context;
  let isComplete = false;
  while (!isComplete) {
    if (!canSync()) return;
    // The queue is checked before every page, so a take-off never waits for a long download.
    const step = store.queue.getOperations().length > 0 ? pushNextBatch : pullNextPage;
    const { hasMore = true, business, marketplaceEvents } = await step(context);
    stockState.setState({ isOffline: false });
    if (business) onBusiness(business);
    if (marketplaceEvents.length > 0) onMarketplaceEvents(marketplaceEvents);
    isComplete = !hasMore;
  }
  await store.runExclusive(() => removeUnreferencedPhotos(store));
}

/**
 * Runs one sync: pushes until the queue is empty, pulls until `hasMore` is false, and cleans up
 * photo files. Resolves to whether the sync succeeded.
 */
export async function runSync(context) {
  const { stockState, canSync, logError } = context;
  stockState.setState({ isSyncing: true });
  try {
    await exchangeChanges(context);
    stockState.setState({ isSyncing: false, hasSyncFailed: false });
    return true;
  } catch (error) {
    // After `stop()`, the closed store rejects a late reply by design.
    if (!isRequestError(error) && canSync()) logError('Sync failed', error);
    const isOffline = error instanceof NetworkError;
    stockState.setState({ isSyncing: false, hasSyncFailed: true, isOffline });
    return false;
  }
}
