import { MAP_COLORS } from '../../assets/styles/tokens';
import { parseHexColor } from '../parseHexColor';
import { hasKind, interpolateByZoom, isOverlay, matchProperty } from './expressions';

const ROCK_COLOR = '#4A4440';
const ROAD_CASING_COLOR = '#76828F';
const TRAIL_COLOR = '#55606C';
const LANDCOVER_COLORS = {
  forest: MAP_COLORS.forest,
  scrub: '#F0F5EE',
  wetland: '#EAF4F4',
  glacier: '#E2F2FB',
  rock: '#ECEAE8',
  scree: '#F4F3F2',
};
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };

export function createVectorLayer(id, sourceLayer, properties) {
  return { id, source: 'vector', 'source-layer': sourceLayer, ...properties };
}

const selectByContourClass = (indexValue, value) => [
  'case',
  ['get', 'is_index'],
  indexValue,
  value,
];

const formatShadowColor = (opacity) =>
  `rgba(${parseHexColor(MAP_COLORS.shadow).join()},${opacity})`;

function createRoadWidth(casingWidth) {
  const matchWidth = (major, minor) =>
    matchProperty('kind', { major: major + casingWidth }, minor + casingWidth);
  return interpolateByZoom(
    [8, matchWidth(0.4, 0.1)],
    [13, matchWidth(2.4, 1.3)],
    [17, matchWidth(9, 5)],
  );
}

/** The layers under an overlay. */
export const GROUND_LAYERS = [
  { id: 'ground', type: 'background', paint: { 'background-color': MAP_COLORS.ground } },
  createVectorLayer('landcover', 'landcover', {
    type: 'fill',
    paint: { 'fill-color': matchProperty('kind', LANDCOVER_COLORS, MAP_COLORS.ground) },
  }),
  {
    id: 'relief',
    type: 'hillshade',
    source: 'elevation',
    paint: {
      'hillshade-method': 'igor',
      'hillshade-illumination-direction': 315,
      'hillshade-exaggeration': interpolateByZoom([9, 0.65], [13, 0.5], [16, 0.3]),
      // Contours must stay legible in a shadow, which under an overlay must not pass for a class.
      'hillshade-shadow-color': [
        'case',
        isOverlay('none'),
        formatShadowColor(0.68),
        formatShadowColor(0.5),
      ],
      'hillshade-highlight-color': 'rgba(255, 255, 255, 0.45)',
    },
  },
];

/** The layers over an overlay, which must not hide the shape of the terrain. */
export const LINEWORK_LAYERS = [
  createVectorLayer('contour', 'contour', {
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': MAP_COLORS.contour,
      'line-width': interpolateByZoom(
        [10, 0.5],
        [13, selectByContourClass(0.85, 0.5)],
        [16, selectByContourClass(1.4, 0.75)],
      ),
      'line-opacity': interpolateByZoom(
        [9, 0.18],
        [12, selectByContourClass(0.45, 0.14)],
        [14, selectByContourClass(0.68, 0.44)],
      ),
    },
  }),
  createVectorLayer('waterway', 'waterway', {
    type: 'line',
    layout: ROUND_LINE,
    paint: {
      'line-color': MAP_COLORS.waterLine,
      'line-width': interpolateByZoom(
        [10, matchProperty('kind', { river: 1 }, 0.4)],
        [16, matchProperty('kind', { river: 4 }, 1.8)],
      ),
    },
  }),
  createVectorLayer('water', 'water', { type: 'fill', paint: { 'fill-color': MAP_COLORS.water } }),
  createVectorLayer('shoreline', 'water', {
    type: 'line',
    paint: {
      'line-color': MAP_COLORS.waterLine,
      'line-width': interpolateByZoom([10, 0.5], [16, 1.4]),
    },
  }),
  createVectorLayer('cliff', 'cliff', {
    type: 'line',
    paint: { 'line-color': ROCK_COLOR, 'line-width': 1 },
  }),
  // OpenStreetMap draws a cliff with its foot on the right.
  createVectorLayer('cliff-hachure', 'cliff', {
    type: 'line',
    minzoom: 13,
    paint: {
      'line-color': ROCK_COLOR,
      'line-width': 4,
      'line-offset': 2,
      'line-dasharray': [0.25, 0.9],
    },
  }),
  createVectorLayer('trail', 'trail', {
    type: 'line',
    paint: {
      'line-color': TRAIL_COLOR,
      'line-width': interpolateByZoom([12, 0.6], [16, 1.4]),
      'line-dasharray': [2, 2],
    },
  }),
  createVectorLayer('track', 'road', {
    type: 'line',
    filter: ['any', hasKind('track'), ['has', 'is_tunnel']],
    paint: {
      'line-color': ROAD_CASING_COLOR,
      'line-width': interpolateByZoom([12, 0.9], [16, 2.2]),
      'line-dasharray': [4, 1.5],
    },
  }),
  ...[
    ['road-casing', ROAD_CASING_COLOR, 1.2],
    ['road', MAP_COLORS.ground, 0],
  ].map(([id, color, casingWidth]) =>
    createVectorLayer(id, 'road', {
      type: 'line',
      filter: ['all', ['!', hasKind('track')], ['!', ['has', 'is_tunnel']]],
      layout: ROUND_LINE,
      paint: { 'line-color': color, 'line-width': createRoadWidth(casingWidth) },
    }),
  ),
  createVectorLayer('lift', 'lift', {
    type: 'line',
    paint: { 'line-color': TRAIL_COLOR, 'line-width': interpolateByZoom([11, 0.6], [16, 1.3]) },
  }),
  createVectorLayer('lift-tower', 'lift', {
    type: 'line',
    minzoom: 12,
    paint: { 'line-color': TRAIL_COLOR, 'line-width': 5, 'line-dasharray': [0.2, 4] },
  }),
];
