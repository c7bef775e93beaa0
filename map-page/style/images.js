// The style's icons and patterns, drawn on a canvas in place of a sprite sheet.

import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faHouseChimney } from '@fortawesome/free-solid-svg-icons/faHouseChimney';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faSquareParking } from '@fortawesome/free-solid-svg-icons/faSquareParking';

import { PIN_ICONS } from '../../assets/pinIcons';
import { COLORS, ROUTE_COLORS, TILE_COLORS } from '../../assets/styles/tokens';

const PIXEL_RATIO = 3;
const GRID_LINE_COLOR = '#CDD5DD';

// Each function draws around the origin, which is the centre of the image.

function drawCasedPath(context, pathData, color, casingWidth = 2.4) {
  const path = new Path2D(pathData);
  if (casingWidth > 0) {
    Object.assign(context, { strokeStyle: COLORS.surface, lineWidth: casingWidth });
    context.stroke(path);
  }
  context.fillStyle = color;
  context.fill(path);
}

function drawIcon(context, { icon: [width, height, , , pathData] }, size, color, casingWidth = 0) {
  const scale = size / Math.max(width, height);
  context.scale(scale, scale);
  context.translate(-width / 2, -height / 2);
  drawCasedPath(context, pathData, color, casingWidth / scale);
}

function drawDisc(context, radius, color) {
  context.fillStyle = color;
  context.beginPath();
  context.arc(0, 0, radius, 0, 2 * Math.PI);
  context.fill();
}

function createMarkerImage({ radius, color, icon, iconColor = COLORS.surface, ringWidth = 2 }) {
  return {
    size: 2 * (radius + 4),
    draw(context) {
      context.save();
      Object.assign(context, { shadowColor: COLORS.backdrop, shadowBlur: 7, shadowOffsetY: 2 });
      drawDisc(context, radius, COLORS.surface);
      context.restore();
      drawDisc(context, radius - ringWidth, color);
      if (icon) drawIcon(context, icon, 14, iconColor);
    },
  };
}

const createPinImage = (icon, color) => createMarkerImage({ radius: 16, color, icon });

const createShapeImage = (pathData, color) => ({
  size: 16,
  draw: (context) => drawCasedPath(context, pathData, color),
});

const createIconImage = (icon, color) => ({
  size: 18,
  draw: (context) => drawIcon(context, icon, 14, color, 3),
});

const createArrowImage = (color) => createShapeImage('M6 0L-5 5.5L-2.5 0L-5-5.5Z', color);

const IMAGES = {
  peak: createShapeImage('M0-4.5L5 4H-5Z', COLORS.text),
  saddle: createShapeImage('M-5-4.5Q0 2 5-4.5Q0-2-5-4.5ZM-5 4.5Q0-2 5 4.5Q0 2-5 4.5Z', COLORS.text),
  hut: createIconImage(faHouseChimney, COLORS.text),
  parking: createIconImage(faSquareParking, TILE_COLORS.stations),
  'arrow-ascent': createArrowImage(ROUTE_COLORS.ascent.line),
  'arrow-descent': createArrowImage(ROUTE_COLORS.descent.line),
  'arrow-dark': createArrowImage(COLORS.text),
  closed: createMarkerImage({
    radius: 9,
    color: COLORS.surface,
    icon: PIN_ICONS.closure,
    iconColor: COLORS.text,
  }),
  'pin-report': createPinImage(PIN_ICONS.report, TILE_COLORS.reports),
  'pin-webcam': createPinImage(PIN_ICONS.webcam, TILE_COLORS.webcams),
  'pin-station': createPinImage(PIN_ICONS.station, TILE_COLORS.stations),
  'pin-closure': createPinImage(PIN_ICONS.closure, COLORS.surfaceDark),
  'inspected-point': createMarkerImage({ radius: 13, color: COLORS.surfaceDark, icon: faPlus }),
  'stale-position': createMarkerImage({ radius: 13, color: COLORS.textSecondary, icon: faClock }),
  grid: {
    size: 32,
    draw(context) {
      drawCasedPath(context, 'M-16-16H16V16H-16Z', COLORS.surfaceSubtle, 0);
      drawCasedPath(context, 'M-16 0H16V1H-16ZM0-16H1V16H0Z', GRID_LINE_COLOR, 0);
    },
  },
  'label-plate': {
    size: 20,
    // In image pixels: the middle stretches around the text and the corners keep their radius.
    options: { stretchX: [[27, 33]], stretchY: [[27, 33]], content: [12, 9, 48, 51] },
    draw(context) {
      Object.assign(context, { strokeStyle: COLORS.surfaceDark, lineWidth: 16 });
      context.strokeRect(-2, -2, 4, 4);
    },
  },
};

function renderImage({ size, draw }) {
  const pixelSize = size * PIXEL_RATIO;
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: pixelSize, height: pixelSize });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.setTransform(PIXEL_RATIO, 0, 0, PIXEL_RATIO, pixelSize / 2, pixelSize / 2);
  context.lineJoin = 'round';
  draw(context);
  return context.getImageData(0, 0, pixelSize, pixelSize);
}

/** Supplies each image to `map` when a layer first uses it. */
export function provideStyleImages(map) {
  map.setMissingStyleImageResolver((imageId) => {
    const image = IMAGES[imageId];
    if (!image || map.hasImage(imageId)) return;
    map.addImage(imageId, renderImage(image), { pixelRatio: PIXEL_RATIO, ...image.options });
  });
}
