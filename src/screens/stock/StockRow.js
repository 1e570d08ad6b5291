import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StockRowContent } from './StockRowContent';
import { SwipeableRow } from './SwipeableRow';
import { SingleTapPressable } from '../../components/DoubleTapGuard';
import { ItemPhoto } from '../../components/ItemPhoto';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { canRelist, canTakeOff } from '../../domain/itemStatus';

const PHOTO_SIZE = 92;
const COMPACT_PHOTO_SIZE = 68;

function getShelfAction(item, actions, t) {
  if (canTakeOff(item)) {
    const onPress = () => actions.takeOffItem(item.id);
    return { label: t('actions.takeOff'), Icon: EyeOff, backgroundColor: colors.brand, onPress };
  }
  if (canRelist(item)) {
    const onPress = () => actions.relistItem(item.id);
    return { label: t('actions.relist'), Icon: Eye, backgroundColor: colors.success, onPress };
  }
  return null;
}

function SelectionMark({ isSelected }) {
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Check size={16} strokeWidth={3} color={colors.textOnDark} />}
    </View>
  );
}

/** Every prop is a primitive or keeps its identity, so a change to one item renders one row. */
export const StockRow = memo(function StockRow({
  item,
  isCompact,
  isSelecting,
  isSelected,
  isSwiped,
  actions,
  ...contentProps
}) {
  const { t } = useTranslation();
  const shelfAction = isSelecting ? null : getShelfAction(item, actions, t);

  // Ends the swipe when FlashList recycles this row, or the item would come back unpressable.
  useEffect(() => {
    if (!isSwiped) return undefined;
    return () => actions.endSwipe(item);
  }, [isSwiped, actions, item]);

  function handlePress() {
    if (isSelecting) actions.toggleItem(item.id);
    else if (!isSwiped) actions.openItem(item.id);
  }

  return (
    <SwipeableRow
      itemId={item.id}
      action={shelfAction}
      isOpen={isSwiped && shelfAction !== null}
      onOpen={() => actions.startSwipe(item)}
      onClose={() => actions.endSwipe(item)}
    >
      <SingleTapPressable
        testID="stock-row"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={shelfAction ? [{ name: 'shelf', label: shelfAction.label }] : []}
        onAccessibilityAction={shelfAction?.onPress}
        onPress={handlePress}
        onLongPress={() => actions.toggleItem(item.id)}
        style={({ pressed }) => [
          styles.card,
          isSelected && styles.selected,
          pressed && styles.pressed,
        ]}
      >
        <ItemPhoto
          photo={item.photos[0]}
          thumbnailSize={isCompact ? COMPACT_PHOTO_SIZE : PHOTO_SIZE}
        />
        {isSelecting && <SelectionMark isSelected={isSelected} />}
        <StockRowContent item={item} isCompact={isCompact} {...contentProps} />
      </SingleTapPressable>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.brand },
  pressed: { backgroundColor: colors.background },
  mark: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textMuted,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedMark: { borderColor: colors.card, backgroundColor: colors.brand },
});
