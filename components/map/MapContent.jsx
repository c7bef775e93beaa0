import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  createAtesFeatures,
  createPinFeatures,
  createRouteFeatures,
  createSectorFeatures,
} from '../../domain/mapFeatures';
import useClosures from '../../hooks/useClosures';
import { useMapEvent, useMapFeatures, useMapState } from '../../hooks/useMapChannel';
import useMapDisplay from '../../hooks/useMapDisplay';
import useMapRecords from '../../hooks/useMapRecords';
import useResourceData from '../../hooks/useResourceData';
import { selectToday } from '../../store/calendar';
import { selectIs3d, setCamera } from '../../store/mapPreferences';

/** Keeps the page's features and style in step with the store, and stores its camera. */
export default function MapContent() {
  const dispatch = useDispatch();
  const display = useMapDisplay();
  const { language } = display;
  const today = useSelector(selectToday);
  const closures = useClosures();
  const ates = useResourceData('ates');
  const { route: routes, sector: sectors, closure, report, webcam, station } = useMapRecords();

  const routeFeatures = useMemo(
    () => createRouteFeatures(routes, { language, closures, today }),
    [closures, language, routes, today],
  );
  const atesFeatures = useMemo(() => createAtesFeatures(ates), [ates]);
  const sectorFeatures = useMemo(() => createSectorFeatures(sectors), [sectors]);
  const pinFeatures = useMemo(
    () => createPinFeatures({ webcam, station, report, closure }),
    [closure, report, station, webcam],
  );

  useMapState('setDisplay', display);
  useMapState('set3d', useSelector(selectIs3d));
  useMapFeatures('routes', routeFeatures);
  useMapFeatures('ates', atesFeatures);
  useMapFeatures('sectors', sectorFeatures);
  useMapFeatures('pins', pinFeatures);
  useMapEvent('cameraChanged', (camera) => dispatch(setCamera(camera)));
  return null;
}
