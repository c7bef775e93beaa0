import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, MIN_TOUCH_SIZE, RADII } from '../../assets/styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { color: 'textOnDark', style: { backgroundColor: COLORS.accent } },
  primaryOnDark: { color: 'text', style: { backgroundColor: COLORS.accentOnDark } },
  outline: { color: 'accent', style: { borderWidth: 1.5, borderColor: COLORS.accent } },
  tinted: { color: 'accentText', style: { backgroundColor: COLORS.accentBackground } },
  text: { color: 'accent' },
  textOnDark: { color: 'textOnDark' },
};

export default function Button({
  title,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { color, style: variantStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, variantStyle, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={COLORS[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} />}
      <AppText variant="button" color={color} style={styles.title}>
        {title}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.hero,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  title: { flexShrink: 1, textAlign: 'center' },
});
