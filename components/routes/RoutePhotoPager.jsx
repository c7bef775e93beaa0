import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../assets/styles/tokens';
import useFormat from '../../hooks/useFormat';
import PhotoViewer from '../photos/PhotoViewer';
import StoredImage from '../photos/StoredImage';
import Chip from '../ui/Chip';
import Touchable from '../ui/Touchable';

export default function RoutePhotoPager({ photos, height }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(null);
  const captionedPhotos = photos.map((photo) => ({
    url: photo.url,
    caption: localizeField(photo, 'caption'),
  }));

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {captionedPhotos.map(({ url, caption }, index) => (
          <Touchable
            key={index}
            aria-label={
              caption || t('photos.position', { number: index + 1, total: photos.length })
            }
            onPress={() => setViewerIndex(index)}
          >
            <StoredImage url={url} style={{ width, height }} />
          </Touchable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Chip
          variant="onPhoto"
          label={`${pageIndex + 1} / ${photos.length}`}
          style={styles.counter}
        />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={captionedPhotos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', right: SPACING.page, bottom: SPACING.gap },
});
