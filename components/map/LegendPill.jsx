import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectOverlay } from '../../store/mapPreferences';
import { selectResource } from '../../store/resources/selectors';
import { refreshResources } from '../../store/resources/thunks';
import AtesSheet from '../routes/AtesSheet';
import { AtesLegend, CompactSlopeLegend } from './legends';
import MapPill from './MapPill';

/** The key to the current overlay. Terrain without colour must not pass for rated terrain. */
export default function LegendPill() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const overlay = useSelector(selectOverlay);
  const { entry, hasFailed } = useSelector((state) => selectResource(state, 'ates'));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (overlay === 'none') return null;
  if (overlay === 'slope') {
    return (
      <MapPill>
        <CompactSlopeLegend />
      </MapPill>
    );
  }
  if (!entry && hasFailed) {
    return (
      <MapPill
        variant="dark"
        icon={faTriangleExclamation}
        label={t('map.ates.failed')}
        onPress={() => dispatch(refreshResources(['ates']))}
      />
    );
  }
  if (!entry) return <MapPill label={t('map.ates.loading')} />;
  if (entry.data.zones.length === 0) return <MapPill label={t('map.ates.empty')} />;
  return (
    <>
      <MapPill aria-label={t('map.ates.legendLabel')} onPress={() => setIsSheetVisible(true)}>
        <AtesLegend />
      </MapPill>
      <AtesSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
