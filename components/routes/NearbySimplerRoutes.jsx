import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findNearbySimplerRoutes } from '../../domain/routeTerrain';
import SectionTitle from '../ui/SectionTitle';
import RouteCard from './RouteCard';

export default function NearbySimplerRoutes({ route, routes }) {
  const { t } = useTranslation();
  const nearbyRoutes = useMemo(() => findNearbySimplerRoutes(route, routes), [route, routes]);
  if (nearbyRoutes.length === 0) return null;
  return (
    <>
      <SectionTitle variant="title" title={t('routes.nearby')} />
      {nearbyRoutes.map((nearbyRoute) => (
        <RouteCard key={nearbyRoute.id} route={nearbyRoute} />
      ))}
    </>
  );
}
