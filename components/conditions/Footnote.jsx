import { StyleSheet } from 'react-native';

import AppText from '../ui/AppText';

export default function Footnote({ children }) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 4 },
});
