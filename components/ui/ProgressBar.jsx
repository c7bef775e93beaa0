import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../assets/styles/tokens';

/** `progress` is from 0 to 1. */
export default function ProgressBar({ progress, label }) {
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 7,
    overflow: 'hidden',
    borderRadius: RADII.full,
    backgroundColor: COLORS.surfaceMuted,
  },
  fill: { height: '100%', backgroundColor: COLORS.accent },
});
