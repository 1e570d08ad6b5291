import { RefreshControl } from 'react-native';

import { useManualSync } from './useManualSync';
import { colors } from '../constants/theme';

/** Returns the `refreshControl` of a list. Its spinner shows only for a sync that the user began. */
export function usePullToRefresh() {
  const { isPending, startSync } = useManualSync();

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={startSync}
      colors={[colors.brand]}
      tintColor={colors.brand}
    />
  );
}
