import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS, MIN_TOUCH_SIZE, RADII, SHADOWS } from '../../assets/styles/tokens';
import useMapChannel, { useMapReport } from '../../hooks/useMapChannel';
import Touchable from '../ui/Touchable';

/** Points north while the map is rotated, and turns it back. */
export default function Compass() {
  const { t } = useTranslation();
  const channel = useMapChannel();
  const bearing = useMapReport('bearingChanged');
  if (!bearing) return null;

  return (
    <Touchable
      aria-label={t('map.resetNorth')}
      onPress={() => channel.sendNotification('resetNorth')}
      style={styles.button}
    >
      <View style={{ transform: [{ rotate: `${-bearing}deg` }] }}>
        <Svg width={40} height={40} viewBox="-20 -20 40 40">
          <Path
            d="M-2.6-11V-17L2.6-11V-17"
            fill="none"
            stroke={COLORS.text}
            strokeWidth={1.6}
            strokeLinejoin="round"
          />
          <Path d="M0-9L5 4H-5Z" fill={COLORS.accent} />
          <Path d="M0 17L5 4H-5Z" fill={COLORS.textSecondaryOnDark} />
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
    backgroundColor: COLORS.surface,
    alignItems: 'center',
    justifyContent: 'center',
    ...SHADOWS.floating,
  },
});
