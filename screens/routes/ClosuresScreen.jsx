import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { useTranslation } from 'react-i18next';

import ClosureCard from '../../components/closures/ClosureCard';
import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import useClosures from '../../hooks/useClosures';

export default function ClosuresScreen() {
  const { t } = useTranslation();
  const closures = useClosures();
  return (
    <ResourceScreen title={t('closures.title')} resourceNames={['closures']}>
      <ResourceView
        resourceName="closures"
        skeletonHeights={[200, 200]}
        isEmpty={() => closures.length === 0}
        emptyState={{
          icon: faBan,
          title: t('closures.empty.title'),
          message: t('closures.empty.message'),
        }}
      >
        {() => closures.map((closure) => <ClosureCard key={closure.id} closure={closure} />)}
      </ResourceView>
    </ResourceScreen>
  );
}
