import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../assets/styles/tokens';
import Icon from './Icon';
import ListRow from './ListRow';

/** A switch whose whole row is the touch target. */
export default function ToggleRow({ icon, title, value, onChange }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={icon && <Icon icon={icon} color="textSecondary" />}
      title={title}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADII.full, backgroundColor: COLORS.iconMuted },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: COLORS.accent },
  thumb: { width: 22, height: 22, borderRadius: RADII.full, backgroundColor: COLORS.surface },
});
