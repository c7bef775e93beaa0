import { faTemperatureHalf } from '@fortawesome/free-solid-svg-icons/faTemperatureHalf';
import { useTranslation } from 'react-i18next';

import ShowPinButton from '../../components/conditions/ShowPinButton';
import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import StationContent from '../../components/stations/StationContent';
import useFormat from '../../hooks/useFormat';
import useResourceData from '../../hooks/useResourceData';

export default function StationDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatElevation } = useFormat();
  const { stationId } = route.params;
  const station = useResourceData('stations')?.stations.find(({ id }) => id === stationId);
  return (
    <ResourceScreen
      title={station?.name ?? t('stations.title')}
      headerDetail={station && formatElevation(station.elevation_m)}
      resourceNames={['stations']}
    >
      <ResourceView
        resourceName="stations"
        skeletonHeights={[68, 166, 210]}
        isEmpty={() => !station}
        emptyState={{
          icon: faTemperatureHalf,
          title: t('stations.notFound.title'),
          message: t('stations.notFound.message'),
        }}
      >
        {() => (
          <>
            <StationContent station={station} />
            <ShowPinButton pinType="station" pinId={stationId} />
          </>
        )}
      </ResourceView>
    </ResourceScreen>
  );
}
