import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../assets/styles/tokens';
import PhotoViewer from '../photos/PhotoViewer';
import StoredImage from '../photos/StoredImage';
import Touchable from '../ui/Touchable';

/** The photos of `report` in two columns. With an odd count, the first spans both. */
export default function ReportPhotos({ report }) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState(null);
  const urls = report.photo_urls;
  if (urls.length === 0) return null;

  return (
    <View style={styles.grid}>
      {urls.map((url, index) => {
        const isWide = index === 0 && urls.length % 2 === 1;
        return (
          <Touchable
            key={index}
            aria-label={t('photos.position', { number: index + 1, total: urls.length })}
            onPress={() => setViewerIndex(index)}
            style={isWide ? styles.wideCell : styles.cell}
          >
            <StoredImage url={isWide ? url : report.thumbnail_urls[index]} style={styles.image} />
          </Touchable>
        );
      })}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={urls.map((url) => ({ url, caption: report.title }))}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexBasis: '40%', flexGrow: 1 },
  wideCell: { flexBasis: '100%' },
  image: {
    width: '100%',
    aspectRatio: 3 / 2,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surfaceMuted,
  },
});
