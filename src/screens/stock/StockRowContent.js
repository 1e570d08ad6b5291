import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { StatusChip } from '../../components/StatusChip';
import { colors, spacing } from '../../constants/theme';
import { getItemName } from '../../domain/itemName';
import { useFormatters } from '../../hooks/useFormatters';
import { formatItemSummary } from '../../i18n/itemSummary';

function Metric({ Icon, text, isHighlighted = false }) {
  const color = isHighlighted ? colors.brandDark : colors.textSecondary;
  return (
    <View style={styles.metric}>
      <Icon size={14} color={color} />
      <AppText variant="caption" weight={isHighlighted ? 'bold' : 'regular'} color={color}>
        {text}
      </AppText>
    </View>
  );
}

/** The text of a stock row. For a sold item, `dayCount` is the number of days until its sale. */
export function StockRowContent({ item, currency, dayCount, isAged, viewCount, isCompact }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <View style={styles.content}>
      <View style={styles.titleLine}>
        <AppText weight="bold" numberOfLines={2} style={styles.title}>
          {getItemName(item)}
        </AppText>
        <StatusChip item={item} />
      </View>
      <View style={[styles.line, !isCompact && styles.singleLine]}>
        {item.stockReference !== '' && (
          <AppText variant="caption" weight="medium" numberOfLines={1} style={styles.reference}>
            {item.stockReference}
          </AppText>
        )}
        <AppText
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={1}
          style={styles.summary}
        >
          {formatItemSummary(item, t, formatters)}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="subheading" isTabular>
          {formatters.formatMoney(item.ownPrice, currency)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary} isTabular>
          {t('stock:retailPrice', { price: formatters.formatMoney(item.retailPrice, currency) })}
        </AppText>
      </View>
      <View style={styles.metrics}>
        <Metric
          Icon={Clock}
          text={t(item.status === 'sold' ? 'soldAfter' : 'days', { count: dayCount })}
          isHighlighted={isAged}
        />
        <Metric Icon={Eye} text={t('viewsThisWeek', { count: viewCount })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 3 },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  title: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6, rowGap: 2 },
  singleLine: { flexWrap: 'nowrap' },
  summary: { flexShrink: 1 },
  reference: {
    maxWidth: '100%',
    flexShrink: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.border,
  },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
  metric: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
