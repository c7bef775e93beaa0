import { Text } from 'react-native';

import { COLORS, TEXT_STYLES } from '../../assets/styles/tokens';
import { preventSymbolLigatures } from './ligatures';

// Large styles grow less, as in both platforms' own type scales, so that a word fits on a line.
const MAX_FONT_SCALES = { display: 1.3, title: 1.4, heading: 1.6, button: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** Text in a style of TEXT_STYLES. `color` is a key of COLORS. */
export default function AppText({
  variant = 'body',
  color = 'text',
  style,
  children,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: COLORS[color] }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? preventSymbolLigatures(children) : children}
    </Text>
  );
}
