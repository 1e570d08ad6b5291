import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { DoubleTapOverlay } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { colors, radii, spacing } from '../constants/theme';
import { useKeyboardHeight } from '../context/KeyboardContext';

// Leaves the header of the screen behind in view.
const TOP_MARGIN = 72;
const SLIDE_DISTANCE = 64;
const SLIDE_DURATION_MS = 180;

function useSlideInStyle() {
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(isMotionReduced ? 0 : SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}

/**
 * A modal sheet, open while it is mounted. It fits its content and scrolls it. With `isTall` it
 * fills the screen and the content brings its own list. iOS presents one modal at a time, so change
 * the content of an open sheet rather than replacing one sheet with another.
 */
export function BottomSheet({ title, onClose, isTall = false, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const slideInStyle = useSlideInStyle();
  const insetSpacing = {
    marginTop: insets.top + TOP_MARGIN,
    paddingBottom: Math.max(keyboardHeight, insets.bottom) + spacing.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <View onAccessibilityEscape={() => onClose()} style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.sheet, isTall && styles.fill, insetSpacing, slideInStyle]}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="heading" style={styles.fill}>
              {title}
            </AppText>
            <IconButton Icon={X} label={t('actions.close')} onPress={() => onClose()} />
          </View>
          {isTall ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
        <DoubleTapOverlay />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.card,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
