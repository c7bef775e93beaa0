import { StyleSheet } from 'react-native';

import Card from '../ui/Card';
import WebcamPreview from './WebcamPreview';

export default function WebcamCard({ webcam, isThumbnail, onPress, style }) {
  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      <WebcamPreview webcam={webcam} isThumbnail={isThumbnail} captionStyle={styles.caption} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  caption: { paddingHorizontal: 13, paddingBottom: 11 },
});
