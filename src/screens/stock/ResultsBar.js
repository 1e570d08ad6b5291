import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, sizes, spacing } from '../../constants/theme';
import { useStockState } from '../../context/StockContext';
import { useStaleViewsTime } from '../../hooks/useWeekViews';

/** `hiddenCount` is the number of selected items that the filter or the search hides. */
export function ResultsBar({ itemCount, hiddenCount, sortOrder, now, onSortPress }) {
  const { t } = useTranslation('stock');
  const hasDownloaded = useStockState((state) => state.hasDownloaded);
  const staleViewsTime = useStaleViewsTime(now);
  const sortLabel = t(`sort.${sortOrder}`);
  const summaryParts = [
    t(hasDownloaded ? 'itemCount' : 'download.itemCount', { count: itemCount }),
    hiddenCount > 0 && t('selection.hiddenCount', { hiddenCount }),
    staleViewsTime && t('viewsAsOf', { time: staleViewsTime }),
  ];

  return (
    <View style={styles.bar}>
      <AppText
        variant="small"
        color={colors.textSecondary}
        // Text ignores aria-live.
        accessibilityLiveRegion="polite"
        style={styles.summary}
      >
        {summaryParts.filter(Boolean).join(' · ')}
      </AppText>
      <Pressable
        role="button"
        aria-label={t('sort.label', { sortOrder: sortLabel })}
        onPress={onSortPress}
        style={({ pressed }) => [styles.sortButton, pressed && styles.pressed]}
      >
        <ArrowUpDown size={16} color={colors.text} />
        <AppText variant="small" weight="medium">
          {sortLabel}
        </AppText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  summary: { flex: 1 },
  sortButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  pressed: { opacity: 0.5 },
});
