import { computeDistanceToLine } from './geometry';
import { MINUTE_MS } from './time';

/** @typedef {import('../services/location').Fix} Fix */

/** The GPS reports every few seconds, so an older fix means that it has lost the satellites. */
export const STALE_FIX_AGE_MS = MINUTE_MS;
const MAX_ACCURATE_RADIUS_METERS = 100;
const MAX_ON_ROUTE_DISTANCE_METERS = 150;

/**
 * @param {Fix} fix
 * @returns {'accurate' | 'inaccurate' | 'stale'}
 */
export function getFixQuality({ accuracyMeters, timeMs }, nowMs) {
  if (nowMs - timeMs >= STALE_FIX_AGE_MS) return 'stale';
  return (accuracyMeters ?? Infinity) > MAX_ACCURATE_RADIUS_METERS ? 'inaccurate' : 'accurate';
}

/** Returns the metres from `point` to the route's line, or null if it counts as on the route. */
export function computeOffRouteDistance(point, route) {
  const distanceMeters = computeDistanceToLine(point, route.geometry.coordinates);
  return distanceMeters > MAX_ON_ROUTE_DISTANCE_METERS ? distanceMeters : null;
}
