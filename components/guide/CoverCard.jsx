import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import defaultImage from '../../assets/images/mountains-day.webp';
import { COLORS, RADII } from '../../assets/styles/tokens';
import StoredImage from '../photos/StoredImage';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Gradient from '../ui/Gradient';

const PHOTO_LABEL_OPACITY = 0.78;

/** A title over `image`, or over the app's own picture while `image` is absent or unreachable. */
export default function CoverCard({ image, label, title, onPress }) {
  return (
    <Card accessible variant="dark" onPress={onPress} style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <StoredImage
          url={image?.url}
          fallback={<Image source={defaultImage} style={StyleSheet.absoluteFill} />}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.gradient}>
        <Gradient startOffset={0.3} endOpacity={PHOTO_LABEL_OPACITY} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" color="accentOnDark">
          {label}
        </AppText>
        <AppText
          variant="title"
          color="textOnDark"

          style={styles.title}
        >
          {title}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden', borderRadius: RADII.hero },
  gradient: { height: 112 },
  // A constant shade keeps the contrast on snow, whatever the height of the text.
  text: { paddingHorizontal: 18, paddingBottom: 14, backgroundColor: COLORS.photoLabel },
  title: { fontSize: 28, lineHeight: 32 },
});
