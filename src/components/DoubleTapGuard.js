// A tap that changes the screen puts another control under the finger, such as Take Off Shelf
// after Save. An invisible overlay at that height absorbs the second tap of a double tap.
import { createContext, useContext, useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
const OVERLAY_HEIGHT = 48;

const LastTapContext = createContext(null);
const SetLastTapContext = createContext(null);

export function DoubleTapProvider({ children }) {
  const [lastTap, setLastTap] = useState(null);

  useEffect(() => {
    if (!lastTap) return undefined;
    const timeoutId = setTimeout(() => setLastTap(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [lastTap]);

  return (
    <SetLastTapContext value={setLastTap}>
      <LastTapContext value={lastTap}>{children}</LastTapContext>
    </SetLastTapContext>
  );
}

/** A Pressable for a control that leaves or replaces what is on the screen. */
export function SingleTapPressable({ onPress, ...pressableProps }) {
  const setLastTap = useContext(SetLastTapContext);

  function handlePress(event) {
    // A screen reader's activation has no position.
    const pageY = event?.nativeEvent.pageY;
    if (pageY) setLastTap({ pageY });
    onPress(event);
  }

  return <Pressable onPress={handlePress} {...pressableProps} />;
}

/** Mount it last in the app and in each Modal. Every absorbed tap restarts the interval. */
export function DoubleTapOverlay() {
  const lastTap = useContext(LastTapContext);
  if (!lastTap) return null;
  return (
    <SingleTapPressable
      aria-hidden
      tabIndex={-1}
      onPress={() => {}}
      style={[styles.overlay, { top: lastTap.pageY - OVERLAY_HEIGHT / 2 }]}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, height: OVERLAY_HEIGHT },
});
