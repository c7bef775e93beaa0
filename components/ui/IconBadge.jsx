import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../assets/styles/tokens';
import Icon from './Icon';

export default function IconBadge({ icon, size = 42, style }) {
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size * 0.31 }, style]}>
      <Icon icon={icon} size={Math.round(size * 0.42)} color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    backgroundColor: COLORS.accentBackground,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
