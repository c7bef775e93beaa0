import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

const VARIANT_COLORS = { label: 'textSecondary', title: 'text' };

export default function SectionTitle({ title, detail, variant = 'label' }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant={variant} color={VARIANT_COLORS[variant]} style={styles.text}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginTop: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: { flexShrink: 1 },
});
