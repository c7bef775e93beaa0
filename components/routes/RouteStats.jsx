import { useTranslation } from 'react-i18next';

import { getVerticalMeters } from '../../domain/routeTerrain';
import { MISSING_VALUE } from '../../domain/units';
import useFormat from '../../hooks/useFormat';
import StatTiles from '../ui/StatTiles';

export default function RouteStats({ route }) {
  const { t } = useTranslation();
  const { formatElevation, formatDistance, formatNumber } = useFormat();
  const { kind, aspect, max_slope_deg: maxSlopeDegrees } = route;
  return (
    <StatTiles
      stats={[
        { label: t(`routes.stats.${kind}`), value: formatElevation(getVerticalMeters(route)) },
        { label: t('routes.stats.length'), value: formatDistance(route.length_km * 1000) },
        {
          label: t('routes.stats.steepest'),
          value: maxSlopeDegrees === null ? MISSING_VALUE : `${formatNumber(maxSlopeDegrees)}°`,
        },
        {
          label: t('routes.stats.aspect'),
          value: aspect === null ? MISSING_VALUE : t(`terms.aspect.${aspect}`),
        },
      ]}
    />
  );
}
