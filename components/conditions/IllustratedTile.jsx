import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ILLUSTRATIONS } from '../../assets/illustrations';
import { TILE_COLORS } from '../../assets/styles/tokens';
import useIsLargeText from '../../hooks/useIsLargeText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import LineIllustration from './LineIllustration';

/** A link to `screenName`. `topic` is a key of TILE_COLORS and ILLUSTRATIONS. */
export default function IllustratedTile({ topic, title, summary, screenName }) {
  const navigation = useNavigation();
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <Card
      variant="dark"
      onPress={() => navigation.navigate(screenName)}
      style={[styles.tile, { flexBasis, backgroundColor: TILE_COLORS[topic] }]}
    >
      <LineIllustration paths={ILLUSTRATIONS[topic]} width={76} style={styles.illustration} />
      <AppText variant="title" color="textOnDark">
        {title}
      </AppText>
      <AppText variant="caption" color="textOnDark">
        {summary}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingTop: 60, paddingBottom: 12, paddingRight: 8 },
  illustration: { position: 'absolute', top: 7, right: 8 },
});
