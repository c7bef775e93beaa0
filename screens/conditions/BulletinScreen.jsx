import { useTranslation } from 'react-i18next';

import BulletinContent from '../../components/bulletin/BulletinContent';
import BulletinView from '../../components/bulletin/BulletinView';
import ShareBulletinButton from '../../components/bulletin/ShareBulletinButton';
import ResourceScreen from '../../components/resources/ResourceScreen';
import useResourceData from '../../hooks/useResourceData';

export default function BulletinScreen() {
  const { t } = useTranslation();
  const response = useResourceData('bulletin');
  const canShare = Boolean(response?.bulletin) && !response.season_ended;
  return (
    <ResourceScreen
      title={t('bulletin.title')}
      headerAction={canShare && <ShareBulletinButton bulletin={response.bulletin} />}
      resourceNames={['bulletin']}
    >
      <BulletinView skeletonHeights={[64, 320, 300]}>
        {(bulletin) => <BulletinContent bulletin={bulletin} />}
      </BulletinView>
    </ResourceScreen>
  );
}
