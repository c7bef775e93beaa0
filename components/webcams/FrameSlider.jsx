import { scaleLinear } from 'd3-scale';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { COLORS, MIN_TOUCH_SIZE, RADII } from '../../assets/styles/tokens';
import { findNearestRecord, sampleHistory } from '../../domain/history';
import useFormat from '../../hooks/useFormat';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import useRelativeTime from '../../hooks/useRelativeTime';
import { createScrubGesture } from '../conditions/scrubGesture';
import StoredImage from '../photos/StoredImage';
import AppText from '../ui/AppText';

const THUMBNAIL_COUNT = 8;
const THUMB_WIDTH = 14;
const THUMB_TRANSITION_MS = 80;
const MIN_WIDTH_FOR_MIDDLE_LABEL = 250;
const INDEX_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_STEPS).map((name) => ({ name }));

/** Selects a frame of `history`. Position is proportional to time, so an outage shows as a gap. */
export default function FrameSlider({ history, frame, onSelect }) {
  const { t } = useTranslation();
  const { formatTimeAndAge } = useRelativeTime();
  const [width, handleLayout] = useLayoutWidth();
  const { startMs, endMs, records: frames } = history;
  const percentScale = scaleLinear([startMs, endMs], [0, 100]);

  const thumbPosition = `${percentScale(frame.timeMs)}%`;
  const thumbStyle = useAnimatedStyle(() => ({
    left: withTiming(thumbPosition, { duration: THUMB_TRANSITION_MS }),
  }));

  const selectFrameAt = (x) =>
    onSelect(findNearestRecord(frames, percentScale.invert((100 * x) / width)));
  const gesture = Gesture.Race(
    createScrubGesture({ testId: 'webcam-slider', onMove: selectFrameAt }),
    Gesture.Tap()
      .runOnJS(true)
      .onStart((event) => selectFrameAt(event.x)),
  );

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    onSelect(frames[frames.indexOf(frame) + INDEX_STEPS[actionName]] ?? frame);
  }

  return (
    <View style={styles.slider}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('webcams.slider')}
          aria-valuetext={formatTimeAndAge(frame.taken_at)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={handleLayout}
        >
          <Filmstrip history={history} />
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
      <TimeLabels history={history} showsMiddle={width >= MIN_WIDTH_FOR_MIDDLE_LABEL} />
    </View>
  );
}

const Filmstrip = memo(function Filmstrip({ history }) {
  return (
    <View style={styles.filmstrip}>
      {sampleHistory(history, THUMBNAIL_COUNT).map((frame, index) => (
        <View key={index} style={styles.thumbnail}>
          {frame && <StoredImage url={frame.thumbnail_url} style={StyleSheet.absoluteFill} />}
        </View>
      ))}
    </View>
  );
});

const TimeLabels = memo(function TimeLabels({ history: { startMs, endMs }, showsMiddle }) {
  const { t } = useTranslation();
  const { formatTime, formatWeekdayTime } = useFormat();
  const textProps = { variant: 'caption', color: 'textSecondary', maxFontSizeMultiplier: 1.15 };
  return (
    <View style={styles.labels}>
      <AppText {...textProps} style={styles.startLabel}>
        {formatWeekdayTime(startMs)}
      </AppText>
      {showsMiddle && <AppText {...textProps}>{formatTime((startMs + endMs) / 2)}</AppText>}
      <AppText {...textProps} style={styles.endLabel}>
        {t('webcams.now')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  slider: { flex: 1, gap: 8 },
  filmstrip: {
    height: MIN_TOUCH_SIZE,
    overflow: 'hidden',
    borderRadius: 10,
    pointerEvents: 'none',
    flexDirection: 'row',
    gap: 1,
  },
  thumbnail: { flex: 1, backgroundColor: COLORS.surfaceMuted },
  thumb: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    width: THUMB_WIDTH,
    marginLeft: -THUMB_WIDTH / 2,
    borderWidth: 3,
    borderColor: COLORS.accent,
    borderRadius: RADII.full,
    backgroundColor: COLORS.surface,
  },
  labels: { flexDirection: 'row' },
  startLabel: { flex: 1 },
  endLabel: { flex: 1, textAlign: 'right' },
});
