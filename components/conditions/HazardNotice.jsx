import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View } from 'react-native';

import { DANGER_COLORS, SPACING } from '../../assets/styles/tokens';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';

const HAZARD_COLOR = DANGER_COLORS[4].fill;

/** An avalanche or weather warning. With `onPress` it is a link to the full text. */
export default function HazardNotice({ title, message, onPress }) {
  return (
    <Card accessible role={onPress ? 'link' : 'alert'} onPress={onPress} style={styles.card}>
      <View style={styles.stripe}>
        <Icon icon={faTriangleExclamation} size={22} color="textOnDark" />
      </View>
      <View style={styles.text}>
        <AppText variant="heading" maxFontSizeMultiplier={1.6}>
          {title}
        </AppText>
        {Boolean(message) && <AppText>{message}</AppText>}
      </View>
      {onPress && (
        <Icon icon={faArrowUpRightFromSquare} size={14} color="iconMuted" style={styles.linkIcon} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 0,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: HAZARD_COLOR,
    flexDirection: 'row',
  },
  stripe: { paddingHorizontal: 11, backgroundColor: HAZARD_COLOR, justifyContent: 'center' },
  text: { flex: 1, padding: SPACING.gap, gap: 2 },
  linkIcon: { alignSelf: 'center', marginRight: 14 },
});
