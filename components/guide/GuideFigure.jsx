import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COLORS, RADII } from '../../assets/styles/tokens';
import PhotoViewer from '../photos/PhotoViewer';
import StoredImage from '../photos/StoredImage';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

const PLACEHOLDER_IMAGE = { url: null, width: 3, height: 2 };

/** An image of a page with its caption. A press opens it full screen. */
export default function GuideFigure({ image = PLACEHOLDER_IMAGE, caption }) {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { url, width, height } = image;
  return (
    <>
      <Touchable
        aria-label={caption || t('guide.image')}
        accessibilityHint={t('guide.imageHint')}
        onPress={() => setIsViewerOpen(true)}
        style={styles.figure}
      >
        <StoredImage url={url} style={[styles.image, { aspectRatio: width / height }]} />
        {Boolean(caption) && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer photos={[{ url, caption }]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 6 },
  image: { width: '100%', borderWidth: 1, borderColor: COLORS.border, borderRadius: RADII.card },
});
