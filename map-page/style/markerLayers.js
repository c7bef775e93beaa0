import { COLORS, MAP_COLORS } from '../../assets/styles/tokens';
import { interpolateByZoom, isLayerShown, matchProperty } from './expressions';
import { NAME_FONT } from './fonts';

const IS_POINT = ['==', ['geometry-type'], 'Point'];
const POSITION_COLOR = matchProperty('quality', { stale: COLORS.iconMuted }, MAP_COLORS.position);

export const HALO_LAYERS = [
  {
    id: 'position-halo',
    type: 'fill',
    source: 'position',
    filter: ['!', IS_POINT],
    paint: {
      'fill-color': POSITION_COLOR,
      'fill-opacity': matchProperty('quality', { inaccurate: 0.12 }, 0.22),
    },
  },
  {
    id: 'position-halo-outline',
    type: 'line',
    source: 'position',
    filter: ['!', IS_POINT],
    paint: { 'line-color': POSITION_COLOR, 'line-opacity': 0.5 },
  },
];

export const MARKER_LAYERS = [
  {
    id: 'pin',
    type: 'symbol',
    source: 'pins',
    filter: isLayerShown('type'),
    layout: {
      'icon-image': ['concat', 'pin-', ['get', 'type']],
      'icon-size': interpolateByZoom([9, 0.55], [13, 1]),
      'icon-allow-overlap': true,
      'icon-padding': 0,
    },
  },
  {
    id: 'sector-label',
    type: 'symbol',
    source: 'sectors',
    maxzoom: 11.5,
    layout: {
      'icon-image': 'label-plate',
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [1, 3, 1, 3],
      'text-field': ['get', 'name'],
      'text-font': NAME_FONT,
      'text-size': 11.5,
      'text-max-width': 7.5,
      'text-line-height': 1.1,
    },
    paint: { 'text-color': COLORS.textOnDark },
  },
  {
    id: 'inspected-point',
    type: 'symbol',
    source: 'inspectedPoint',
    layout: { 'icon-image': 'inspected-point', 'icon-allow-overlap': true },
  },
  {
    id: 'position',
    type: 'symbol',
    source: 'position',
    filter: IS_POINT,
    layout: {
      'icon-image': matchProperty('quality', { stale: 'stale-position' }, 'position'),
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
];
