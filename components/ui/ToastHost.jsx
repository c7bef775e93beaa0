import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { COLORS, RADII, SHADOWS, SPACING } from '../../assets/styles/tokens';
import AppText from './AppText';

// The library's default toasts are green and red, which are reserved for hazard.
const TOAST_CONFIG = {
  message: ({ text1 }) => (
    <View style={styles.toast}>
      <AppText variant="bodyBold">{text1}</AppText>
    </View>
  ),
};

export function showToast(message) {
  Toast.show({ type: 'message', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="message" config={TOAST_CONFIG} topOffset={insets.top + 64} />;
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SPACING.page,
    paddingHorizontal: 18,
    paddingVertical: 14,
    borderRadius: RADII.card,
    backgroundColor: COLORS.accentOnDark,
    ...SHADOWS.floating,
  },
});
