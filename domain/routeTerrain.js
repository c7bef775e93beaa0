import { computeDistanceToLine } from './geometry';

/** In order of increasing exposure. */
export const ATES_CLASSES = ['simple', 'challenging', 'complex'];
export const ROUTE_KINDS = ['ascent', 'descent'];
export const DIFFICULTIES = [1, 2, 3, 4];

const MAX_NEARBY_DISTANCE_METERS = 3000;
const MAX_NEARBY_ROUTE_COUNT = 3;

/** Returns the gain of an ascent or the drop of a descent, in metres. */
export function getVerticalMeters(route) {
  return route.kind === 'ascent' ? route.elevation_gain_m : route.elevation_loss_m;
}

/** Returns the routes of a lower ATES class that pass closest to either end of `route`. */
export function findNearbySimplerRoutes(route, routes) {
  const simplerClasses = ATES_CLASSES.slice(0, ATES_CLASSES.indexOf(route.ates));
  const endPoints = [route.geometry.coordinates[0], route.geometry.coordinates.at(-1)];
  return routes
    .filter(({ ates }) => simplerClasses.includes(ates))
    .map((candidate) => ({
      candidate,
      distanceMeters: Math.min(
        ...endPoints.map((point) => computeDistanceToLine(point, candidate.geometry.coordinates)),
      ),
    }))
    .filter(({ distanceMeters }) => distanceMeters <= MAX_NEARBY_DISTANCE_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_NEARBY_ROUTE_COUNT)
    .map(({ candidate }) => candidate);
}

/**
 * Splits a profile of [distance, elevation, slope] samples into runs with one result of
 * `classifySlope`. A segment takes the slope of its steeper end, or null if either is unknown.
 */
export function splitProfileBySlope(profile, classifySlope) {
  const runs = [];
  for (let index = 1; index < profile.length; index += 1) {
    const [start, end] = [profile[index - 1], profile[index]];
    const slopes = [start[2], end[2]];
    const slopeClass = classifySlope(slopes.includes(null) ? null : Math.max(...slopes));
    if (runs.at(-1)?.slopeClass === slopeClass) runs.at(-1).samples.push(end);
    else runs.push({ slopeClass, samples: [start, end] });
  }
  return runs;
}
