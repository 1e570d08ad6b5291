import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AddItemButton } from './AddItemButton';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { FirstDownloadState } from './FirstDownloadState';
import { NoStockState } from './NoStockState';
import { RefreshableScreen } from './RefreshableScreen';
import { ResultsBar } from './ResultsBar';
import { SelectionBar } from './SelectionBar';
import { SkippedItemsNotice } from './SkippedItemsNotice';
import { SortSheet } from './SortSheet';
import { StockHeader } from './StockHeader';
import { StockList } from './StockList';
import { StockSkeleton } from './StockSkeleton';
import { useSelection } from './useSelection';
import { useStockQuery } from './useStockQuery';
import { SyncBanner } from '../../components/notices/SyncBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStockState } from '../../context/StockContext';
import { useNow } from '../../hooks/useNow';
import { useWeekViewCounts } from '../../hooks/useWeekViews';

function StockPlaceholder() {
  const { t } = useTranslation();
  const hasDownloaded = useStockState((state) => state.hasDownloaded);
  return (
    <RefreshableScreen
      header={<ScreenHeader title={t('tabs.stock')} />}
      floatingButton={!hasDownloaded && <AddItemButton />}
    >
      {hasDownloaded ? (
        <NoStockState />
      ) : (
        <FirstDownloadState>
          <StockSkeleton />
        </FirstDownloadState>
      )}
    </RefreshableScreen>
  );
}

function StockBrowser({ navigation, route }) {
  const now = useNow();
  const weekViewCounts = useWeekViewCounts(now);
  const query = useStockQuery({ requestedFilter: route.params?.filter, now, weekViewCounts });
  const selection = useSelection(query.items);
  const [sheetName, setSheetName] = useState(null);
  const [skippedItems, setSkippedItems] = useState([]);

  function openSheet(name) {
    Keyboard.dismiss();
    setSheetName(name);
  }

  function finishBulkAction(newSkippedItems) {
    selection.endSelection();
    setSkippedItems(newSkippedItems);
  }

  const header = (
    <StockHeader query={query} selection={selection} onFilterPress={() => openSheet('filter')} />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <SyncBanner />
      <FilterChips filter={query.filter} onChange={query.setFilter} />
      <ResultsBar
        itemCount={query.items.length}
        hiddenCount={selection.hiddenCount}
        sortOrder={query.sortOrder}
        now={now}
        onSortPress={() => openSheet('sort')}
      />
      {skippedItems.length > 0 && !selection.isActive && (
        <SkippedItemsNotice
          skippedItems={skippedItems}
          onItemPress={(itemId) => navigation.navigate('ItemDetail', { itemId })}
          onDismiss={() => setSkippedItems([])}
        />
      )}
      <StockList query={query} selection={selection} now={now} weekViewCounts={weekViewCounts} />
      {selection.isActive ? (
        <SelectionBar items={selection.items} onFinish={finishBulkAction} />
      ) : (
        <AddItemButton />
      )}
      {sheetName === 'filter' && (
        <FilterSheet
          filter={query.filter}
          matchCount={query.items.length}
          onChange={query.setFilter}
          onClose={() => setSheetName(null)}
        />
      )}
      {sheetName === 'sort' && (
        <SortSheet
          sortOrder={query.sortOrder}
          onChange={query.setSortOrder}
          onClose={() => setSheetName(null)}
        />
      )}
    </Screen>
  );
}

/** The route's optional `filter` parameter opens the list on that filter. */
export function StockScreen({ navigation, route }) {
  const hasItems = useStockState((state) => state.items.length > 0);
  return hasItems ? <StockBrowser navigation={navigation} route={route} /> : <StockPlaceholder />;
}
