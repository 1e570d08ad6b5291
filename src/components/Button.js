import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { SingleTapPressable } from './DoubleTapGuard';
import { colors, radii, sizes, spacing } from '../constants/theme';

const OUTLINE = { backgroundColor: colors.card, borderColor: colors.fieldBorder, borderWidth: 1 };

const VARIANTS = {
  primary: {
    container: { backgroundColor: colors.brand },
    pressedColor: colors.brandDark,
    labelColor: colors.textOnDark,
  },
  secondary: { container: OUTLINE, pressedColor: colors.border, labelColor: colors.text },
  destructive: { container: OUTLINE, pressedColor: colors.brandTint, labelColor: colors.brandDark },
  text: {
    container: { minHeight: sizes.touchTarget },
    pressedColor: colors.brandTint,
    labelColor: colors.brandDark,
  },
};

/** `variant` is a key of VARIANTS. While `isLoading`, a spinner replaces `Icon`. */
export function Button({
  label,
  variant = 'primary',
  Icon,
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { container, pressedColor, labelColor } = VARIANTS[variant];
  return (
    <SingleTapPressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={({ pressed }) => [
        styles.button,
        container,
        pressed && { backgroundColor: pressedColor },
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={labelColor} />}
      {!isLoading && Icon && <Icon size={20} color={labelColor} />}
      <AppText weight="bold" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </SingleTapPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
