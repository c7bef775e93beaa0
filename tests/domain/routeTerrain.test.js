import { findNearbySimplerRoutes, splitProfileBySlope } from '../../domain/routeTerrain';
import { buildRoute } from '../builders/routes';

function buildParallelRoute(id, ates, latitude) {
  const coordinates = [
    [-63, latitude],
    [-62.99, latitude],
  ];
  return buildRoute({ id, ates, geometry: { type: 'LineString', coordinates } });
}

const listNearbyIds = (routes) => findNearbySimplerRoutes(buildRoute(), routes).map(({ id }) => id);

describe('findNearbySimplerRoutes', () => {
  it('orders by distance, not by class', () => {
    const routes = [
      buildParallelRoute('far', 'simple', 48.62),
      buildParallelRoute('near', 'challenging', 48.605),
    ];

    expect(listNearbyIds(routes)).toEqual(['near', 'far']);
  });

  it('omits a route of the same class', () => {
    expect(listNearbyIds([buildParallelRoute('equal', 'complex', 48.601)])).toEqual([]);
  });

  it('omits a route more than 3 km away', () => {
    expect(listNearbyIds([buildParallelRoute('distant', 'simple', 48.63)])).toEqual([]);
  });
});

describe('splitProfileBySlope', () => {
  const classifySlope = (degrees) =>
    degrees === null ? 'unknown' : degrees >= 30 ? 'steep' : 'gentle';
  const listClasses = (slopes) =>
    splitProfileBySlope(
      slopes.map((slope, index) => [index * 100, 900, slope]),
      classifySlope,
    ).map(({ slopeClass }) => slopeClass);

  it('gives a segment the class of its steeper end', () => {
    expect(listClasses([10, 12, 38, 10])).toEqual(['gentle', 'steep']);
  });

  it('does not classify an unknown slope as gentle', () => {
    expect(listClasses([10, null])).toEqual(['unknown']);
  });
});
