import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { radii, sizes, spacing, tones } from '../../constants/theme';
import { getDaysInStock } from '../../domain/ageing';
import { toDateString } from '../../domain/calendar';
import { isCoeExpired } from '../../domain/coe';
import { useFormatters } from '../../hooks/useFormatters';
import { CompactItemRow } from '../stock/CompactItemRow';

const APPEARANCES = {
  agedWithoutViews: { ...tones.brand, Icon: Clock },
  coeExpiring: { ...tones.warning, Icon: CalendarClock },
};

function AlertHeader({ figure, onPress }) {
  const { t } = useTranslation('overview');
  const { color, backgroundColor, Icon } = APPEARANCES[figure.filter.alert];
  const label = t(`alerts.${figure.filter.alert}`);
  const countText = useFormatters().formatNumber(figure.items.length);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${countText}`}
      accessibilityHint={t('tiles.hint')}
      onPress={onPress}
      style={({ pressed }) => [styles.header, { backgroundColor }, pressed && styles.pressed]}
    >
      <Icon size={18} color={color} />
      <AppText variant="small" weight="medium" color={color} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="small" weight="bold" color={color} isTabular>
        {countText}
      </AppText>
      <ChevronRight size={18} color={color} />
    </Pressable>
  );
}

/** "Worth a look": the most urgent items of each alert, under a header that opens all of them. */
export function AlertsCard({ alerts, currency, now, onFigurePress, onItemPress }) {
  const { t } = useTranslation('overview');
  const { formatDate, formatMoney } = useFormatters();

  function formatDetail(alert, item) {
    if (alert === 'agedWithoutViews') {
      const age = t('common:days', { count: getDaysInStock(item, now) });
      return `${age} · ${formatMoney(item.ownPrice, currency)}`;
    }
    const { coeExpiry } = item.carDetails;
    const hasExpired = isCoeExpired(coeExpiry, toDateString(now));
    return t(hasExpired ? 'alerts.coeExpired' : 'alerts.coeExpires', {
      date: formatDate(coeExpiry),
    });
  }

  return (
    <Card title={t('alerts.title')}>
      <View style={styles.groups}>
        {alerts.map((figure) => (
          <View key={figure.filter.alert}>
            <AlertHeader figure={figure} onPress={() => onFigurePress(figure)} />
            {figure.topItems.map((item) => (
              <CompactItemRow
                key={item.id}
                item={item}
                detail={formatDetail(figure.filter.alert, item)}
                onPress={onItemPress}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md, marginTop: spacing.xs },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: 6,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.sm,
  },
  pressed: { opacity: 0.6 },
  label: { flex: 1, marginHorizontal: spacing.xs },
});
