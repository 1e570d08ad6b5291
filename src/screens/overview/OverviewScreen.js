import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AgeChart } from './AgeChart';
import { AlertsCard } from './AlertsCard';
import { MostViewedCard } from './MostViewedCard';
import { OverviewSkeleton } from './OverviewSkeleton';
import { OverviewTiles } from './OverviewTiles';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession } from '../../context/SessionContext';
import { useStockState } from '../../context/StockContext';
import { calculateOverview } from '../../domain/overview';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useNow } from '../../hooks/useNow';
import { useWeekViewCounts } from '../../hooks/useWeekViews';
import { AddItemButton } from '../stock/AddItemButton';
import { FirstDownloadState } from '../stock/FirstDownloadState';
import { NoStockState } from '../stock/NoStockState';
import { RefreshableScreen } from '../stock/RefreshableScreen';

function OverviewContent({ navigation, currency }) {
  const now = useNow();
  // Deferred, so that a change made on another screen paints before these figures are recounted.
  const items = useDeferredValue(useStockState((state) => state.items));
  const weekViewCounts = useWeekViewCounts(now);
  const overview = useMemo(
    () => calculateOverview(items, { now, weekViewCounts }),
    [items, now, weekViewCounts],
  );

  // Stock applies each new filter object, so a copy makes a second press of a tile work too.
  const openStock = (figure) => navigation.navigate('Stock', { filter: { ...figure.filter } });
  const openItem = (itemId) => navigation.navigate('ItemDetail', { itemId });

  return (
    <>
      <OverviewTiles overview={overview} currency={currency} onFigurePress={openStock} />
      {items.length === 0 ? (
        <NoStockState />
      ) : (
        <>
          <AgeChart ageBands={overview.ageBands} currency={currency} onFigurePress={openStock} />
          <MostViewedCard
            items={overview.mostViewedItems}
            weekViewCounts={weekViewCounts}
            now={now}
            onItemPress={openItem}
          />
        </>
      )}
      {overview.alerts.length > 0 && (
        <AlertsCard
          alerts={overview.alerts}
          currency={currency}
          now={now}
          onFigurePress={openStock}
          onItemPress={openItem}
        />
      )}
    </>
  );
}

export function OverviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { business } = useSession().session;
  const isCompact = useIsCompactLayout();
  const hasDownloaded = useStockState((state) => state.hasDownloaded);
  const isEmpty = useStockState((state) => state.hasDownloaded && state.items.length === 0);

  return (
    <RefreshableScreen
      header={<ScreenHeader overline={business.name} title={t('tabs.overview')} />}
      floatingButton={!isEmpty && <AddItemButton hasLabel={!isCompact} />}
    >
      {hasDownloaded ? (
        <OverviewContent navigation={navigation} currency={business.currency} />
      ) : (
        <FirstDownloadState>
          <OverviewSkeleton />
        </FirstDownloadState>
      )}
    </RefreshableScreen>
  );
}
