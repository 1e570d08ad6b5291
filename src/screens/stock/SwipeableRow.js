import { useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { SingleTapPressable } from '../../components/DoubleTapGuard';
import { colors, radii, spacing } from '../../constants/theme';

const ACTION_WIDTH = 128;

function ActionButton({ label, Icon, backgroundColor, onPress }) {
  return (
    <SingleTapPressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      <Icon size={24} color={colors.textOnDark} />
      <AppText variant="small" weight="bold" color={colors.textOnDark} isCentered>
        {label}
      </AppText>
    </SingleTapPressable>
  );
}

/**
 * Reveals the button of `action` on a swipe to the left; without `action` the row does not move.
 * The list owns `isOpen`, so only one row is open at a time.
 */
export function SwipeableRow({ itemId, action, isOpen, onOpen, onClose, children }) {
  const swipeableRef = useRef(null);

  useEffect(() => {
    if (!isOpen) return undefined;
    const swipeable = swipeableRef.current;
    return () => swipeable.close();
  }, [isOpen]);

  // FlashList recycles a row for another item, which must not inherit its offset.
  useLayoutEffect(() => {
    swipeableRef.current.reset();
  }, [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={Boolean(action)}
      overshootFriction={8}
      onSwipeableOpenStartDrag={onOpen}
      onSwipeableWillOpen={onOpen}
      onSwipeableClose={onClose}
      // Swipeable only makes a closed action transparent, where a screen reader would still find it.
      renderRightActions={() => (
        <View style={styles.action}>{isOpen && <ActionButton {...action} />}</View>
      )}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
  action: {
    width: ACTION_WIDTH,
    marginLeft: -spacing.sm,
    paddingVertical: spacing.xs,
    paddingRight: spacing.lg,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
  pressed: { opacity: 0.8 },
});
