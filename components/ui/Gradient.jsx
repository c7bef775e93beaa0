import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { COLORS } from '../../assets/styles/tokens';

/** Fades its parent into `color`, downward from `startOffset` to `endOffset` (0 to 1). */
export default function Gradient({
  color = COLORS.surfaceDark,
  startOffset = 0,
  endOffset = 1,
  endOpacity = 1,
}) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={startOffset} stopColor={color} stopOpacity={0} />
            <Stop offset={endOffset} stopColor={color} stopOpacity={endOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
