import { StyleSheet, View } from 'react-native';

import { COLORS, MIN_TOUCH_SIZE, RADII, SHADOWS } from '../../assets/styles/tokens';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** Text over the map cannot scroll, and at full scale it would hide the terrain. */
export const MAX_MAP_FONT_SCALE = 1.4;

const HEIGHT = 36;
const VARIANTS = {
  light: { backgroundColor: COLORS.surface, textColor: 'text', iconColor: 'accent' },
  dark: { backgroundColor: COLORS.surfaceDark, textColor: 'textOnDark', iconColor: 'accentOnDark' },
};

/** A status or legend that floats over the map. It is a button when it has `onPress`. */
export default function MapPill({ variant = 'light', icon, label, children, ...containerProps }) {
  const { backgroundColor, textColor, iconColor } = VARIANTS[variant];
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      hitSlop={(MIN_TOUCH_SIZE - HEIGHT) / 2}
      style={[styles.pill, { backgroundColor }]}
      {...containerProps}
    >
      {icon && <Icon icon={icon} size={13} color={iconColor} />}
      {children}
      {Boolean(label) && (
        <AppText
          variant="captionBold"
          color={textColor}
          maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    ...SHADOWS.floating,
  },
  label: { flexShrink: 1 },
});
