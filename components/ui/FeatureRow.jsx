import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

/** An icon and its text, on a dark page. */
export default function FeatureRow({ icon, title, text }) {
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={18} color="accentOnDark" style={styles.icon} />
      <View style={styles.text}>
        {Boolean(title) && (
          <AppText variant="heading" color="textOnDark">
            {title}
          </AppText>
        )}
        <AppText variant="reading" color={title ? 'textSecondaryOnDark' : 'textOnDark'}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  icon: { marginTop: 3 },
  text: { flex: 1 },
});
