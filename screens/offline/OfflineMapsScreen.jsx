import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import SectorList from '../../components/offline/SectorList';
import StorageCard from '../../components/offline/StorageCard';
import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import { selectKnownSectors } from '../../store/downloads/selectors';

export default function OfflineMapsScreen() {
  const { t } = useTranslation();
  const sectors = useSelector(selectKnownSectors);
  return (
    <ResourceScreen title={t('offline.title')} resourceNames={['sectors']}>
      <StorageCard />
      {/* Outside ResourceView: the sectors on the phone are listed even without /sectors. */}
      <SectorList />
      <ResourceView
        resourceName="sectors"
        skeletonHeights={[86, 86, 86, 86]}
        isEmpty={() => sectors.length === 0}
        emptyState={{
          icon: faMap,
          title: t('offline.empty.title'),
          message: t('offline.empty.message'),
        }}
      >
        {() => null}
      </ResourceView>
    </ResourceScreen>
  );
}
