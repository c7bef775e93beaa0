import { COLORS, ROUTE_COLORS } from '../../assets/styles/tokens';
import {
  createLabelPaint,
  getDisplayValue,
  hasKind,
  interpolateByZoom,
  isLayerShown,
  isOverlay,
} from './expressions';
import { NAME_FONT } from './fonts';

const DETAIL_ZOOM = 13;
const LINE_WIDTHS_BY_ZOOM = [
  [9, 0.8],
  [12, 1.7],
  [14, 2.5],
  [17, 4],
];
const IS_SELECTED = ['==', ['get', 'id'], getDisplayValue('selectedRouteId')];
const IS_CLOSED = ['to-boolean', ['get', 'isClosed']];
const IS_KIND_SHOWN = isLayerShown('kind');

/** The slope classes use the routes' own hues, so routes turn dark over them. Closed ones are grey. */
function getRouteColor(role) {
  return [
    'case',
    IS_CLOSED,
    COLORS.textSecondary,
    isOverlay('slope'),
    COLORS.text,
    hasKind('ascent'),
    ROUTE_COLORS.ascent[role],
    ROUTE_COLORS.descent[role],
  ];
}

function createLineWidth(factor) {
  return interpolateByZoom(...LINE_WIDTHS_BY_ZOOM.map(([zoom, width]) => [zoom, width * factor]));
}

function createLineLayers(id, filter, widthFactor) {
  const layer = { type: 'line', source: 'routes' };
  const layout = { 'line-cap': 'round', 'line-join': 'round' };
  const paint = { 'line-color': getRouteColor('line'), 'line-width': createLineWidth(widthFactor) };
  return [
    {
      ...layer,
      id,
      filter,
      layout,
      paint: { 'line-color': COLORS.surface, 'line-width': createLineWidth(widthFactor + 1) },
    },
    {
      ...layer,
      id: `${id}-ascent`,
      filter: ['all', filter, hasKind('ascent')],
      layout: { ...layout, 'line-cap': 'butt' },
      paint: { ...paint, 'line-dasharray': [2.2, 1.3] },
    },
    { ...layer, id: `${id}-descent`, filter: ['all', filter, hasKind('descent')], layout, paint },
  ];
}

function createArrowLayer(id, filter, sizeFactor) {
  return {
    id,
    type: 'symbol',
    source: 'routes',
    minzoom: DETAIL_ZOOM,
    filter: ['all', filter, ['!', IS_CLOSED]],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 110,
      'icon-image': ['concat', 'arrow-', ['case', isOverlay('slope'), 'dark', ['get', 'kind']]],
      'icon-size': interpolateByZoom([DETAIL_ZOOM, 0.75 * sizeFactor], [17, 1.1 * sizeFactor]),
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  };
}

const IS_SHOWN = ['any', IS_KIND_SHOWN, IS_SELECTED];
const IS_UNSELECTED = ['all', IS_KIND_SHOWN, ['!', IS_SELECTED]];

/** The selected route shows even when its kind is hidden. */
export const ROUTE_LINE_LAYERS = [
  ...createLineLayers('route', IS_UNSELECTED, 1),
  ...createLineLayers('selected-route', IS_SELECTED, 2),
];

export const ROUTE_SYMBOL_LAYERS = [
  createArrowLayer('route-arrow', IS_UNSELECTED, 1),
  createArrowLayer('selected-route-arrow', IS_SELECTED, 1.45),
  {
    id: 'route-closure',
    type: 'symbol',
    source: 'routes',
    minzoom: 11.5,
    filter: ['all', IS_SHOWN, IS_CLOSED],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 110,
      'icon-image': 'closed',
      'icon-rotation-alignment': 'viewport',
      'icon-padding': 8,
    },
  },
  {
    id: 'route-label',
    type: 'symbol',
    source: 'routes',
    minzoom: DETAIL_ZOOM,
    filter: IS_SHOWN,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 220,
      'symbol-sort-key': ['case', IS_SELECTED, 0, 1],
      'text-field': ['get', 'name'],
      'text-font': NAME_FONT,
      'text-size': interpolateByZoom([DETAIL_ZOOM, 10.5], [16, 12.5]),
      'text-offset': [0, -1.15],
      'text-max-angle': 40,
      'text-pitch-alignment': 'viewport',
    },
    paint: createLabelPaint(getRouteColor('text'), 1.7),
  },
];
