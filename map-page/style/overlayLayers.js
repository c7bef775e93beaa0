import { ATES_COLORS, COLORS } from '../../assets/styles/tokens';
import { getOverlayVisibility, interpolateByZoom, matchProperty } from './expressions';

const ATES_COLOR = matchProperty('rating', ATES_COLORS, COLORS.text);
const ATES_FILL_OPACITIES = { simple: 0.08, challenging: 0.19, complex: 0.22 };
const ATES_LAYOUT = { visibility: getOverlayVisibility('ates') };

/** In the `ates` source, a zone has a `rating` and the rated area's outline has none. */
export const OVERLAY_LAYERS = [
  {
    id: 'slope',
    type: 'raster',
    source: 'slope',
    layout: { visibility: getOverlayVisibility('slope') },
    paint: { 'raster-opacity': 0.64, 'raster-fade-duration': 0 },
  },
  {
    id: 'ates-zone',
    type: 'fill',
    source: 'ates',
    filter: ['has', 'rating'],
    layout: ATES_LAYOUT,
    paint: {
      'fill-color': ATES_COLOR,
      'fill-opacity': matchProperty('rating', ATES_FILL_OPACITIES, 0),
      'fill-antialias': false,
    },
  },
  {
    id: 'ates-outline',
    type: 'line',
    source: 'ates',
    filter: ['has', 'rating'],
    layout: { ...ATES_LAYOUT, 'line-join': 'round' },
    paint: {
      'line-color': ATES_COLOR,
      'line-width': interpolateByZoom([10, 0.4], [14, 1], [16, 1.5]),
      'line-opacity': interpolateByZoom([10, 0.3], [13, 0.6]),
    },
  },
  {
    id: 'ates-rated-area',
    type: 'line',
    source: 'ates',
    filter: ['!', ['has', 'rating']],
    layout: ATES_LAYOUT,
    paint: {
      'line-color': COLORS.textSecondary,
      'line-width': interpolateByZoom([10, 1], [14, 2]),
      'line-dasharray': [5, 1.5, 1, 1.5],
    },
  },
];
