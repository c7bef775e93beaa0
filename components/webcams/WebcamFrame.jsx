import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../assets/styles/tokens';
import useRelativeTime from '../../hooks/useRelativeTime';
import PhotoViewer from '../photos/PhotoViewer';
import StoredImage from '../photos/StoredImage';
import Chip from '../ui/Chip';
import Touchable from '../ui/Touchable';

/**
 * The full-width image at the top of a page. `frame` loads over `visibleFrame`, so the view is
 * never blank between two frames, and the label always states the time of the image on screen.
 */
export default function WebcamFrame({ name, frame, visibleFrame = frame, onDisplay }) {
  const { t } = useTranslation();
  const { formatTimeAndAge } = useRelativeTime();
  const [enlargedPhoto, setEnlargedPhoto] = useState(null);
  const layers = visibleFrame.url === frame.url ? [frame] : [visibleFrame, frame];
  const time = formatTimeAndAge(visibleFrame.taken_at);
  const caption = t('webcams.image', { name, time });

  return (
    <View style={styles.fullWidth}>
      <Touchable
        aria-label={caption}
        accessibilityHint={t('webcams.enlargeHint')}
        onPress={() => setEnlargedPhoto({ url: visibleFrame.url, caption })}
        style={styles.frame}
      >
        {layers.map((layer) => (
          <StoredImage
            key={layer.url}
            testID="webcam-frame"
            url={layer.url}
            priority="high"
            onDisplay={() => onDisplay?.(layer)}
            onError={() => onDisplay?.(layer)}
            style={StyleSheet.absoluteFill}
          />
        ))}
        <Chip variant="onPhoto" label={time} />
      </Touchable>
      {enlargedPhoto && (
        <PhotoViewer photos={[enlargedPhoto]} onClose={() => setEnlargedPhoto(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    padding: SPACING.gap,
    backgroundColor: COLORS.surfaceMuted,
    justifyContent: 'flex-end',
  },
  fullWidth: { marginTop: -SPACING.page, marginHorizontal: -SPACING.page },
});
