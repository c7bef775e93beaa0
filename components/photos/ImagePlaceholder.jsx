import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS, RADII } from '../../assets/styles/tokens';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import AppText from '../ui/AppText';

const MIN_LABELLED_WIDTH = 150;

/** Two ridges in the frame of an image that is neither on the phone nor reachable. */
export default function ImagePlaceholder({ style }) {
  const { t } = useTranslation();
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View
      accessible
      role="img"
      aria-label={t('offline.imageUnavailable')}
      onLayout={handleLayout}
      style={[style, styles.frame]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 120 80" preserveAspectRatio="xMidYMax slice">
          <Path d="M0 62 22 44 34 52 72 26 92 44 102 38 120 52V80H0Z" fill="#CFD8E0" />
          <Path d="M0 72 18 64 44 42 70 64 88 56 120 72V80H0Z" fill="#B9C6D1" />
        </Svg>
      </View>
      {width >= MIN_LABELLED_WIDTH && (
        <View style={styles.label}>
          <AppText variant="captionBold" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('offline.imageUnavailable')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    backgroundColor: COLORS.surfaceMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.full,
    backgroundColor: COLORS.background,
  },
});
