import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

/** An icon above its label. Tool buttons share the width of their row equally. */
export function ToolButton({ Icon, label, color = colors.textOnDark, disabled, onPress }) {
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
      ]}
    >
      <Icon size={24} color={color} />
      <AppText variant="caption" color={color} isCentered maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  pressed: { backgroundColor: colors.pressedOverlay },
  disabled: { opacity: 0.35 },
});
