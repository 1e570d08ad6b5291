import { useState } from 'react';

import { useSyncEngine } from '../context/StockContext';

/** `isPending` covers only a sync that `startSync` began, not the background ones. */
export function useManualSync() {
  const syncEngine = useSyncEngine();
  const [isPending, setIsPending] = useState(false);

  async function startSync() {
    setIsPending(true);
    await syncEngine.syncNow();
    setIsPending(false);
  }

  return { isPending, startSync };
}
