import { MAP_COLORS, SLOPE_CLASSES } from '../../assets/styles/tokens';
import { isPointInBounds } from '../../domain/geometry';
import { parseHexColor } from '../parseHexColor';
import { locatePoint } from './tileGrid';

const NO_SAMPLE = { elevationMeters: null, slopeMinDegrees: null };
const SLOPE_PALETTE = [...SLOPE_CLASSES, { minDegrees: null, color: MAP_COLORS.slopeNoData }];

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

/** Returns the lower limit of the pixel's class: 0 under the first class, and null without data. */
function readSlopeClass(getPixel, x, y) {
  const pixel = getPixel(Math.floor(x), Math.floor(y));
  if (pixel[3] < 128) return 0;
  // A WebView's fingerprinting protection can add noise to the pixels of a canvas.
  const differences = SLOPE_PALETTE.map(({ color }) =>
    Math.hypot(...parseHexColor(color).map((channel, index) => channel - pixel[index])),
  );
  return SLOPE_PALETTE[differences.indexOf(Math.min(...differences))].minDegrees;
}

/**
 * Resolves to `{ elevationMeters, slopeMinDegrees }` at `point`, from the most detailed tiles
 * whatever the zoom. A value is null where it is unknown.
 */
export async function sampleTerrain(readTile, { bounds, archives }, point) {
  async function sampleArchive(archiveName, readValue) {
    const { tile, offsetX, offsetY } = locatePoint(point, archives[archiveName].max_zoom);
    const bitmap = await readTile(archiveName, tile);
    if (!bitmap) return null;
    return readValue(createPixelReader(bitmap), offsetX * bitmap.width, offsetY * bitmap.height);
  }

  if (!isPointInBounds(point, bounds)) return NO_SAMPLE;
  const [elevationMeters, slopeMinDegrees] = await Promise.all([
    sampleArchive('elevation', readElevation),
    sampleArchive('slope', readSlopeClass),
  ]);
  // Elevation tiles fill the model's voids by interpolation, and only slope tiles mark them.
  return slopeMinDegrees === null ? NO_SAMPLE : { elevationMeters, slopeMinDegrees };
}
