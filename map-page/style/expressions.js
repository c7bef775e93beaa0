// Expressions that several layers share.

import { COLORS } from '../../assets/styles/tokens';

/** The style's global state. Change a value with `map.setGlobalStateProperty`. */
export const DEFAULT_DISPLAY = {
  language: 'en',
  elevationFactor: 1,
  elevationSymbol: 'm',
  overlay: 'ates',
  hiddenLayers: [],
  selectedRouteId: '',
};

export const getDisplayValue = (name) => ['global-state', name];

/** `valuesByZoom` is a list of [zoom, value]. */
export function interpolateByZoom(...valuesByZoom) {
  return ['interpolate', ['linear'], ['zoom'], ...valuesByZoom.flat()];
}

/** Selects the entry of `valuesByKey` that a feature's property names. */
export function matchProperty(propertyName, valuesByKey, defaultValue) {
  return ['match', ['get', propertyName], ...Object.entries(valuesByKey).flat(), defaultValue];
}

export const hasKind = (...kinds) => ['in', ['get', 'kind'], ['literal', kinds]];

/** Tests that the layer which a feature's property names is not switched off. */
export const isLayerShown = (propertyName) => [
  '!',
  ['in', ['get', propertyName], getDisplayValue('hiddenLayers')],
];

export const isOverlay = (overlay) => ['==', getDisplayValue('overlay'), overlay];

export const getOverlayVisibility = (overlay) => ['case', isOverlay(overlay), 'visible', 'none'];

export function createLabelPaint(color, haloWidth = 1.4) {
  return {
    'text-color': color,
    'text-halo-color': COLORS.surface,
    'text-halo-width': haloWidth,
    'text-halo-blur': 0.4,
  };
}
