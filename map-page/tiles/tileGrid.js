// A tile is { z, x, y } in the Web Mercator grid.

import { MercatorCoordinate } from 'maplibre-gl';

export function getTileBounds({ z, x, y }) {
  const getCorner = (column, row) => new MercatorCoordinate(column / 2 ** z, row / 2 ** z);
  return [getCorner(x, y + 1), getCorner(x + 1, y)].flatMap((corner) =>
    corner.toLngLat().toArray(),
  );
}

/** Returns the tile of zoom `z` under `point`, and the point's offsets in it from 0 to 1. */
export function locatePoint(point, z) {
  const { x, y } = MercatorCoordinate.fromLngLat(point);
  const [column, row] = [x * 2 ** z, y * 2 ** z];
  return {
    tile: { z, x: Math.floor(column), y: Math.floor(row) },
    offsetX: column % 1,
    offsetY: row % 1,
  };
}
