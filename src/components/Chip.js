import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, radii, sizes, spacing } from '../constants/theme';

/**
 * A pill. `role` is 'radio' for one choice of a set, 'checkbox' for any of a set, or 'button'.
 * The touch target is taller than the pill, so wrapped rows of chips need no row gap.
 */
export function Chip({
  label,
  isSelected = false,
  role = 'radio',
  TrailingIcon,
  ...pressableProps
}) {
  const color = isSelected ? colors.brandDark : colors.charcoalLight;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      {...pressableProps}
    >
      {({ pressed }) => (
        <View style={[styles.pill, isSelected && styles.selected, pressed && styles.pressed]}>
          <AppText variant="small" weight="medium" color={color}>
            {label}
          </AppText>
          {TrailingIcon && <TrailingIcon size={16} color={color} />}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  pressed: { backgroundColor: colors.border },
});
