import { addProtocol, config } from 'maplibre-gl';

const PROTOCOL = 'archive';
const SLOW_TILE_DELAY_MS = 2000;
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

/**
 * Serves the tiles of `readTile` to MapLibre. Returns `getTileProblem(archiveName, tile)`, which
 * gives 'missing' after a failed read, 'loading' during a slow one, and otherwise undefined.
 */
export function serveTiles(map, channel, readTile) {
  const problemsByUrl = new Map();
  const failedArchiveNames = new Set();

  function setProblem(url, problem) {
    problemsByUrl.set(url, problem);
    map.triggerRepaint();
  }

  async function loadTile({ url }) {
    const { archiveName, tile } = parseTileUrl(url);
    // A tile stays missing during a retry.
    const timeoutId = setTimeout(
      () => setProblem(url, problemsByUrl.get(url) ?? 'loading'),
      SLOW_TILE_DELAY_MS,
    );
    const data = await readTile(archiveName, tile);
    clearTimeout(timeoutId);
    if (!data) {
      setProblem(url, 'missing');
      failedArchiveNames.add(archiveName);
      throw Object.assign(new Error(`No "${archiveName}" archive has the tile.`), { status: 404 });
    }
    problemsByUrl.delete(url);
    return { data };
  }

  // A refresh of single tiles would not reach the empty ones that MapLibre caches out of view.
  function retryMissingTiles() {
    for (const [sourceId, archiveName] of Object.entries(ARCHIVE_NAMES_BY_SOURCE_ID)) {
      if (failedArchiveNames.has(archiveName)) map.refreshTiles(sourceId);
    }
    failedArchiveNames.clear();
  }

  addProtocol(PROTOCOL, loadTile);
  channel.subscribe('retryMissingTiles', retryMissingTiles);
  return (archiveName, tile) => problemsByUrl.get(formatTileUrl(archiveName, tile));
}
