import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../constants/theme';
import { useKeyboardHeight } from '../context/KeyboardContext';

/** How far the keyboard extends above the tab bar, or above the bottom inset without one. */
function useKeyboardOverlap() {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return Math.max(useKeyboardHeight() - (tabBarHeight ?? insets.bottom), 0);
}

/**
 * A screen's frame: `header`, the content and a `footer` for the main action, clear of the safe
 * areas and the keyboard. The content is a padded ScrollView that takes `scrollViewProps`; pass
 * `isScrollable={false}` for content that has its own list.
 */
export function Screen({
  header,
  footer,
  footerStyle,
  backgroundColor = colors.background,
  isScrollable = true,
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = { paddingBottom: insets.bottom + spacing.md };

  return (
    <View
      testID="screen"
      style={[styles.fill, { backgroundColor, paddingBottom: keyboardOverlap }]}
    >
      {header}
      <View style={[styles.fill, sideInsets]}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomInset, contentStyle]}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={[styles.footer, bottomInset, footerStyle]}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
