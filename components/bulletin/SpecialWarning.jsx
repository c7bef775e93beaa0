import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View } from 'react-native';

import { DANGER_COLORS, SPACING } from '../../assets/styles/tokens';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';

const HAZARD_COLOR = DANGER_COLORS[4].fill;

export default function SpecialWarning({ title, message }) {
  return (
    <Card accessible role="alert" style={styles.card}>
      <View style={styles.stripe}>
        <Icon icon={faTriangleExclamation} size={22} color="textOnDark" />
      </View>
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText>{message}</AppText>
      </View>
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
});
