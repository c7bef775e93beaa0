import { Geodesic } from 'geographiclib-geodesic';

import { getBoundsRing } from '../../domain/geometry';

/** The `map` of /range. */
export function buildRangeMap(overrides) {
  const buildArchive = (name) => ({
    key: `range-${name}.pmtiles`,
    size_bytes: 600_000,
    min_zoom: 6,
    max_zoom: 14,
  });
  return {
    bounds: [-63.2, 48.4, -62.8, 48.7],
    resolution_m: 20,
    archives: {
      elevation: buildArchive('elevation'),
      slope: buildArchive('slope'),
      vector: buildArchive('vector'),
    },
    ...overrides,
  };
}

export function buildAtesZone(rating, bounds = [-63.1, 48.5, -62.9, 48.65]) {
  const geometry = { type: 'Polygon', coordinates: [getBoundsRing(bounds)] };
  return { id: rating, area: 'Monts Boréaux', rating, geometry };
}

/** Returns the point `distanceMeters` north of the middle of buildRoute's line. */
export function locatePointNearRoute(distanceMeters) {
  const { lon2, lat2 } = Geodesic.WGS84.Direct(48.6, -62.995, 0, distanceMeters);
  return [lon2, lat2];
}
