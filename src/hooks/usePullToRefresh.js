import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../constants/theme';
import { useSyncEngine } from '../context/StockContext';

/** Returns the `refreshControl` of a list. Its spinner shows only for a sync that the user began. */
export function usePullToRefresh() {
  const syncEngine = useSyncEngine();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await syncEngine.syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.brand]}
      tintColor={colors.brand}
    />
  );
}
