import { StyleSheet, View } from 'react-native';

import { COLORS, MIN_TOUCH_SIZE, RADII } from '../../assets/styles/tokens';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

export default function FilterChip({ label, icon, isActive, onPress }) {
  const color = isActive ? 'textOnDark' : 'text';
  return (
    <Touchable aria-selected={isActive} onPress={onPress} style={styles.touchArea}>
      <View style={[styles.chip, isActive && styles.activeChip]}>
        <AppText variant="captionBold" color={color}>
          {label}
        </AppText>
        <Icon icon={icon} size={10} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.full,
    backgroundColor: COLORS.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  activeChip: { borderColor: COLORS.surfaceDark, backgroundColor: COLORS.surfaceDark },
});
