import { faVideo } from '@fortawesome/free-solid-svg-icons/faVideo';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../assets/styles/tokens';
import ShowPinButton from '../../components/conditions/ShowPinButton';
import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import SectionTitle from '../../components/ui/SectionTitle';
import WebcamCard from '../../components/webcams/WebcamCard';
import WebcamContent from '../../components/webcams/WebcamContent';
import useIsLargeText from '../../hooks/useIsLargeText';
import useResourceData from '../../hooks/useResourceData';

export default function WebcamDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { webcamId } = route.params;
  const webcam = useResourceData('webcams')?.webcams.find(({ id }) => id === webcamId);
  return (
    // The key resets the scroll position and the playback when the user selects another camera.
    <ResourceScreen
      key={webcamId}
      title={webcam?.name ?? t('webcams.title')}
      resourceNames={['webcams']}
    >
      <ResourceView
        resourceName="webcams"
        skeletonHeights={[268, 100, 176]}
        isEmpty={() => !webcam}
        emptyState={{
          icon: faVideo,
          title: t('webcams.notFound.title'),
          message: t('webcams.notFound.message'),
        }}
      >
        {({ webcams }) => (
          <>
            <WebcamContent webcam={webcam} />
            <OtherWebcams
              webcams={webcams.filter(({ id }) => id !== webcamId)}
              onSelect={(id) => navigation.setParams({ webcamId: id })}
            />
            <ShowPinButton pinType="webcam" pinId={webcamId} />
          </>
        )}
      </ResourceView>
    </ResourceScreen>
  );
}

function OtherWebcams({ webcams, onSelect }) {
  const { t } = useTranslation();
  const cardStyle = { width: useIsLargeText() ? '100%' : '48.2%' };
  if (webcams.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('webcams.others')} />
      <View style={styles.grid}>
        {webcams.map((webcam) => (
          <WebcamCard
            key={webcam.id}
            webcam={webcam}
            isThumbnail
            onPress={() => onSelect(webcam.id)}
            style={cardStyle}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.gap,
  },
});
