import { StyleSheet } from 'react-native';

import { RADII } from '../../assets/styles/tokens';
import WebcamPreview from './WebcamPreview';

/** @param {{ webcam: import('../../services/api/schema').SchemaWebcam }} props */
export default function WebcamSummary({ webcam }) {
  return <WebcamPreview webcam={webcam} imageStyle={styles.image} />;
}

const styles = StyleSheet.create({
  image: { borderRadius: RADII.card },
});
