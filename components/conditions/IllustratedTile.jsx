import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ILLUSTRATIONS } from '../../assets/illustrations';
import { COLORS, RADII, TILE_COLORS } from '../../assets/styles/tokens';
import useIsLargeText from '../../hooks/useIsLargeText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import LineIllustration from './LineIllustration';

/**
 * A link to `screenName`. `topic` is a key of TILE_COLORS and ILLUSTRATIONS. `warning` adds a
 * warning sign with that accessibility label.
 */
export default function IllustratedTile({ topic, title, summary, warning, screenName }) {
  const navigation = useNavigation();
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <Card
      variant="dark"
      onPress={() => navigation.navigate(screenName)}
      style={[styles.tile, { flexBasis, backgroundColor: TILE_COLORS[topic] }]}
    >
      <LineIllustration paths={ILLUSTRATIONS[topic]} width={72} style={styles.illustration} />
      <AppText variant="title" color="textOnDark">
        {title}
      </AppText>
      <AppText variant="caption" color="textOnDark">
        {summary}
      </AppText>
      {Boolean(warning) && (
        <View role="img" aria-label={warning} style={styles.warning}>
          <Icon icon={faTriangleExclamation} size={17} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingTop: 58, paddingBottom: 12, paddingRight: 8 },
  warning: {
    position: 'absolute',
    top: 12,
    left: 12,
    padding: 7,
    borderRadius: RADII.full,
    backgroundColor: COLORS.surface,
  },
  illustration: { position: 'absolute', top: 7, right: 8 },
});
