import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SHADOWS } from '../../assets/styles/tokens';
import Touchable from './Touchable';

const VARIANTS = {
  light: { backgroundColor: COLORS.surface, borderWidth: 1, borderColor: COLORS.border },
  dark: { backgroundColor: COLORS.surfaceDark },
  tinted: { backgroundColor: COLORS.accentBackground },
  hero: { backgroundColor: COLORS.surfaceDark, borderRadius: RADII.hero, padding: 18 },
};

/** A rounded surface. It is a button when it has `onPress`. */
export default function Card({ variant = 'light', style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, VARIANTS[variant], style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: 14, ...SHADOWS.card },
});
