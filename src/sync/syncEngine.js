import { createItemActions } from './itemActions';
import { createLiveConnection } from './liveConnection';
import { createLocalActions } from './localActions';
import { createScheduler } from './scheduler';
import { createStockState } from './stockState';
import { openLocalStore } from './store/localStore';
import { runSync } from './syncLoop';
import { createUploader } from './uploader';
import { createEmitter } from '../api/emitter';

/**
 * Opens the member's store and resolves to an engine, which uses the network only between `start()`
 * and `stop()`. Rejects with UnsupportedFormatError if a later release wrote the store.
 */
export async function createSyncEngine({
  apiClient,
  storage,
  photoFiles,
  clock,
  createId,
  random = Math.random,
  logError = console.warn,
  member,
  business: initialBusiness,
  onBusinessChange,
  onUnauthorized,
  onBusinessInactive,
}) {
  let business = initialBusiness;
  let isRunning = false;
  let isForeground = true;
  // Set by a 403, which arrives before `business` shows the new status.
  let isForbidden = false;
  let unsubscribeFromAccessErrors = null;

  const canWrite = () => business.status === 'active' && !isForbidden;
  const canSync = () => isRunning && business.status === 'active';

  const marketplaceEvents = createEmitter();
  const stockState = createStockState(() => ({
    marginPct: business.marginPct,
    memberEmail: member.email,
  }));
  const { getState, subscribe } = stockState;
  const store = await openLocalStore({
    storage,
    photoFiles,
    memberId: member.id,
    onChange: handleStoreChange,
  });

  const context = { apiClient, store, stockState, clock, random, logError, canSync };
  const { requestSync, cancelTimer } = createScheduler({
    ...context,
    shouldPoll: () => isForeground,
    runSync: () =>
      runSync({
        ...context,
        onBusiness: handlePulledBusiness,
        onMarketplaceEvents: marketplaceEvents.emit,
      }),
  });
  const liveConnection = createLiveConnection({ ...context, onChange: requestSync });
  const uploader = createUploader({
    ...context,
    canUpload: () => isRunning && canWrite(),
    requestSync,
  });

  function handleStoreChange(changedItemIds) {
    stockState.updateFromStore(store, changedItemIds);
    uploader.refresh();
  }

  function refreshConnections() {
    liveConnection.setEnabled(isRunning && isForeground && canWrite());
    uploader.refresh();
    if (!canSync()) cancelTimer();
  }

  function acceptBusiness(nextBusiness) {
    business = nextBusiness;
    isForbidden = false;
    refreshConnections();
  }

  function handlePulledBusiness(pulledBusiness) {
    const hasChanged = JSON.stringify(pulledBusiness) !== JSON.stringify(business);
    acceptBusiness(pulledBusiness);
    if (hasChanged) onBusinessChange?.(pulledBusiness);
  }

  async function handleAccessError(error) {
    if (error.status === 401) {
      await stop();
      // The session ends even if the erasure fails.
      await Promise.allSettled([store.eraseConfirmed()]);
      onUnauthorized?.();
    } else {
      isForbidden = true;
      refreshConnections();
      onBusinessInactive?.();
    }
  }

  function start() {
    isRunning = true;
    unsubscribeFromAccessErrors = apiClient.subscribeToAccessErrors(handleAccessError);
    refreshConnections();
    return requestSync();
  }

  function stop() {
    isRunning = false;
    unsubscribeFromAccessErrors?.();
    refreshConnections();
    return store.close();
  }

  function setBusiness(nextBusiness) {
    const couldSync = canSync();
    acceptBusiness(nextBusiness);
    if (!couldSync) requestSync();
  }

  function setForeground(isNowForeground) {
    if (isNowForeground === isForeground) return;
    isForeground = isNowForeground;
    refreshConnections();
    if (isForeground) requestSync();
  }

  // The system's report never blocks a sync, whose outcome then overwrites `isOffline`.
  function setNetworkConnected(isConnected) {
    if (isConnected) liveConnection.skipBackoff();
    else stockState.setState({ isOffline: true });
    requestSync();
  }

  async function eraseAll() {
    await stop();
    await store.eraseAll();
  }

  stockState.loadFromStore(store);
  uploader.refresh();

  return {
    ...createItemActions({ store, getState, clock, createId, canWrite, onEnqueue: requestSync }),
    ...createLocalActions(store),
    getState,
    subscribe,
    subscribeToMarketplaceEvents: marketplaceEvents.subscribe,
    getConfirmedItem: store.confirmed.getItem,
    getLocalPhotoUri: (photoId) => photoFiles.getUri(member.id, photoId),
    retryUpload: uploader.retryUpload,
    syncNow: requestSync,
    start,
    stop,
    setBusiness,
    setForeground,
    setNetworkConnected,
    eraseAll,
  };
}
