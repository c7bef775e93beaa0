import { Gesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 12;
const HOLD_DURATION_MS = 150;

/**
 * Calls `onMove` with the finger's x coordinate during a horizontal drag or after a short hold.
 * A vertical drag scrolls the page instead.
 */
export function createScrubGesture({ testId, onMove, onRelease }) {
  const addCallbacks = (gesture) =>
    gesture
      .runOnJS(true)
      .onStart((event) => onMove(event.x))
      .onUpdate((event) => onMove(event.x))
      .onEnd(() => onRelease?.());

  const drag = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .withTestId(testId);
  const hold = Gesture.Pan().activateAfterLongPress(HOLD_DURATION_MS);
  return Gesture.Race(addCallbacks(drag), addCallbacks(hold));
}
