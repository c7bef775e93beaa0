import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import BulletinNotices from '../../components/bulletin/BulletinNotices';
import BulletinView from '../../components/bulletin/BulletinView';
import DangerHero from '../../components/bulletin/DangerHero';
import ClosureNotices from '../../components/closures/ClosureNotices';
import ConditionTiles from '../../components/conditions/ConditionTiles';
import PublicationLinks from '../../components/conditions/PublicationLinks';
import ResourceScreen from '../../components/resources/ResourceScreen';
import SectionTitle from '../../components/ui/SectionTitle';
import useClosures from '../../hooks/useClosures';
import useFormat from '../../hooks/useFormat';
import useResourceData from '../../hooks/useResourceData';
import { selectCacheStatus, selectResource } from '../../store/resources/selectors';

const RESOURCE_NAMES = [
  'bulletin',
  'closures',
  'alpineForecast',
  'snowReport',
  'publicForecast',
  'webcams',
  'stations',
  'reports',
];

/** Returns null while the "saved at" banner shows, because the header would contradict it. */
function selectUpdateTime(state) {
  if (selectCacheStatus(state, RESOURCE_NAMES).savedAt !== null) return null;
  return selectResource(state, 'bulletin').entry?.savedAt ?? null;
}

function selectIsBulletinUnavailable(state) {
  const { entry, hasFailed } = selectResource(state, 'bulletin');
  return entry === null && hasFailed;
}

export default function ConditionsScreen() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const rangeName = useResourceData('range')?.range?.name;
  const hasClosures = useClosures().length > 0;
  const updateTime = useSelector(selectUpdateTime);
  const isBulletinUnavailable = useSelector(selectIsBulletinUnavailable);

  return (
    <ResourceScreen
      title={rangeName ?? t('common.tabs.conditions')}
      headerDetail={updateTime && t('conditions.updated', { time: formatTime(updateTime) })}
      resourceNames={RESOURCE_NAMES}
    >
      {isBulletinUnavailable && <SectionTitle title={t('bulletin.title')} />}
      <BulletinView skeletonHeights={[372]}>
        {(bulletin) => (
          <>
            <BulletinNotices bulletin={bulletin} showsExpiry={false} />
            <DangerHero bulletin={bulletin} />
          </>
        )}
      </BulletinView>
      <PublicationLinks />
      <ConditionTiles />
      {hasClosures && <SectionTitle title={t('closures.title')} />}
      <ClosureNotices />
    </ResourceScreen>
  );
}
