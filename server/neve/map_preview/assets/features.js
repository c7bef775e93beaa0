import {
  createFeature,
  createFeatureCollection,
  createPointFeature,
} from '../../../../domain/geoJson';
import { getBoundsCenter, getLineBounds } from '../../../../domain/geometry';

const POSITION_DEPTHS = { LineString: 0, Polygon: 1, MultiPolygon: 2 };

/** Returns null if `features` is empty. */
export function getFeatureBounds(features) {
  const positions = features.flatMap(({ geometry }) =>
    geometry.coordinates.flat(POSITION_DEPTHS[geometry.type]),
  );
  return positions.length > 0 ? getLineBounds(positions) : null;
}

function createLabelFeature(feature) {
  return createPointFeature(getBoundsCenter(getFeatureBounds([feature])), feature.properties);
}

async function fetchPublishedZones() {
  const response = await fetch('/ates');
  if (!response.ok) throw new Error(`GET /ates answered ${response.status}.`);
  const { zones, rated_area: ratedArea } = await response.json();
  const features = zones.map(({ geometry, rating }) => createFeature(geometry, { rating }));
  return ratedArea ? [...features, createFeature(ratedArea)] : features;
}

export async function showFeatures(map, { routes, sectors, ates }) {
  const setFeatures = (sourceId, features) =>
    map.getSource(sourceId).setData(createFeatureCollection(features));
  setFeatures('routes', routes);
  setFeatures('sectorAreas', sectors);
  setFeatures('sectors', sectors.map(createLabelFeature));
  setFeatures('ates', ates ?? (await fetchPublishedZones()));
}
