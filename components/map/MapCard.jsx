import { ScrollView, StyleSheet } from 'react-native';

import { SHADOWS } from '../../assets/styles/tokens';
import Card from '../ui/Card';

/** The card at the foot of the map. It scrolls when large text makes it too tall. */
export default function MapCard({ contentStyle, children }) {
  return (
    <Card style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0, ...SHADOWS.floating },
  content: { padding: 14, gap: 10 },
});
