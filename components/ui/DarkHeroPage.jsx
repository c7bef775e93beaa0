import { Image } from 'expo-image';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../../assets/styles/tokens';
import AppText from './AppText';
import Gradient from './Gradient';

const HERO_HEIGHT_RATIO = 0.33;

/** A dark scrolling page whose title lies on a picture. */
export default function DarkHeroPage({ image, label, title, children }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.pageContent}>
      <View
        style={[styles.hero, { minHeight: height * HERO_HEIGHT_RATIO, paddingTop: insets.top }]}
      >
        <Image source={image} style={styles.image} />
        {/* The gradient grows with the text, which keeps its contrast at any font scale. */}
        <View style={styles.heading}>
          <Gradient endOffset={0.82} />
          <AppText variant="label" color="accentOnDark">
            {label}
          </AppText>
          <AppText role="heading" variant="display" color="textOnDark" style={styles.title}>
            {title}
          </AppText>
        </View>
      </View>
      <View style={[styles.body, { paddingBottom: insets.bottom + SPACING.page }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: COLORS.surfaceDark },
  pageContent: { flexGrow: 1 },
  hero: { justifyContent: 'flex-end' },
  heading: { paddingHorizontal: 20, paddingTop: 90, paddingBottom: 8 },
  // Ends above the gradient's edge, where a fractional height would leave a line of the picture.
  image: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 2 },
  title: { fontSize: 36, lineHeight: 42 },
  body: { flexGrow: 1, paddingHorizontal: 20, paddingTop: 8, gap: SPACING.gap },
});
