import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../constants/theme';
import { useStockState } from '../../context/StockContext';
import { getDaysInStock, getDaysUntilSale, isAged } from '../../domain/ageing';
import { getWeekStart } from '../../domain/calendar';
import { useNow } from '../../hooks/useNow';
import { useStaleViewsTime } from '../../hooks/useWeekViews';

function Metric({ Icon, text, color = colors.text, children }) {
  return (
    <View accessible style={styles.metric}>
      <View style={styles.icon}>
        <Icon size={16} color={color} />
      </View>
      <View style={styles.texts}>
        <AppText variant="small" color={color}>
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

function Caption({ children }) {
  return (
    <AppText variant="caption" color={colors.textSecondary}>
      {children}
    </AppText>
  );
}

export function AgeMetric({ item }) {
  const { t } = useTranslation('item');
  const now = useNow();
  const isAgedItem = isAged(item, now);
  return (
    <Metric
      Icon={Clock}
      text={t('daysInStock', { count: getDaysInStock(item, now) })}
      color={isAgedItem ? colors.brandDark : colors.text}
    >
      {isAgedItem && <Caption>{t('aged')}</Caption>}
      {item.status === 'sold' && (
        <Caption>{t('common:soldAfter', { count: getDaysUntilSale(item) })}</Caption>
      )}
    </Metric>
  );
}

function useViewCount(itemId, weekStart) {
  return useStockState((state) => state.viewCounts.get(weekStart)?.get(itemId) ?? 0);
}

export function ViewsMetric({ itemId }) {
  const { t } = useTranslation('item');
  const now = useNow();
  const thisWeekCount = useViewCount(itemId, getWeekStart(now));
  const lastWeekCount = useViewCount(itemId, getWeekStart(now, -1));
  const staleViewsTime = useStaleViewsTime(now);
  return (
    <Metric Icon={Eye} text={t('common:viewsThisWeek', { count: thisWeekCount })}>
      <Caption>{t('viewsLastWeek', { viewCount: lastWeekCount })}</Caption>
      {staleViewsTime && <Caption>{t('viewsAsOf', { time: staleViewsTime })}</Caption>}
    </Metric>
  );
}

const styles = StyleSheet.create({
  metric: { flex: 1, flexDirection: 'row', gap: 6, paddingRight: spacing.xs },
  icon: { paddingTop: 2 },
  texts: { flex: 1 },
});
