import { COLORS, MAP_COLORS } from '../../assets/styles/tokens';
import {
  createLabelPaint,
  getDisplayValue,
  hasKind,
  interpolateByZoom,
  matchProperty,
} from './expressions';
import { NAME_FONT, TEXT_FONT } from './fonts';
import { createVectorLayer } from './topographyLayers';

const WATER_LABEL_COLOR = '#1B6696';
const UNNAMED_MIN_ZOOM = 12;

const NAME = [
  'coalesce',
  ['get', ['concat', 'name_', getDisplayValue('language')]],
  ['get', 'name'],
  '',
];
const ELEVATION = [
  'concat',
  [
    'number-format',
    ['round', ['*', ['get', 'ele'], getDisplayValue('elevationFactor')]],
    { locale: ['concat', getDisplayValue('language'), '-CA'] },
  ],
  '\u00A0',
  getDisplayValue('elevationSymbol'),
];
const NAME_AND_ELEVATION = [
  'format',
  NAME,
  {},
  ['case', ['has', 'ele'], ['concat', '\n', ELEVATION], ''],
  { 'font-scale': 0.9, 'text-font': ['literal', TEXT_FONT] },
];
// A bare number on a contour means metres.
const CONTOUR_ELEVATION = [
  'case',
  ['==', getDisplayValue('elevationFactor'), 1],
  ['to-string', ['get', 'ele']],
  ELEVATION,
];

function createPointOfInterestLayer(kind, { minzoom, textMinZoom, textSize }) {
  return createVectorLayer(kind, 'poi', {
    type: 'symbol',
    minzoom,
    filter: ['all', hasKind(kind), ['any', ['has', 'name'], ['>=', ['zoom'], UNNAMED_MIN_ZOOM]]],
    layout: {
      'icon-image': kind,
      'icon-padding': kind === 'parking' ? 14 : 4,
      'symbol-sort-key': ['-', ['coalesce', ['get', 'ele'], 0]],
      'text-field': ['step', ['zoom'], '', textMinZoom, NAME_AND_ELEVATION],
      'text-font': NAME_FONT,
      'text-size': interpolateByZoom([10, textSize - 1.5], [15, textSize]),
      'text-variable-anchor': ['bottom', 'top'],
      'text-radial-offset': 0.7,
      'text-max-width': 9,
      'text-line-height': 1.15,
      'text-padding': interpolateByZoom([9, 14], [13, 3]),
      'text-optional': kind !== 'peak',
    },
    paint: createLabelPaint(COLORS.text),
  });
}

function createSettlementLayer(id, kinds) {
  return createVectorLayer(id, 'place', {
    type: 'symbol',
    filter: hasKind(...kinds),
    layout: {
      'symbol-sort-key': matchProperty('kind', { village: 0 }, 1),
      'text-field': NAME,
      'text-font': NAME_FONT,
      'text-size': matchProperty('kind', { town: 13.5, village: 11.5 }, 10.5),
      'text-max-width': 8,
      'text-padding': 6,
    },
    paint: createLabelPaint(COLORS.textSecondary, 1.8),
  });
}

/** In ascending priority: where two labels collide, the later layer's stays. */
export const MINOR_LABEL_LAYERS = [
  createVectorLayer('contour-label', 'contour', {
    type: 'symbol',
    minzoom: 12,
    filter: ['any', ['get', 'is_index'], ['>=', ['zoom'], 16]],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 300,
      'text-field': CONTOUR_ELEVATION,
      'text-font': TEXT_FONT,
      'text-size': interpolateByZoom([12, 9.5], [16, 11]),
      'text-max-angle': 30,
      'text-padding': 14,
    },
    paint: {
      ...createLabelPaint(MAP_COLORS.contour, 1.1),
      'text-halo-color': 'rgba(255, 255, 255, 0.8)',
    },
  }),
  ...[
    ['trail', TEXT_FONT, COLORS.textSecondary, 14],
    ['waterway', TEXT_FONT, WATER_LABEL_COLOR, 12],
    ['road', NAME_FONT, COLORS.textSecondary, 13],
  ].map(([sourceLayer, font, color, minzoom]) =>
    createVectorLayer(`${sourceLayer}-label`, sourceLayer, {
      type: 'symbol',
      minzoom,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 420,
        'text-field': NAME,
        'text-font': font,
        'text-size': 10.5,
        'text-offset': [0, -0.9],
        'text-max-angle': 30,
        'text-letter-spacing': 0.04,
      },
      paint: createLabelPaint(color),
    }),
  ),
  createVectorLayer('lake-label', 'water_label', {
    type: 'symbol',
    filter: ['>=', ['get', 'area_m2'], ['step', ['zoom'], 200_000, 12, 20_000, 13, 0]],
    layout: {
      'symbol-sort-key': ['-', ['get', 'area_m2']],
      'text-field': NAME,
      'text-font': NAME_FONT,
      'text-size': interpolateByZoom([11, 10], [15, 12]),
      'text-max-width': 7,
      'text-letter-spacing': 0.04,
    },
    paint: createLabelPaint(WATER_LABEL_COLOR),
  }),
  createPointOfInterestLayer('saddle', { minzoom: 13, textMinZoom: 13, textSize: 11 }),
  createPointOfInterestLayer('parking', { minzoom: 12, textMinZoom: 13, textSize: 11 }),
];

export const MAJOR_LABEL_LAYERS = [
  createPointOfInterestLayer('hut', { minzoom: 10.5, textMinZoom: 12, textSize: 11.5 }),
  createSettlementLayer('village', ['village', 'hamlet']),
  createPointOfInterestLayer('peak', { minzoom: 8, textMinZoom: 8, textSize: 12.5 }),
  createSettlementLayer('town', ['town']),
];
