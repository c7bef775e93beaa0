// The winter topographic style of the app and of the editors' console.

import { COLORS } from '../../assets/styles/tokens';
import { createFeatureCollection, createPolygonFeature } from '../../domain/geoJson';
import { getBoundsRing } from '../../domain/geometry';
import { DEFAULT_DISPLAY } from './expressions';
import { FONT_FACES } from './fonts';
import { MAJOR_LABEL_LAYERS, MINOR_LABEL_LAYERS } from './labelLayers';
import { MARKER_LAYERS } from './markerLayers';
import { OVERLAY_LAYERS } from './overlayLayers';
import { ROUTE_LINE_LAYERS, ROUTE_SYMBOL_LAYERS } from './routeLayers';
import { GROUND_LAYERS, LINEWORK_LAYERS } from './topographyLayers';

const WORLD_BOUNDS = [-180, -85, 180, 85];
const FEATURE_SOURCE_IDS = [
  'ates',
  'routes',
  'sectors',
  'pins',
  'position',
  'inspectedPoint',
  'missingTiles',
];

const MASK_LAYERS = [
  // MapLibre fills a missing tile from a coarse ancestor, in which steep slopes look gentle.
  {
    id: 'missing-tile',
    type: 'fill',
    source: 'missingTiles',
    paint: { 'fill-pattern': 'grid', 'fill-antialias': false },
  },
  // Edge tiles repeat the last elevation beyond the model.
  {
    id: 'margin',
    type: 'fill',
    source: 'margin',
    paint: { 'fill-color': COLORS.surfaceMuted, 'fill-outline-color': COLORS.iconMuted },
  },
];

/**
 * @param {import('../../services/api/schema').SchemaRangeMap} rangeMap
 * @param {(archiveName: string) => string} getTileUrl Returns a template with {z}, {x} and {y}.
 */
export function buildStyle({ bounds, archives }, getTileUrl) {
  const createTileSource = (archiveName, properties) => ({
    tiles: [getTileUrl(archiveName)],
    minzoom: archives[archiveName].min_zoom,
    maxzoom: archives[archiveName].max_zoom,
    bounds,
    ...properties,
  });
  const createFeatureSource = (data) => ({ type: 'geojson', data, maxzoom: 16 });
  const elevationProperties = { type: 'raster-dem', encoding: 'terrarium', tileSize: 512 };
  const marginRings = [getBoundsRing(WORLD_BOUNDS), getBoundsRing(bounds)];

  return {
    version: 8,
    'font-faces': FONT_FACES,
    state: Object.fromEntries(
      Object.entries(DEFAULT_DISPLAY).map(([name, value]) => [name, { default: value }]),
    ),
    sky: { 'sky-color': '#8FC1EA', 'horizon-color': '#EAF3FA', 'fog-color': '#EAF3FA' },
    sources: {
      vector: createTileSource('vector', { type: 'vector' }),
      slope: createTileSource('slope', { type: 'raster', tileSize: 256 }),
      // MapLibre needs separate sources for the hillshade and for the 3D surface.
      elevation: createTileSource('elevation', elevationProperties),
      terrain: createTileSource('elevation', elevationProperties),
      margin: createFeatureSource(createPolygonFeature(marginRings)),
      ...Object.fromEntries(
        FEATURE_SOURCE_IDS.map((id) => [id, createFeatureSource(createFeatureCollection([]))]),
      ),
    },
    // All symbol layers come last, so that 3D drapes the others in one pass.
    layers: [
      ...GROUND_LAYERS,
      ...OVERLAY_LAYERS,
      ...LINEWORK_LAYERS,
      ...MASK_LAYERS,
      ...ROUTE_LINE_LAYERS,
      ...MINOR_LABEL_LAYERS,
      ...ROUTE_SYMBOL_LAYERS,
      ...MAJOR_LABEL_LAYERS,
      ...MARKER_LAYERS,
    ],
  };
}
