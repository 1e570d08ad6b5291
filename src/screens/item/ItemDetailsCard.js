import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, spacing } from '../../constants/theme';
import { toDateString } from '../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';

/** The text of each attribute that `item` has, by its key under `item:details`. */
function formatAttributes(item, t, { formatDate, formatMaterial, formatMonth }) {
  const { carDetails, luxuryDetails, materials, stockReference } = item;
  const formatList = (values) => values.join(t('common:listSeparator')) || t('details.none');
  return {
    category: t(`common:category.${item.category}`),
    ...(stockReference && { stockReference }),
    ...(materials.length > 0 && { materials: formatList(materials.map(formatMaterial)) }),
    condition: t(`common:condition.${item.condition}`),
    ...(carDetails && {
      regMonth: formatMonth(carDetails.regMonth),
      coeExpiry: formatDate(carDetails.coeExpiry),
      mileage: t('common:mileage', { mileageKm: carDetails.mileageKm }),
    }),
    ...(luxuryDetails && {
      boxContents: formatList(
        luxuryDetails.boxContents.map((key) => t(`common:boxContents.${key}`)),
      ),
    }),
    createdAt: formatDate(toDateString(item.createdAt)),
  };
}

export function ItemDetailsCard({ item }) {
  const { t } = useTranslation('item');
  const attributes = formatAttributes(item, t, useFormatters());
  return (
    <Card title={t('details.title')} style={styles.card}>
      {Object.entries(attributes).map(([key, text]) => (
        <View key={key} accessible style={[styles.section, styles.row]}>
          <AppText color={colors.textSecondary} style={styles.label}>
            {t(`details.${key}`)}
          </AppText>
          <AppText weight="medium" style={styles.value}>
            {text}
          </AppText>
        </View>
      ))}
      {item.notes !== '' && (
        <View accessible style={[styles.section, styles.notes]}>
          <AppText color={colors.textSecondary}>{t('details.notes')}</AppText>
          <AppText selectable>{item.notes}</AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  section: { paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.background },
  row: { flexDirection: 'row', gap: spacing.lg },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
  notes: { gap: spacing.xs },
});
