import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

/** An icon above its label. */
export function ToolButton({ Icon, label, color = colors.textOnDark, disabled, onPress, style }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={24} color={color} />
      <AppText variant="caption" color={color} isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  pressed: { backgroundColor: colors.pressedOverlay },
  disabled: { opacity: 0.35 },
});
