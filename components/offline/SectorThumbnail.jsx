import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '../../assets/styles/tokens';
import useResourceData from '../../hooks/useResourceData';
import ImagePlaceholder from '../photos/ImagePlaceholder';
import SectorMapImage from '../routes/SectorMapImage';

function SectorThumbnail({ sector }) {
  const routes = useResourceData('routes')?.routes ?? [];
  if (!sector.thumbnail_url) return <ImagePlaceholder style={styles.thumbnail} />;
  return (
    <SectorMapImage
      isThumbnail
      sector={sector}
      routes={routes.filter((route) => route.sector_id === sector.id)}
      style={styles.thumbnail}
    />
  );
}

export default memo(SectorThumbnail);

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: RADII.thumbnail },
});
