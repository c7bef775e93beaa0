// The GeoJSON that the map page draws. A tappable feature has the properties `type` and `id`.

import { isRouteClosed } from './closures';
import { createFeature, createPointFeature } from './geoJson';
import { getBoundsCenter, getLineMidpoint } from './geometry';
import { getLocalizedField } from './language';

export function createAtesFeatures(ates) {
  const zones = (ates?.zones ?? []).map(({ geometry, rating }) =>
    createFeature(geometry, { rating }),
  );
  return ates?.rated_area ? [...zones, createFeature(ates.rated_area)] : zones;
}

/** The features hold only values that are free for all users. */
export function createRouteFeatures(routes, { language, closures, today }) {
  return routes.map((route) =>
    createFeature(route.geometry, {
      type: 'route',
      id: route.id,
      name: getLocalizedField(route, 'name', language),
      kind: route.kind,
      isClosed: isRouteClosed(closures, route, today),
    }),
  );
}

export function createSectorFeatures(sectors) {
  return sectors.map(({ id, name, bbox }) =>
    createPointFeature(getBoundsCenter(bbox), { type: 'sector', id, name }),
  );
}

export function createPinFeatures(recordsByType) {
  return Object.entries(recordsByType).flatMap(([type, records]) =>
    records.map(({ id, point }) => createPointFeature(point, { type, id })),
  );
}

/** Adds its `point` and its `route` or `sector` to each closure, omitting those with an unknown target. */
export function locateClosures(closures, routes, sectors) {
  return closures.flatMap((closure) => {
    const route = routes.find(({ id }) => id === closure.route_id);
    const sector = sectors.find(({ id }) => id === closure.sector_id);
    if (route) return { ...closure, route, point: getLineMidpoint(route.geometry.coordinates) };
    return sector ? { ...closure, sector, point: getBoundsCenter(sector.bbox) } : [];
  });
}

export function createPositionFeatures(fix, quality) {
  if (!fix) return [];
  const { point, accuracyMeters } = fix;
  return [
    createPointFeature(point, { quality, accuracyMeters: accuracyMeters ?? 0, latitude: point[1] }),
  ];
}
