import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { computeDistanceToLine, getLineBounds, isPointInPolygon } from '../../domain/geometry';

/** Returns the end point and the final azimuth of a geodesic. */
function followGeodesic([longitude, latitude], azimuthDegrees, distanceMeters) {
  const end = Geodesic.WGS84.Direct(latitude, longitude, azimuthDegrees, distanceMeters);
  return { point: [end.lon2, end.lat2], azimuthDegrees: end.azi2 };
}

const buildSquareRing = (min, max) => [
  [min, min],
  [max, min],
  [max, max],
  [min, max],
  [min, min],
];

describe('computeDistanceToLine', () => {
  it('is within 0.5% of the geodesic distance to the middle of a segment', () => {
    const scenarios = fc.record({
      latitude: fc.integer({ min: -70, max: 70 }),
      azimuthDegrees: fc.integer({ min: 0, max: 359 }),
      offsetMeters: fc.integer({ min: 50, max: 10_000 }),
    });
    const property = fc.property(scenarios, ({ latitude, azimuthDegrees, offsetMeters }) => {
      const start = [-63, latitude];
      const middle = followGeodesic(start, azimuthDegrees, 400);
      const end = followGeodesic(start, azimuthDegrees, 800);
      const { point } = followGeodesic(middle.point, middle.azimuthDegrees + 90, offsetMeters);

      const distanceMeters = computeDistanceToLine(point, [start, end.point]);

      expect(Math.abs(distanceMeters / offsetMeters - 1)).toBeLessThan(0.005);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('measures to the end of the line from a point beyond it', () => {
    const end = [-63, 48.51];
    const { point } = followGeodesic(end, 0, 200);

    expect(computeDistanceToLine(point, [[-63, 48.5], end])).toBeCloseTo(200, 1);
  });

  it('accepts a repeated vertex', () => {
    const vertex = [-63, 48.5];
    const { point } = followGeodesic(vertex, 90, 120);

    expect(computeDistanceToLine(point, [vertex, vertex])).toBeCloseTo(120, 1);
  });
});

it('returns the bounds of a line', () => {
  const coordinates = [
    [-63, 48.6],
    [-63.1, 48.5],
    [-62.9, 48.55],
  ];

  expect(getLineBounds(coordinates)).toEqual([-63.1, 48.5, -62.9, 48.6]);
});

it.each([
  ['inside', [1, 1], true],
  ['in a hole of', [5, 5], false],
  ['outside', [11, 5], false],
])('classifies a point %s a polygon', (_, point, expected) => {
  expect(isPointInPolygon(point, [buildSquareRing(0, 10), buildSquareRing(4, 6)])).toBe(expected);
});
