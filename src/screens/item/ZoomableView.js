import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DEFAULT_ZOOM_SCALE = 2.5;
const MAX_SCALE = 5;

/**
 * Centres a square child of full width, which the user can pinch, pan and double-tap. The parent
 * holds `isZoomed`, so that it can stop paging and offer a zoom button.
 */
export function ZoomableView({ isZoomed, onZoomChange, children }) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    } else if (scale.get() === 1) {
      scale.set(withTiming(DEFAULT_ZOOM_SCALE));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  /** Moves the child, but no further than aligns its edges with those of this view. */
  function moveChild(changeX, changeY) {
    'worklet';
    const scaledSize = width * scale.get();
    const maxOffsetX = (scaledSize - width) / 2;
    const maxOffsetY = Math.max(0, (scaledSize - height) / 2);
    offsetX.set(clamp(offsetX.get() + changeX, -maxOffsetX, maxOffsetX));
    offsetY.set(clamp(offsetY.get() + changeY, -maxOffsetY, maxOffsetY));
  }

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveChild(0, 0);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => moveChild(changeX, changeY));
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(() => scheduleOnRN(onZoomChange, !isZoomed));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View style={styles.container} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
        <Animated.View style={transformStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
