import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../assets/styles/tokens';
import useIsTabScreen from '../../hooks/useIsTabScreen';

/** The scrolling body of a screen, clear of the home indicator. */
export default function ScrollPage({ contentContainerStyle, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.page + (useIsTabScreen() ? 0 : insets.bottom);
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.page, gap: SPACING.gap },
});
