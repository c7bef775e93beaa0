// What lies at a point of the map.

import {
  computeDistance,
  computeDistanceToBounds,
  getBoundsCenter,
  isPointInPolygon,
} from './geometry';
import { ATES_CLASSES } from './routeTerrain';

/** Returns the highest class of the zones that contain `point`, or null if it is not rated. */
export function findAtesClass(point, zones) {
  const ratings = zones
    .filter(({ geometry }) => isPointInPolygon(point, geometry.coordinates))
    .map(({ rating }) => rating);
  return ATES_CLASSES.findLast((rating) => ratings.includes(rating)) ?? null;
}

/** Returns the sector closest to `point`. Where sectors overlap, the closest centre decides. */
export function findNearestSector(point, sectors, maxDistanceMeters = Infinity) {
  const [nearest] = sectors
    .map((sector) => ({
      sector,
      edgeMeters: computeDistanceToBounds(point, sector.bbox),
      centerMeters: computeDistance(point, getBoundsCenter(sector.bbox)),
    }))
    .filter(({ edgeMeters }) => edgeMeters <= maxDistanceMeters)
    .sort(
      (first, second) =>
        first.edgeMeters - second.edgeMeters || first.centerMeters - second.centerMeters,
    );
  return nearest?.sector ?? null;
}
