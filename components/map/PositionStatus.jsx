import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faSatellite } from '@fortawesome/free-solid-svg-icons/faSatellite';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { computeOffRouteDistance } from '../../domain/position';
import useFormat from '../../hooks/useFormat';
import { selectNowMs } from '../../store/device';
import MapPill from './MapPill';

const MAX_SHORT_LENGTH_METERS = 1000;

export default function PositionStatus({ fix, quality, route, isSearching, isOnMap }) {
  const { t } = useTranslation();
  const { formatAge, formatDistance, formatElevation } = useFormat();
  const nowMs = useSelector(selectNowMs);
  const formatLength = (meters) =>
    meters < MAX_SHORT_LENGTH_METERS ? formatElevation(meters) : formatDistance(meters);

  if (isSearching) return <MapPill icon={faSatellite} label={t('map.position.searching')} />;
  if (!fix) return null;
  if (quality === 'stale') {
    const age = formatAge(fix.timeMs, nowMs);
    return <MapPill variant="dark" icon={faClock} label={t('map.position.stale', { age })} />;
  }

  const offRouteMeters = route ? computeOffRouteDistance(fix.point, route) : null;
  return (
    <>
      {!isOnMap && <MapPill icon={faLocationDot} label={t('map.position.outsideMap')} />}
      {quality === 'inaccurate' && (
        <MapPill
          icon={faSatellite}
          label={
            fix.accuracyMeters === null
              ? t('map.position.unknownAccuracy')
              : t('map.position.lowAccuracy', { radius: formatLength(fix.accuracyMeters) })
          }
        />
      )}
      {offRouteMeters !== null && (
        <MapPill
          variant="dark"
          icon={faTriangleExclamation}
          label={t('map.position.offRoute', { distance: formatLength(offRouteMeters) })}
        />
      )}
    </>
  );
}
