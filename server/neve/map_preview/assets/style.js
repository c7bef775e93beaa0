// The app's style, with tiles read from /files and with the outlines of sectors.

import { addProtocol } from 'maplibre-gl';
import { Protocol } from 'pmtiles';

import { COLORS } from '../../../../assets/styles/tokens';
import { createFeatureCollection } from '../../../../domain/geoJson';
import { buildStyle } from '../../../../map-page/style/buildStyle';

const IS_HIGHLIGHTED = ['to-boolean', ['get', 'is_highlighted']];
const SECTOR_LAYERS = [
  {
    id: 'sector-area',
    type: 'fill',
    source: 'sectorAreas',
    paint: { 'fill-color': COLORS.accent, 'fill-opacity': ['case', IS_HIGHLIGHTED, 0.12, 0] },
  },
  {
    id: 'sector-outline',
    type: 'line',
    source: 'sectorAreas',
    paint: {
      'line-color': ['case', IS_HIGHLIGHTED, COLORS.accent, COLORS.textSecondary],
      'line-width': ['case', IS_HIGHLIGHTED, 3, 1.5],
    },
  },
];

addProtocol('pmtiles', new Protocol().tile);

function buildStyleWithoutTiles(bounds) {
  const archives = { elevation: {}, slope: {}, vector: {} };
  const style = buildStyle({ bounds, archives }, () => '');
  const sources = Object.fromEntries(
    Object.entries(style.sources).filter(([, source]) => !source.tiles),
  );
  const layers = style.layers.filter(({ source }) => !source || source in sources);
  return { ...style, sources, layers };
}

export function buildPreviewStyle({ bounds, archives }) {
  const getTileUrl = (name) => `pmtiles:///files/${archives[name].key}/{z}/{x}/{y}`;
  const style = archives
    ? buildStyle({ bounds, archives }, getTileUrl)
    : buildStyleWithoutTiles(bounds);
  const sectorAreas = { type: 'geojson', data: createFeatureCollection([]) };
  const firstSymbolIndex = style.layers.findIndex(({ type }) => type === 'symbol');
  return {
    ...style,
    sources: { ...style.sources, sectorAreas },
    layers: style.layers.toSpliced(firstSymbolIndex, 0, ...SECTOR_LAYERS),
  };
}
