import { StyleSheet } from 'react-native';

import { COLORS, MIN_TOUCH_SIZE, RADII, SHADOWS } from '../../assets/styles/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

const FLOATING_STYLE = { backgroundColor: COLORS.surface, ...SHADOWS.floating };
const VARIANTS = {
  plain: { color: 'textSecondary' },
  onDark: { color: 'textOnDark' },
  muted: { color: 'textSecondary', style: { backgroundColor: COLORS.surfaceSubtle } },
  tinted: { color: 'accentText', style: { backgroundColor: COLORS.accentBackground } },
  primary: { color: 'textOnDark', style: { ...FLOATING_STYLE, backgroundColor: COLORS.accent } },
  floating: { color: 'text', style: FLOATING_STYLE },
  floatingRound: { color: 'text', style: { ...FLOATING_STYLE, borderRadius: RADII.full } },
};

export default function IconButton({ icon, label, variant = 'plain', style, ...touchableProps }) {
  const { color, style: variantStyle } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, variantStyle, style]} {...touchableProps}>
      <Icon icon={icon} size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
