import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ADD_ITEM_BUTTON_INSET } from './AddItemButton';
import { NoMatchState } from './NoMatchState';
import { StockRow } from './StockRow';
import { useSession } from '../../context/SessionContext';
import { getDaysInStock, getDaysUntilSale, isAged } from '../../domain/ageing';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useShelfActions } from '../../hooks/useShelfActions';

const getItemKey = (item) => item.id;

/** The rows' callbacks, in one object that keeps its identity. */
function useRowActions(toggleSelectedItem, setSwipedItem) {
  const navigation = useNavigation();
  const { takeOffItems, relistItems } = useShelfActions();
  return useMemo(() => {
    const withSwipeClosed = (action) => (itemId) => {
      setSwipedItem(null);
      action(itemId);
    };
    return {
      openItem: withSwipeClosed((itemId) => navigation.navigate('ItemDetail', { itemId })),
      takeOffItem: withSwipeClosed((itemId) => takeOffItems([itemId])),
      relistItem: withSwipeClosed((itemId) => relistItems([itemId])),
      toggleItem: withSwipeClosed(toggleSelectedItem),
      startSwipe: setSwipedItem,
      endSwipe: (item) => setSwipedItem((swipedItem) => (swipedItem === item ? null : swipedItem)),
    };
  }, [navigation, takeOffItems, relistItems, toggleSelectedItem, setSwipedItem]);
}

export function StockList({ query, selection, now, weekViewCounts }) {
  const { currency } = useSession().session.business;
  const listRef = useRef(null);
  // Compared by identity: a change to the item closes its row, so the button under a finger never
  // turns from Take Off Shelf into Relist.
  const [swipedItem, setSwipedItem] = useState(null);
  const actions = useRowActions(selection.toggleItem, setSwipedItem);
  const refreshControl = usePullToRefresh();
  const isCompact = useIsCompactLayout();

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query.filter, query.searchText, query.sortOrder]);

  const renderItem = ({ item }) => (
    <StockRow
      item={item}
      currency={currency}
      dayCount={item.status === 'sold' ? getDaysUntilSale(item) : getDaysInStock(item, now)}
      isAged={isAged(item, now)}
      viewCount={weekViewCounts.get(item.id) ?? 0}
      isCompact={isCompact}
      isSelecting={selection.isActive}
      isSelected={selection.isActive && selection.selectedIds.has(item.id)}
      isSwiped={item === swipedItem}
      actions={actions}
    />
  );

  return (
    <FlashList
      ref={listRef}
      testID="stock-list"
      data={query.items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setSwipedItem(null)}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <NoMatchState
          filter={query.filter}
          searchText={query.searchText}
          onFilterChange={query.setFilter}
          onClear={query.clearFilters}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_ITEM_BUTTON_INSET },
});
