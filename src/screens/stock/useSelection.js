import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';

import { useStockState } from '../../context/StockContext';

/**
 * Selection mode. A selection outlives changes to `visibleItems`, so a dealer can build it from
 * several searches. `selectedIds` is null outside the mode.
 */
export function useSelection(visibleItems) {
  const itemsById = useStockState((state) => state.itemsById);
  const [selectedIds, setSelectedIds] = useState(null);
  const isActive = selectedIds !== null;

  // An item that a colleague has deleted drops out.
  const items = useMemo(
    () => Array.from(selectedIds ?? [], (itemId) => itemsById.get(itemId)).filter(Boolean),
    [selectedIds, itemsById],
  );
  const visibleCount = isActive
    ? visibleItems.filter((item) => selectedIds.has(item.id)).length
    : 0;
  const hasAllVisible = visibleCount > 0 && visibleCount === visibleItems.length;

  const toggleItem = useCallback((itemId) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (nextIds.has(itemId)) nextIds.delete(itemId);
      else nextIds.add(itemId);
      return nextIds;
    });
  }, []);

  function toggleAll() {
    const visibleIds = visibleItems.map((item) => item.id);
    setSelectedIds(new Set(hasAllVisible ? [] : [...selectedIds, ...visibleIds]));
  }

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  return {
    isActive,
    selectedIds,
    items,
    hiddenCount: items.length - visibleCount,
    hasAllVisible,
    toggleItem,
    toggleAll,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}
