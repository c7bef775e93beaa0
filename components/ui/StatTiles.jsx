import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../assets/styles/tokens';
import AppText from './AppText';
import Card from './Card';

/** A row of figures that wraps at large font scales. `stats` is a list of { value, label }. */
export default function StatTiles({ stats }) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {stats.map(({ value, label }) => (
          <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.tile}>
            <AppText variant="title" style={styles.text}>
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 10, overflow: 'hidden' },
  // The negative margin hides the divider of the first tile in each line.
  row: { marginLeft: -1, flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderLeftWidth: 1,
    borderLeftColor: COLORS.border,
  },
  text: { textAlign: 'center' },
});
