// Serves tiles to MapLibre, and covers those that cannot be read with the blank grid.

import { addProtocol, config } from 'maplibre-gl';

import { createFeatureCollection, createPolygonFeature } from '../../domain/geoJson';
import { getBoundsRing } from '../../domain/geometry';
import { skipRepeatedValues } from '../skipRepeatedValues';
import { getTileBounds } from './tileGrid';

const PROTOCOL = 'archive';
const ARCHIVE_NAMES_BY_SOURCE_ID = {
  vector: 'vector',
  elevation: 'elevation',
  terrain: 'elevation',
  slope: 'slope',
};

// In MapLibre's bounded image queue, a stored tile would wait behind hanging network reads.
config.MAX_PARALLEL_IMAGE_REQUESTS = Infinity;
config.MAX_PARALLEL_IMAGE_REQUESTS_PER_FRAME = Infinity;

const formatTileUrl = (archiveName, { z, x, y }) => `${PROTOCOL}://${archiveName}/${z}/${x}/${y}`;

export function getTileUrlTemplate(archiveName) {
  return formatTileUrl(archiveName, { z: '{z}', x: '{x}', y: '{y}' });
}

function parseTileUrl(url) {
  const [archiveName, ...coordinates] = url.split('/').slice(2);
  const [z, x, y] = coordinates.map(Number);
  return { archiveName, tile: { z, x, y } };
}

function listVisibleTiles(map, sourceId) {
  const { tileSize, minzoom, maxzoom, roundZoom } = map.getSource(sourceId);
  return map
    .coveringTiles({ tileSize, minzoom, maxzoom, roundZoom })
    .map(({ canonical: { z, x, y } }) => ({ z, x, y }));
}

export function serveTiles(map, channel, readTile) {
  const missingTileUrls = new Set();

  const showGrid = skipRepeatedValues((tiles) => {
    const rings = tiles.map((tile) => getBoundsRing(getTileBounds(tile)));
    const features = rings.map((ring) => createPolygonFeature([ring]));
    map.getSource('missingTiles').setData(createFeatureCollection(features));
    channel.sendNotification('coverageChanged', { hasMissingTiles: tiles.length > 0 });
  });

  function listMissingTilesInView(archiveName) {
    return listVisibleTiles(map, archiveName).filter((tile) =>
      missingTileUrls.has(formatTileUrl(archiveName, tile)),
    );
  }

  function updateGrid() {
    const isSlopeShown = map.getGlobalState().overlay === 'slope';
    const archiveNames = ['vector', 'elevation', ...(isSlopeShown ? ['slope'] : [])];
    showGrid(missingTileUrls.size === 0 ? [] : archiveNames.flatMap(listMissingTilesInView));
  }

  function retryMissingTiles() {
    const requests = [...missingTileUrls].map(parseTileUrl);
    for (const [sourceId, archiveName] of Object.entries(ARCHIVE_NAMES_BY_SOURCE_ID)) {
      const sourceRequests = requests.filter((request) => request.archiveName === archiveName);
      map.refreshTiles(
        sourceId,
        sourceRequests.map(({ tile }) => tile),
      );
    }
  }

  addProtocol(PROTOCOL, async ({ url }) => {
    const { archiveName, tile } = parseTileUrl(url);
    const data = await readTile(archiveName, tile);
    if (!data) {
      missingTileUrls.add(url);
      throw Object.assign(new Error(`No archive supplies ${url}.`), { status: 404 });
    }
    missingTileUrls.delete(url);
    return { data };
  });
  map.once('style.load', () => map.on('render', updateGrid));
  channel.subscribe('retryMissingTiles', retryMissingTiles);
}
