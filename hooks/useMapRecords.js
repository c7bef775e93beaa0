import { useMemo } from 'react';

import { locateClosures } from '../domain/mapFeatures';
import useClosures from './useClosures';
import useResourceData from './useResourceData';

const NO_RECORDS = [];

const useRecords = (resourceName) => useResourceData(resourceName)?.[resourceName] ?? NO_RECORDS;

/** Returns the records that the map can show, by feature type. */
export default function useMapRecords() {
  const routes = useRecords('routes');
  const sectors = useRecords('sectors');
  const closures = useClosures();
  return {
    route: routes,
    sector: sectors,
    closure: useMemo(() => locateClosures(closures, routes, sectors), [closures, routes, sectors]),
    report: useRecords('reports'),
    webcam: useRecords('webcams'),
    station: useRecords('stations'),
  };
}

/** Returns the record of a feature's `{ type, id }`, or undefined. */
export function findRecord(recordsByType, { type, id }) {
  return recordsByType[type].find((record) => record.id === id);
}
