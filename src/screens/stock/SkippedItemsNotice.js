import { FlashList } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { CompactItemRow } from './CompactItemRow';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { formatItemNames } from '../../components/notices/formatItemNames';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { getItemName } from '../../domain/itemName';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const MAX_UNVIRTUALIZED_COUNT = 12;

export function formatSkippedNames(t, skippedItems) {
  const itemNames = skippedItems.map(({ item }) => getItemName(item));
  return formatItemNames(t, itemNames);
}

/** Names the items that a bulk action left unchanged. It is inline: a sheet would cover Undo. */
export function SkippedItemsNotice({ skippedItems, onItemPress, onDismiss }) {
  const { t } = useTranslation('stock');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('skipped.title', { count: skippedItems.length });
  const isLongList = skippedItems.length > MAX_UNVIRTUALIZED_COUNT;
  useAnnouncement(title);

  function handleItemPress(itemId) {
    setIsSheetOpen(false);
    onItemPress(itemId);
  }

  const renderSkippedItem = ({ item, reason }) => (
    <CompactItemRow
      key={item.id}
      item={item}
      detail={t(`skipped.reasons.${reason}`)}
      onPress={handleItemPress}
    />
  );

  return (
    <View style={styles.notice}>
      <View accessible role="alert" style={styles.text}>
        <AppText variant="small" weight="bold" color={colors.warning}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.warning} numberOfLines={2}>
          {formatSkippedNames(t, skippedItems)}
        </AppText>
      </View>
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <AppText variant="small" weight="bold" color={colors.warning} style={styles.link}>
          {t('skipped.seeWhy')}
        </AppText>
      </Pressable>
      <IconButton
        Icon={X}
        size={18}
        color={colors.warning}
        label={t('skipped.dismiss')}
        onPress={onDismiss}
      />
      {isSheetOpen && (
        <BottomSheet title={title} isTall={isLongList} onClose={() => setIsSheetOpen(false)}>
          {isLongList ? (
            <FlashList data={skippedItems} renderItem={({ item }) => renderSkippedItem(item)} />
          ) : (
            <View>{skippedItems.map(renderSkippedItem)}</View>
          )}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.5 },
  link: { textDecorationLine: 'underline' },
});
