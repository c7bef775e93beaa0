import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../../assets/styles/tokens';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import StoredImage from './StoredImage';
import ZoomableView from './ZoomableView';

/** A full-screen viewer, open while it is mounted. `photos` is a list of { url, caption }. */
export default function PhotoViewer({ photos, initialIndex = 0, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  // A refresh can remove photos while the viewer is open.
  const index = Math.min(selectedIndex, photos.length - 1);
  if (index < 0) return null;

  const { url, caption } = photos[index];
  const position = t('photos.position', { number: index + 1, total: photos.length });
  const showAdjacentPhoto = (step) =>
    setSelectedIndex((index + step + photos.length) % photos.length);

  return (
    <Modal onRequestClose={onClose} statusBarTranslucent navigationBarTranslucent>
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.viewer}>
        <StatusBar style="light" />
        <ZoomableView key={url} onSwipe={showAdjacentPhoto}>
          <StoredImage
            url={url}
            alt={caption || position}
            contentFit="contain"
            style={styles.image}
          />
        </ZoomableView>
        <IconButton
          variant="floatingRound"
          icon={faXmark}
          label={t('common.close')}
          onPress={onClose}
          style={[styles.closeButton, { marginTop: insets.top + 8 }]}
        />
        <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.gap }]}>
          {photos.length > 1 && (
            <IconButton
              variant="onDark"
              icon={faChevronLeft}
              label={t('photos.previous')}
              onPress={() => showAdjacentPhoto(-1)}
            />
          )}
          <View style={styles.captions}>
            {Boolean(caption) && (
              <AppText variant="bodyBold" color="textOnDark" style={styles.caption}>
                {caption}
              </AppText>
            )}
            <AppText variant="caption" color="textSecondaryOnDark" style={styles.caption}>
              {position}
            </AppText>
          </View>
          {photos.length > 1 && (
            <IconButton
              variant="onDark"
              icon={faChevronRight}
              label={t('photos.next')}
              onPress={() => showAdjacentPhoto(1)}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {
    flex: 1,
    overflow: 'hidden',
    justifyContent: 'space-between',
    backgroundColor: COLORS.surfaceDark,
  },
  image: { flex: 1, backgroundColor: COLORS.surfaceDark },
  closeButton: { alignSelf: 'flex-end', marginRight: SPACING.page },
  footer: {
    padding: SPACING.gap,
    backgroundColor: COLORS.photoLabel,
    flexDirection: 'row',
    alignItems: 'center',
  },
  captions: { flex: 1 },
  caption: { textAlign: 'center' },
});
