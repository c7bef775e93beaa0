import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';

import { COLORS } from '../../assets/styles/tokens';

/** A decorative icon. `color` is a key of COLORS or a colour value. */
export default function Icon({ icon, size = 16, color = 'text', style }) {
  return (
    <View aria-hidden style={style}>
      <FontAwesomeIcon icon={icon} size={size} color={COLORS[color] ?? color} />
    </View>
  );
}
