import { faTemperatureHalf } from '@fortawesome/free-solid-svg-icons/faTemperatureHalf';
import { useTranslation } from 'react-i18next';

import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import StationSummary from '../../components/stations/StationSummary';
import Card from '../../components/ui/Card';

export default function StationsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ResourceScreen title={t('stations.title')} resourceNames={['stations']}>
      <ResourceView
        resourceName="stations"
        skeletonHeights={[140, 140, 140]}
        isEmpty={({ stations }) => stations.length === 0}
        emptyState={{
          icon: faTemperatureHalf,
          title: t('stations.empty.title'),
          message: t('stations.empty.message'),
        }}
      >
        {({ stations }) =>
          stations.map((station) => (
            <Card
              key={station.id}
              onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}
            >
              <StationSummary station={station} />
            </Card>
          ))
        }
      </ResourceView>
    </ResourceScreen>
  );
}
