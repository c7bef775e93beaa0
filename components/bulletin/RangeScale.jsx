import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../assets/styles/tokens';
import AppText from '../ui/AppText';

const STEPS = [1, 2, 3, 4, 5];
const TRACK_HEIGHT = 10;
const DOT_SIZE = 4;
// The bar extends this far beyond each limit, so that a range of one value is visible.
const CAP_WIDTH = 9;

function getPercent(step) {
  return ((step - 1) / (STEPS.length - 1)) * 100;
}

/** A bar from `min` to `max` on a scale of 1 to 5. `axisLabels` are spread under the scale. */
export default function RangeScale({ title, valueText, min, max, axisLabels }) {
  const barStyle = { left: `${getPercent(min)}%`, right: `${100 - getPercent(max)}%` };
  return (
    <View accessible aria-label={`${title}, ${valueText}`} style={styles.scale}>
      <AppText variant="label" color="textSecondary">
        {title}
      </AppText>
      <AppText variant="bodyBold">{valueText}</AppText>
      <View style={styles.track}>
        <View style={styles.axis}>
          <View testID="range-bar" style={[styles.bar, barStyle]} />
          {STEPS.map((step) => (
            <View key={step} style={[styles.dot, { left: `${getPercent(step)}%` }]} />
          ))}
        </View>
      </View>
      <View style={[styles.labels, axisLabels.length === STEPS.length && styles.stepLabels]}>
        {axisLabels.map((label) => (
          <AppText key={label} color="textSecondary" style={styles.label}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 1 },
  track: {
    marginVertical: 2,
    paddingHorizontal: CAP_WIDTH,
    borderRadius: RADII.full,
    backgroundColor: COLORS.surfaceMuted,
  },
  axis: { height: TRACK_HEIGHT, justifyContent: 'center' },
  bar: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    marginHorizontal: -CAP_WIDTH,
    borderRadius: RADII.full,
    backgroundColor: COLORS.accent,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: RADII.full,
    backgroundColor: COLORS.surface,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  stepLabels: { paddingHorizontal: CAP_WIDTH - 3 },
  label: { fontSize: 11, lineHeight: 15 },
});
