import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { COLORS, RADII, SPACING } from '../../assets/styles/tokens';

const PULSE_DURATION_MS = 900;

/** Placeholder cards with the given heights. Reanimated omits the pulse under reduced motion. */
export default function Skeleton({ heights = [180, 96, 96] }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.gap },
  card: {
    padding: 18,
    gap: 10,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: COLORS.surfaceMuted,
  },
  line: { width: '75%', height: 12, borderRadius: RADII.full, backgroundColor: COLORS.background },
  shortLine: { width: '40%' },
});
