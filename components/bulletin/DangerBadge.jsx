import { StyleSheet, View } from 'react-native';

import { FONTS } from '../../assets/styles/tokens';
import { MISSING_VALUE } from '../../domain/units';
import AppText from '../ui/AppText';
import { getDangerColors } from './dangerColors';

const VARIANTS = {
  small: { badge: { borderRadius: 4 }, numeral: { fontSize: 13, lineHeight: 15 } },
  medium: { badge: { borderRadius: 6 }, numeral: { fontSize: 16, lineHeight: 20 } },
  large: {
    badge: { minWidth: 42, minHeight: 42, borderRadius: 13 },
    numeral: { fontSize: 24, lineHeight: 28 },
  },
};

/** The numeral of `rating` on its colour, or a dash if `rating` is null. */
export default function DangerBadge({ rating, variant = 'medium', isOnDark = false, style }) {
  const { fill, numeral, outline } = getDangerColors(rating, isOnDark);
  const colorStyle = { backgroundColor: fill, borderColor: outline };
  return (
    <View style={[styles.badge, VARIANTS[variant].badge, colorStyle, style]}>
      <AppText style={[styles.numeral, VARIANTS[variant].numeral, { color: numeral }]}>
        {rating ?? MISSING_VALUE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
  numeral: { fontFamily: FONTS.display },
});
