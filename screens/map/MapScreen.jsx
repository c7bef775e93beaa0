import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import MapContent from '../../components/map/MapContent';
import MapControls from '../../components/map/MapControls';
import MapFallback from '../../components/map/MapFallback';
import MapTiles from '../../components/map/MapTiles';
import MapView from '../../components/map/MapView';
import ResourceView from '../../components/resources/ResourceView';
import Skeleton from '../../components/ui/Skeleton';
import { selectMapSource } from '../../store/mapArchives';

const SKELETON_HEIGHTS = [380];

export default function MapScreen() {
  const { t } = useTranslation();
  const source = useSelector(selectMapSource);

  if (!source) {
    return (
      <MapFallback>
        <ResourceView
          resourceName="range"
          skeletonHeights={SKELETON_HEIGHTS}
          isEmpty={({ range }) => !range?.map}
          emptyState={{ icon: faMap, title: t('map.empty.title'), message: t('map.empty.message') }}
        >
          {() => <Skeleton heights={SKELETON_HEIGHTS} />}
        </ResourceView>
      </MapFallback>
    );
  }
  return (
    <MapView source={source}>
      <MapTiles />
      <MapContent />
      <MapControls />
    </MapView>
  );
}
