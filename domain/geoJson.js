export function createFeature(geometry, properties = {}) {
  return { type: 'Feature', geometry, properties };
}

export function createPointFeature(point, properties) {
  return createFeature({ type: 'Point', coordinates: point }, properties);
}

export function createPolygonFeature(rings, properties) {
  return createFeature({ type: 'Polygon', coordinates: rings }, properties);
}

export function createFeatureCollection(features) {
  return { type: 'FeatureCollection', features };
}
