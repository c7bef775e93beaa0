import { StyleSheet, View } from 'react-native';

import { FONTS } from '../../assets/styles/tokens';
import useIsLargeText from '../../hooks/useIsLargeText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import LineIllustration from './LineIllustration';

/** The first card of a screen: `label` over a large `figure` or a `headline`, beside a drawing. */
export default function IllustratedHero({ color, illustration, label, figure, headline, text }) {
  const isLargeText = useIsLargeText();
  return (
    <Card accessible variant="hero" style={[styles.card, { backgroundColor: color }]}>
      <AppText variant="label" color="textOnDark">
        {label}
      </AppText>
      <View style={styles.row}>
        <View style={styles.titles}>
          {Boolean(figure) && (
            <AppText color="textOnDark" maxFontSizeMultiplier={1.3} style={styles.figure}>
              {figure}
            </AppText>
          )}
          {Boolean(headline) && (
            <AppText variant="title" color="textOnDark">
              {headline}
            </AppText>
          )}
        </View>
        {!isLargeText && <LineIllustration paths={illustration} width={100} />}
      </View>
      {Boolean(text) && <AppText color="textOnDark">{text}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  titles: { flex: 1 },
  figure: { fontFamily: FONTS.display, fontSize: 56, lineHeight: 66 },
});
