import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Pinch or double tap to zoom, drag to pan. Unzoomed, a swipe calls `onSwipe` with 1 or -1. */
export default function ZoomableView({ onSwipe, children }) {
  const { width } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveContent(changeX, changeY) {
    'worklet';
    const maxOffset = (width * (scale.get() - 1)) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -maxOffset, maxOffset));
    // A portrait photo is up to twice as tall as it is wide.
    offsetY.set(clamp(offsetY.get() + changeY, -2 * maxOffset, 2 * maxOffset));
  }

  const pinch = Gesture.Pinch().onChange((event) => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    moveContent(0, 0);
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange((event) => moveContent(event.changeX, event.changeY))
    .onEnd((event) => {
      if (scale.get() === 1 && Math.abs(event.translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'none' },
});
