import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { getLineBounds } from '../domain/geometry';
import { PIN_LAYER_NAMES, setLayerShown, setSelectedRouteId } from '../store/mapPreferences';
import useMapChannel from './useMapChannel';
import { findRecord } from './useMapRecords';

const PIN_ZOOM = 14;
// Clear of the legend, the buttons and the selected route's card.
const ROUTE_PADDING = { top: 76, right: 72, bottom: 170, left: 36 };

/** A deep link can hold any parameters, so an unknown `pinType` names no target. */
function parseTarget({ routeId, sectorId, pinType, pinId } = {}) {
  if (routeId) return { type: 'route', id: routeId };
  if (sectorId) return { type: 'sector', id: sectorId };
  return PIN_LAYER_NAMES.includes(pinType) ? { type: pinType, id: pinId } : null;
}

/**
 * Returns a function that brings the feature `{ type, id }` into view. It also does so for the
 * parameters of useShowOnMap, once the page and the record have loaded.
 */
export default function useRevealOnMap(records) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const channel = useMapChannel();
  const insets = useSafeAreaInsets();
  const requestedTarget = parseTarget(useRoute().params);
  const requestedRecord = requestedTarget && findRecord(records, requestedTarget);

  function revealOnMap(target) {
    const record = findRecord(records, target);
    if (target.type === 'route') {
      dispatch(setSelectedRouteId(record.id));
      channel.sendNotification('moveCamera', {
        bounds: getLineBounds(record.geometry.coordinates),
        padding: { ...ROUTE_PADDING, top: ROUTE_PADDING.top + insets.top },
      });
    } else if (target.type === 'sector') {
      channel.sendNotification('moveCamera', { bounds: record.bbox, padding: 0 });
    } else {
      dispatch(setLayerShown({ layerName: target.type, isShown: true }));
      channel.sendNotification('moveCamera', { center: record.point, zoom: PIN_ZOOM });
    }
  }

  const revealRequestedTarget = useEffectEvent(() => {
    revealOnMap(requestedTarget);
    navigation.replaceParams({});
  });
  useEffect(() => {
    if (channel && requestedRecord) revealRequestedTarget();
  }, [channel, requestedRecord]);

  return revealOnMap;
}
