import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RepriceSheet } from './RepriceSheet';
import { AppText } from '../../components/AppText';
import { SingleTapPressable } from '../../components/DoubleTapGuard';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useToast } from '../../context/ToastContext';
import { planRelist, planTakeOff } from '../../domain/bulkActions';
import { canEdit, canRelist, canTakeOff } from '../../domain/itemStatus';
import { useShelfActions } from '../../hooks/useShelfActions';

function BarButton({ label, Icon, disabled, onPress }) {
  return (
    <SingleTapPressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon size={20} color={colors.textOnDark} />
      <AppText variant="caption" weight="medium" color={colors.textOnDark} isCentered>
        {label}
      </AppText>
    </SingleTapPressable>
  );
}

/** The actions on the selected `items`. Each ends with `onFinish(skippedItems)`. */
export function SelectionBar({ items, onFinish }) {
  const { t } = useTranslation();
  const { takeOffItems, relistItems } = useShelfActions();
  const { hideToast } = useToast();
  const [isRepricing, setIsRepricing] = useState(false);

  // The toast of the previous action would cover this bar, with its Undo over a button.
  useEffect(() => {
    hideToast();
  }, [hideToast]);

  async function applyPlan({ itemIds, skippedItems }, changeItems) {
    const isSaved = await changeItems(itemIds);
    if (isSaved) onFinish(skippedItems);
  }

  return (
    <View style={styles.bar}>
      <BarButton
        label={t('actions.takeOff')}
        Icon={EyeOff}
        disabled={!items.some(canTakeOff)}
        onPress={() => applyPlan(planTakeOff(items), takeOffItems)}
      />
      <BarButton
        label={t('actions.relist')}
        Icon={Eye}
        disabled={!items.some(canRelist)}
        onPress={() => applyPlan(planRelist(items), relistItems)}
      />
      <BarButton
        label={t('stock:selection.changePrice')}
        Icon={Tag}
        disabled={!items.some(canEdit)}
        onPress={() => setIsRepricing(true)}
      />
      {isRepricing && (
        <RepriceSheet items={items} onFinish={onFinish} onClose={() => setIsRepricing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    left: spacing.lg,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.charcoal,
    boxShadow: shadows.floating,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  pressed: { backgroundColor: colors.charcoalLight },
  disabled: { opacity: 0.4 },
});
