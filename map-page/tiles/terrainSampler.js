import { locatePoint } from './tileGrid';

function createPixelReader(bitmap) {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: bitmap.width, height: bitmap.height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.drawImage(bitmap, 0, 0);
  const clampIndex = (index) => Math.min(Math.max(index, 0), bitmap.width - 1);
  return (column, row) => context.getImageData(clampIndex(column), clampIndex(row), 1, 1).data;
}

const decodeTerrarium = ([red, green, blue]) => red * 256 + green + blue / 256 - 32768;

const interpolateLinearly = (start, end, fraction) => start + (end - start) * fraction;

/** Interpolates between the four pixel centres around (x, y). */
function readElevation(getPixel, x, y) {
  const [column, row] = [Math.floor(x - 0.5), Math.floor(y - 0.5)];
  const readRow = (rowIndex) =>
    interpolateLinearly(
      decodeTerrarium(getPixel(column, rowIndex)),
      decodeTerrarium(getPixel(column + 1, rowIndex)),
      x - 0.5 - column,
    );
  return interpolateLinearly(readRow(row), readRow(row + 1), y - 0.5 - row);
}

const readColor = (getPixel, x, y) => [...getPixel(Math.floor(x), Math.floor(y))];

/**
 * Resolves to the elevation and the slope tile's RGBA pixel at `point`, from the most detailed
 * tiles whatever the zoom. A value is null if its tile is missing.
 */
export async function sampleTerrain(readTile, archives, point) {
  async function sampleArchive(archiveName, readValue) {
    const { tile, offsetX, offsetY } = locatePoint(point, archives[archiveName].max_zoom);
    const bitmap = await readTile(archiveName, tile);
    if (!bitmap) return null;
    return readValue(createPixelReader(bitmap), offsetX * bitmap.width, offsetY * bitmap.height);
  }

  const [elevationMeters, slopePixel] = await Promise.all([
    sampleArchive('elevation', readElevation),
    sampleArchive('slope', readColor),
  ]);
  return { elevationMeters, slopePixel };
}
