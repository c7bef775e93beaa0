import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../assets/styles/tokens';
import AppText from './AppText';
import IconBadge from './IconBadge';

/** A centred explanation for an empty, failed or blocked state. `children` are its buttons. */
export default function MessageState({ icon, title, message, children, style }) {
  return (
    <View style={[styles.container, style]}>
      <IconBadge icon={icon} size={56} style={styles.icon} />
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.gap, gap: 6 },
  icon: { alignSelf: 'center', marginBottom: 6 },
  text: { maxWidth: 310, alignSelf: 'center', textAlign: 'center' },
  actions: { marginTop: 10, gap: 4 },
});
