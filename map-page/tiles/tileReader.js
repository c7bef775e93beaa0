import { toByteArray } from 'base64-js';
import { PMTiles, ResolvedValueCache } from 'pmtiles';

import { doBoundsOverlap } from '../../domain/geometry';
import { createPromiseCache } from '../../domain/promiseCache';
import { getTileBounds } from './tileGrid';

const MAX_CACHED_RANGE_COUNT = 64;
const MAX_CACHED_DIRECTORY_COUNT = 256;

// Pixels are elevations and exact class colours, so no colour profile may alter them.
const decodeImage = (data) =>
  createImageBitmap(new Blob([data], { type: 'image/webp' }), { colorSpaceConversion: 'none' });

/**
 * Returns `readTile(archiveName, tile)`, which resolves to a vector tile's bytes, a raster tile's
 * ImageBitmap, or null if no archive can supply the tile. It requests the range-wide archive only
 * for a tile that no stored sector holds.
 */
export function createTileReader(channel, rangeArchives) {
  const getOrLoadRange = createPromiseCache(MAX_CACHED_RANGE_COUNT);
  // The library's default cache keeps a failed read of an archive's header.
  const directoryCache = new ResolvedValueCache(MAX_CACHED_DIRECTORY_COUNT);
  const firstSectorList = new Promise((resolve) => channel.subscribe('setStoredSectors', resolve));

  function openArchive(key) {
    async function getBytes(offset, length) {
      const bytes = await getOrLoadRange(`${key}/${offset}/${length}`, () =>
        channel.sendRequest('readRange', { key, offset, length }).then(toByteArray),
      );
      // MapLibre transfers a buffer to its worker, which would empty the cached one.
      return { data: bytes.slice().buffer };
    }
    return new PMTiles({ getKey: () => key, getBytes }, directoryCache);
  }

  async function readArchiveTile(archiveName, { key }, { z, x, y }) {
    try {
      const entry = await openArchive(key).getZxy(z, x, y);
      if (!entry) return null;
      return archiveName === 'vector' ? entry.data : await decodeImage(entry.data);
    } catch {
      channel.sendNotification('archiveFailed', { key });
      return null;
    }
  }

  return async function readTile(archiveName, tile) {
    await firstSectorList;
    const tileBounds = getTileBounds(tile);
    const sectors = channel
      .getLastPayload('setStoredSectors')
      .filter(({ bbox }) => doBoundsOverlap(bbox, tileBounds));
    for (const archives of [...sectors.map((sector) => sector.archives), rangeArchives]) {
      const content = await readArchiveTile(archiveName, archives[archiveName], tile);
      if (content) return content;
    }
    return null;
  };
}
