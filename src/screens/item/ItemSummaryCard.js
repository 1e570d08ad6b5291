import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangePriceSheet } from './ChangePriceSheet';
import { CoeNotice } from './CoeNotice';
import { AgeMetric, ViewsMetric } from './ItemMetrics';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusChip } from '../../components/StatusChip';
import { colors, sizes, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { getItemName } from '../../domain/itemName';
import { canEdit } from '../../domain/itemStatus';
import { useFormatters } from '../../hooks/useFormatters';

function Price({ label, amount, color }) {
  const { formatMoney } = useFormatters();
  const { currency } = useSession().session.business;
  return (
    <View accessible style={styles.priceColumn}>
      <AppText variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
      <AppText variant="title" color={color} isTabular>
        {formatMoney(amount, currency)}
      </AppText>
    </View>
  );
}

export function ItemSummaryCard({ item }) {
  const { t } = useTranslation('item');
  const [isChangingPrice, setIsChangingPrice] = useState(false);

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {getItemName(item)}
        </AppText>
        <StatusChip item={item} />
      </View>
      <View style={styles.prices}>
        <Price label={t('ownPrice')} amount={item.ownPrice} color={colors.text} />
        <Price label={t('retailPrice')} amount={item.retailPrice} color={colors.textSecondary} />
      </View>
      <View style={styles.metrics}>
        <AgeMetric item={item} />
        <ViewsMetric itemId={item.id} />
      </View>
      {item.carDetails && item.status !== 'sold' && (
        <CoeNotice coeExpiry={item.carDetails.coeExpiry} />
      )}
      {canEdit(item) && (
        <Button
          variant="secondary"
          Icon={Tag}
          label={t('changePrice.title')}
          onPress={() => setIsChangingPrice(true)}
          style={styles.priceButton}
        />
      )}
      {isChangingPrice && (
        <ChangePriceSheet item={item} onClose={() => setIsChangingPrice(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  prices: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  priceColumn: { minWidth: '50%', paddingRight: spacing.sm },
  metrics: {
    flexDirection: 'row',
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  priceButton: { minHeight: sizes.touchTarget },
});
