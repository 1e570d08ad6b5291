import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, spacing } from '../../constants/theme';
import { useStaleViewsTime } from '../../hooks/useWeekViews';
import { CompactItemRow } from '../stock/CompactItemRow';

export function MostViewedCard({ items, weekViewCounts, now, onItemPress }) {
  const { t } = useTranslation('overview');
  const staleViewsTime = useStaleViewsTime(now);
  return (
    <Card title={t('mostViewed.title')}>
      {staleViewsTime && (
        <AppText variant="small" color={colors.textSecondary} style={styles.subtitle}>
          {t('mostViewed.asOf', { time: staleViewsTime })}
        </AppText>
      )}
      {items.length === 0 && (
        <AppText variant="small" color={colors.textSecondary}>
          {t('mostViewed.empty')}
        </AppText>
      )}
      {items.map((item) => (
        <CompactItemRow
          key={item.id}
          item={item}
          detail={t('common:viewsThisWeek', { count: weekViewCounts.get(item.id) })}
          onPress={onItemPress}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -spacing.sm, marginBottom: spacing.sm },
});
