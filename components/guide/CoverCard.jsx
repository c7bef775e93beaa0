import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import defaultImage from '../../assets/images/mountains-day.webp';
import { RADII } from '../../assets/styles/tokens';
import StoredImage from '../photos/StoredImage';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Gradient from '../ui/Gradient';

/** A title over `image`, or over the app's own picture while `image` is absent or unreachable. */
export default function CoverCard({ image, label, title, onPress }) {
  return (
    <Card accessible variant="hero" onPress={onPress} style={styles.card}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
        <StoredImage
          url={image?.url}
          fallback={<Image source={defaultImage} style={StyleSheet.absoluteFill} />}
          style={StyleSheet.absoluteFill}
        />
        <Gradient startOffset={0.1} />
      </View>
      <AppText variant="label" color="accentOnDark">
        {label}
      </AppText>
      <AppText variant="title" color="textOnDark" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 120, paddingBottom: 14 },
  background: { overflow: 'hidden', borderRadius: RADII.hero },
  title: { fontSize: 28, lineHeight: 32 },
});
