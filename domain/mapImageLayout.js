// Positions a sector's static map picture, and lines over it, in a view.

const EARTH_RADIUS_METERS = 6378137;
// Below this span the picture's pixels become visible.
const MIN_FOCUS_SPAN_METERS = 2400;
const FOCUS_MARGIN_FACTOR = 1.7;

function projectToWebMercator([longitude, latitude]) {
  const radiansPerDegree = Math.PI / 180;
  return [
    EARTH_RADIUS_METERS * longitude * radiansPerDegree,
    -EARTH_RADIUS_METERS * Math.atanh(Math.sin(latitude * radiansPerDegree)),
  ];
}

function getProjectedExtent(coordinates) {
  const points = coordinates.map(projectToWebMercator);
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const [left, top] = [Math.min(...xValues), Math.min(...yValues)];
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}

function getFocusScale(focus, view) {
  return Math.min(
    view.width / Math.max(focus.width * FOCUS_MARGIN_FACTOR, MIN_FOCUS_SPAN_METERS),
    view.height / Math.max(focus.height * FOCUS_MARGIN_FACTOR, MIN_FOCUS_SPAN_METERS),
  );
}

/** Centres `focusCenter` on one axis, without uncovering an edge of the view. */
function getImageOffset(viewLength, imageLength, focusCenter) {
  return Math.min(0, Math.max(viewLength - imageLength, viewLength / 2 - focusCenter));
}

/**
 * Returns the picture's frame in `view` ({ width, height }) and the projection into that view.
 * The picture covers `bbox`; the view shows `focusCoordinates` if given.
 */
export function computeMapImageLayout([west, south, east, north], view, focusCoordinates) {
  const image = getProjectedExtent([
    [west, south],
    [east, north],
  ]);
  const focus = focusCoordinates ? getProjectedExtent(focusCoordinates) : image;
  const scale = Math.max(
    view.width / image.width,
    view.height / image.height,
    getFocusScale(focus, view),
  );
  const [width, height] = [image.width * scale, image.height * scale];
  const focusX = (focus.left + focus.width / 2 - image.left) * scale;
  const focusY = (focus.top + focus.height / 2 - image.top) * scale;
  const left = getImageOffset(view.width, width, focusX);
  const top = getImageOffset(view.height, height, focusY);

  function projectPoint(point) {
    const [x, y] = projectToWebMercator(point);
    return [left + (x - image.left) * scale, top + (y - image.top) * scale];
  }

  return { imageFrame: { left, top, width, height }, projectPoint };
}
