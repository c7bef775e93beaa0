import { faAlignLeft } from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import { faChartArea } from '@fortawesome/free-solid-svg-icons/faChartArea';
import { faGauge } from '@fortawesome/free-solid-svg-icons/faGauge';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useTranslation } from 'react-i18next';

import LockedCard from '../subscription/LockedCard';

export default function LockedRouteCard({ photoCount, routeCount }) {
  const { t } = useTranslation();
  const features = [
    { icon: faGauge, label: t('routes.locked.figures') },
    { icon: faChartArea, label: t('routes.locked.profile') },
    { icon: faAlignLeft, label: t('routes.locked.characteristics') },
  ];
  if (photoCount > 0) {
    features.push({ icon: faImage, label: t('routes.locked.photos', { count: photoCount }) });
  }
  return (
    <LockedCard
      features={features}
      actionTitle={t('routes.locked.unlock', { count: routeCount })}
    />
  );
}
