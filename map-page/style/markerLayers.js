import { COLORS, MAP_COLORS } from '../../assets/styles/tokens';
import { interpolateByZoom, isLayerShown, matchProperty } from './expressions';
import { NAME_FONT } from './fonts';

const IS_STALE = ['==', ['get', 'quality'], 'stale'];
const POSITION_COLOR = ['case', IS_STALE, COLORS.iconMuted, MAP_COLORS.position];

const EQUATOR_METERS_PER_PIXEL_AT_ZOOM_0 = 78_184;
const LATITUDE_SCALE = ['cos', ['*', ['get', 'latitude'], Math.PI / 180]];

function getHaloRadius(zoom) {
  const metersPerPixel = ['*', EQUATOR_METERS_PER_PIXEL_AT_ZOOM_0 / 2 ** zoom, LATITUDE_SCALE];
  return ['/', ['get', 'accuracyMeters'], metersPerPixel];
}

export const MARKER_LAYERS = [
  // A polygon would be draped over the 3D surface, whose textures each fix would then redraw.
  {
    id: 'position-halo',
    type: 'circle',
    source: 'position',
    paint: {
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        getHaloRadius(0),
        20,
        getHaloRadius(20),
      ],
      // A wide blue halo would pass for challenging terrain.
      'circle-color': matchProperty('quality', { inaccurate: COLORS.surface }, POSITION_COLOR),
      'circle-opacity': 0.25,
      'circle-stroke-color': POSITION_COLOR,
      'circle-stroke-opacity': 0.6,
      'circle-stroke-width': 1,
      'circle-pitch-alignment': 'map',
    },
  },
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
      // A closure's pin marks the same point.
      'text-anchor': 'bottom',
      'text-offset': [0, -1.6],
    },
    paint: { 'text-color': COLORS.textOnDark },
  },
  {
    id: 'inspected-point',
    type: 'symbol',
    source: 'inspectedPoint',
    layout: { 'icon-image': 'inspected-point', 'icon-allow-overlap': true },
  },
  // A moving symbol would make MapLibre place and fade all labels again on each fix.
  {
    id: 'position',
    type: 'circle',
    source: 'position',
    filter: ['!', IS_STALE],
    paint: {
      'circle-radius': 8,
      'circle-color': MAP_COLORS.position,
      'circle-stroke-color': COLORS.surface,
      'circle-stroke-width': 3.5,
      'circle-pitch-scale': 'viewport',
    },
  },
  {
    id: 'stale-position',
    type: 'symbol',
    source: 'position',
    filter: IS_STALE,
    layout: { 'icon-image': 'stale-position', 'icon-allow-overlap': true },
  },
];
