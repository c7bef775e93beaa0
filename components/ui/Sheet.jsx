import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { COLORS, RADII, SHADOWS, SPACING } from '../../assets/styles/tokens';
import AppText from './AppText';

const DISMISS_DISTANCE = 80;

/** A bottom sheet. The backdrop, a downward drag and Android's back button call `onClose`. */
export default function Sheet({ isVisible, isBackdropClear = false, onClose, title, children }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a modal is outside the application's gesture root. */}
      <GestureHandlerRootView style={[styles.container, !isBackdropClear && styles.backdrop]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel title={title} onClose={onClose}>
          {children}
        </SheetPanel>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onChange((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0));
    });

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          {Boolean(title) && (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          )}
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.page }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { backgroundColor: COLORS.backdrop },
  panel: {
    maxHeight: '86%',
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: COLORS.surface,
    ...SHADOWS.floating,
  },
  header: { paddingHorizontal: 18, paddingVertical: SPACING.gap, gap: SPACING.gap },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADII.full,
    backgroundColor: COLORS.textSecondaryOnDark,
  },
  content: { paddingHorizontal: 18, gap: SPACING.gap },
});
