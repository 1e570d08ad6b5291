import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SingleTapPressable } from '../../../components/DoubleTapGuard';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

/** An icon above its label. With `isSingleTap`, a double tap counts once. */
export function ToolButton({
  Icon,
  label,
  color = colors.textOnDark,
  isSingleTap = false,
  disabled,
  onPress,
  style,
}) {
  const Container = isSingleTap ? SingleTapPressable : Pressable;
  return (
    <Container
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
    </Container>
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
