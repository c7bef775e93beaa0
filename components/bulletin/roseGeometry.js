// Geometry of the aspect rose, centred on the origin. North is up and the inner ring is alpine.

import { ASPECTS, BANDS, formatCell } from '../../domain/cells';

const RING_RADII = [0, 22, 37, 52];
const LABEL_RADIUS = 62;
const ASPECT_DEGREES = 360 / ASPECTS.length;

function getPoint(bearingDegrees, radius) {
  const angle = (bearingDegrees * Math.PI) / 180;
  // Rounding makes the shared corners of adjacent cells identical.
  return [Math.sin(angle), -Math.cos(angle)].map((value) => Math.round(value * radius * 100) / 100);
}

function getCellCorners(aspectIndex, bandIndex) {
  const startDegrees = (aspectIndex - 0.5) * ASPECT_DEGREES;
  const endDegrees = startDegrees + ASPECT_DEGREES;
  const [innerRadius, outerRadius] = RING_RADII.slice(bandIndex);
  return [
    getPoint(startDegrees, innerRadius),
    getPoint(startDegrees, outerRadius),
    getPoint(endDegrees, outerRadius),
    getPoint(endDegrees, innerRadius),
  ];
}

const CORNERS_BY_CELL = Object.fromEntries(
  ASPECTS.flatMap((aspect, aspectIndex) =>
    BANDS.map((band, bandIndex) => [
      formatCell(aspect, band),
      getCellCorners(aspectIndex, bandIndex),
    ]),
  ),
);

export const ALL_CELLS = Object.keys(CORNERS_BY_CELL);

export const ASPECT_LABELS = ASPECTS.map((aspect, index) => {
  const [x, y] = getPoint(index * ASPECT_DEGREES, LABEL_RADIUS);
  return { aspect, x, y };
});

export function buildCellsPath(cells) {
  return cells.map((cell) => `M${CORNERS_BY_CELL[cell].join(' ')}Z`).join('');
}

/** Returns the boundary of the union of `cells`: the edges that belong to one cell only. */
export function buildBoundaryPath(cells) {
  const edges = new Set();
  for (const corners of cells.map((cell) => CORNERS_BY_CELL[cell])) {
    corners.forEach((corner, index) => {
      const edge = `M${[corner, corners.at(index - 1)].sort().join(' ')}`;
      if (edges.has(edge)) edges.delete(edge);
      else edges.add(edge);
    });
  }
  return [...edges].join('');
}
