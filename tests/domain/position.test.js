import { formatCoordinates } from '../../domain/coordinates';
import { computeOffRouteDistance, getFixQuality } from '../../domain/position';
import { locatePointNearRoute } from '../builders/map';
import { buildRoute } from '../builders/routes';

it.each([
  [149.5, null],
  [150.5, expect.closeTo(150.5, 1)],
])('gives a point %d m from the route the off-route distance %p', (distanceMeters, expected) => {
  expect(computeOffRouteDistance(locatePointNearRoute(distanceMeters), buildRoute())).toEqual(
    expected,
  );
});

it.each([
  [8, 59_999, 'accurate'],
  [8, 60_000, 'stale'],
  [500, 60_000, 'stale'],
  [null, 0, 'inaccurate'],
])('rates a fix of %p m that is %d ms old as %s', (accuracyMeters, ageMs, expectedQuality) => {
  expect(getFixQuality({ accuracyMeters, timeMs: 0 }, ageMs)).toBe(expectedQuality);
});

it.each([
  [[-63, 48.6], 'fr', '48.60000°\u00A0N, 63.00000°\u00A0O'],
  [[170.141667, -43.595], 'en', '43.59500°\u00A0S, 170.14167°\u00A0E'],
])('formats %j in %s', (point, language, expectedText) => {
  expect(formatCoordinates(point, language)).toBe(expectedText);
});
