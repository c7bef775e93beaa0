import { faVideo } from '@fortawesome/free-solid-svg-icons/faVideo';
import { useTranslation } from 'react-i18next';

import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import WebcamCard from '../../components/webcams/WebcamCard';

export default function WebcamsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ResourceScreen title={t('webcams.title')} resourceNames={['webcams']}>
      <ResourceView
        resourceName="webcams"
        skeletonHeights={[264, 264]}
        isEmpty={({ webcams }) => webcams.length === 0}
        emptyState={{
          icon: faVideo,
          title: t('webcams.empty.title'),
          message: t('webcams.empty.message'),
        }}
      >
        {({ webcams }) =>
          webcams.map((webcam) => (
            <WebcamCard
              key={webcam.id}
              webcam={webcam}
              onPress={() => navigation.navigate('WebcamDetail', { webcamId: webcam.id })}
            />
          ))
        }
      </ResourceView>
    </ResourceScreen>
  );
}
