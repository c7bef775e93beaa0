import { Text } from 'react-native';

import { COLORS, TEXT_STYLES } from '../../assets/styles/tokens';

/** Text in a style of TEXT_STYLES. `color` is a key of COLORS. */
export default function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  return <Text style={[TEXT_STYLES[variant], { color: COLORS[color] }, style]} {...textProps} />;
}
