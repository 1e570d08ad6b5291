import { StyleSheet, Text } from 'react-native';

import { colors, fontWeights, typography } from '../constants/theme';

/**
 * Text in the theme's type scale. `variant` is a key of `typography` and `weight` a key of
 * `fontWeights`. `isTabular` gives every digit the same width.
 */
export function AppText({
  variant = 'body',
  weight,
  color = colors.text,
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}) {
  return (
    <Text
      style={[
        typography[variant],
        { color },
        weight && { fontWeight: fontWeights[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // iOS does not scale lineHeight to fit, so a frame rounded below it yields the minimum font size.
  fitted: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
