import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '../constants/theme';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder for content that is loading. `style` gives its size. */
export function Skeleton({ style }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View aria-hidden style={[styles.block, style, pulseStyle]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.sm, backgroundColor: colors.border },
});
