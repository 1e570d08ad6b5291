import { Pressable, StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../constants/theme';

export function IconButton({
  Icon,
  label,
  color = colors.text,
  size = 24,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <Icon size={size} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.pressedOverlay, opacity: 0.7 },
  disabled: { opacity: 0.35 },
});
