import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { AppText } from './AppText';
import { SingleTapPressable } from './DoubleTapGuard';
import { colors, radii, shadows, sizes, spacing } from '../constants/theme';
import { useKeyboardHeight } from '../context/KeyboardContext';

// Clears the tab bar and the buttons of a screen's footer.
const BOTTOM_OFFSET = 72;
// The default spring carries the action across the tab bar, and away from under a quick tap.
const ANIMATION_CONFIG = { type: 'timing', duration: 0 };

// The library's pan responder takes over any touch that moves by 2 points, as a thumb often does.
// `cancelable={false}` keeps the touch, so a tap dismisses the toast in place of a swipe.
function ToastMessage({ message, Icon, action }) {
  function handleActionPress() {
    Toast.hide();
    action.onPress();
  }

  return (
    <SingleTapPressable
      role="status"
      accessible={false}
      tabIndex={-1}
      cancelable={false}
      onPress={() => Toast.hide()}
      style={styles.toast}
    >
      <Icon size={20} color={colors.textOnDark} />
      <AppText variant="small" color={colors.textOnDark} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <SingleTapPressable
          role="button"
          cancelable={false}
          onPress={handleActionPress}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <AppText weight="bold" color={colors.brandOnDark}>
            {action.label}
          </AppText>
        </SingleTapPressable>
      )}
    </SingleTapPressable>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still press its action.
const TOAST_CONFIG = { info: ({ isVisible, props }) => isVisible && <ToastMessage {...props} /> };

/** Draws the toasts of `useToast`. Mount it once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const bottom = Math.max(useKeyboardHeight(), insets.bottom);
  return (
    <View testID="toast-host" style={[styles.host, { bottom }]}>
      <Toast
        config={TOAST_CONFIG}
        type="info"
        position="bottom"
        bottomOffset={BOTTOM_OFFSET}
        animationConfig={ANIMATION_CONFIG}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  toast: {
    minHeight: 56,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  pressed: { backgroundColor: colors.charcoalLight },
});
