import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DraftBadge } from './DraftBadge';
import { AppText } from '../../components/AppText';
import { SingleTapPressable } from '../../components/DoubleTapGuard';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useStockState } from '../../context/StockContext';
import { hasNewItemDraft } from '../../domain/itemDrafts';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_ITEM_BUTTON_INSET = BUTTON_SIZE + 2 * spacing.lg;

/** The camera button, which floats over the bottom right corner of its parent. */
export function AddItemButton({ hasLabel = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useStockState(hasNewItemDraft);
  return (
    <SingleTapPressable
      role="button"
      aria-label={t('actions.addItem')}
      accessibilityHint={hasDraft ? t('stock:draftHint') : undefined}
      onPress={() => navigation.navigate('AddItem')}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Camera size={24} color={colors.textOnDark} />
      {hasLabel && (
        <AppText weight="bold" color={colors.textOnDark}>
          {t('actions.addItem')}
        </AppText>
      )}
      {hasDraft && <DraftBadge />}
    </SingleTapPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.brand,
    boxShadow: shadows.brand,
  },
  pressed: { backgroundColor: colors.brandDark },
});
