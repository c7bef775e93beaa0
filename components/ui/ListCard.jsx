import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../assets/styles/tokens';
import Card from './Card';

/** A card with a divider between its children. */
export default function ListCard({ children, style }) {
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  divider: { borderTopWidth: 1, borderTopColor: COLORS.border },
});
