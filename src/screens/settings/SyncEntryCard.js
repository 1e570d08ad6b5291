import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ItemPhoto } from '../../components/ItemPhoto';
import { colors, spacing } from '../../constants/theme';
import { useStockState, useSyncEngine } from '../../context/StockContext';
import { getItemName } from '../../domain/itemName';

const THUMBNAIL_SIZE = 48;

/** Shows an item over `description`. `fallbackName` names an item that is not in the store. */
export function SyncEntryCard({ itemId, fallbackName, description, trailing, children }) {
  const { t } = useTranslation('sync');
  const syncEngine = useSyncEngine();
  // An item with a queued delete is no longer in itemsById.
  const item = useStockState(
    (state) => state.itemsById.get(itemId) ?? syncEngine.getConfirmedItem(itemId),
  );
  const isKnown = item !== undefined && !item.deleted;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {isKnown ? (
          <ItemPhoto photo={item.photos[0]} thumbnailSize={THUMBNAIL_SIZE} />
        ) : (
          <IconBadge Icon={Package} tone="neutral" size={THUMBNAIL_SIZE} />
        )}
        <View accessible style={styles.texts}>
          <AppText weight="bold" numberOfLines={2}>
            {isKnown ? getItemName(item) : fallbackName || t('unknownItem')}
          </AppText>
          {Boolean(item?.stockReference) && (
            <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
              {item.stockReference}
            </AppText>
          )}
          <AppText variant="small">{description}</AppText>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
