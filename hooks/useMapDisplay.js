import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import {
  LAYER_NAMES,
  selectOverlay,
  selectSelectedRouteId,
  selectShownLayers,
} from '../store/mapPreferences';
import { selectLanguage } from '../store/settings';
import useFormat from './useFormat';

/** Returns the values that the map's style reads as its global state. */
export default function useMapDisplay() {
  const { convertQuantity, getUnitSymbol } = useFormat();
  const language = useSelector(selectLanguage);
  const overlay = useSelector(selectOverlay);
  const shownLayers = useSelector(selectShownLayers);
  const selectedRouteId = useSelector(selectSelectedRouteId);

  return useMemo(
    () => ({
      language,
      elevationFactor: convertQuantity('elevation', 1),
      elevationSymbol: getUnitSymbol('elevation'),
      overlay,
      hiddenLayers: LAYER_NAMES.filter((name) => !shownLayers[name]),
      selectedRouteId: selectedRouteId ?? '',
    }),
    [convertQuantity, getUnitSymbol, language, overlay, selectedRouteId, shownLayers],
  );
}
