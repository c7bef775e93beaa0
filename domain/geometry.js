// A point is [longitude, latitude]. Bounds are [west, south, east, north].

import CheapRuler from 'cheap-ruler';

// The ruler approximates the WGS 84 ellipsoid around one latitude.
const createRuler = ([, latitude]) => new CheapRuler(latitude, 'meters');

/** Returns metres. */
export function computeDistance(point, otherPoint) {
  return createRuler(point).distance(point, otherPoint);
}

/** Returns the metres from `point` to the nearest segment of a line. */
export function computeDistanceToLine(point, coordinates) {
  const ruler = createRuler(point);
  return ruler.distance(point, ruler.pointOnLine(coordinates, point).point);
}

/** Returns the metres from `point` to `bounds`, which is 0 inside them. */
export function computeDistanceToBounds(point, bounds) {
  return isPointInBounds(point, bounds) ? 0 : computeDistanceToLine(point, getBoundsRing(bounds));
}

export function getLineMidpoint(coordinates) {
  const ruler = createRuler(coordinates[0]);
  return ruler.along(coordinates, ruler.lineDistance(coordinates) / 2);
}

export function getLineBounds(coordinates) {
  return coordinates.reduce(
    ([west, south, east, north], [longitude, latitude]) => [
      Math.min(west, longitude),
      Math.min(south, latitude),
      Math.max(east, longitude),
      Math.max(north, latitude),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function getBoundsCenter([west, south, east, north]) {
  return [(west + east) / 2, (south + north) / 2];
}

export function getBoundsRing([west, south, east, north]) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function doBoundsOverlap([west, south, east, north], otherBounds) {
  const [otherWest, otherSouth, otherEast, otherNorth] = otherBounds;
  return west < otherEast && east > otherWest && south < otherNorth && north > otherSouth;
}

export function isPointInBounds([longitude, latitude], [west, south, east, north]) {
  return longitude >= west && longitude <= east && latitude >= south && latitude <= north;
}

/** Applies the even-odd rule to all `rings`, so a point in a hole is outside. */
export function isPointInPolygon([x, y], rings) {
  let crossingCount = 0;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const [startX, startY] = ring[index - 1];
      const [endX, endY] = ring[index];
      const spansLatitude = startY > y !== endY > y;
      if (spansLatitude && x < startX + ((y - startY) * (endX - startX)) / (endY - startY)) {
        crossingCount += 1;
      }
    }
  }
  return crossingCount % 2 === 1;
}
