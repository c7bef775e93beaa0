import {
  createAtesFeatures,
  createRouteFeatures,
  createSectorFeatures,
} from '../../domain/mapFeatures';
import { API_URL } from './addresses';
import { loadMapPage } from './mapHost';
import { waitForMapIdle } from './mapPage';

/** Inside the sector Grands Cirques, with Raven Couloir and Mont des Cirques in view. */
export const CIRQUE_CAMERA = { center: [-63.003, 48.6], zoom: 13.4 };
/** The western edge of the viewport is in the tiles of Grands Cirques, and its centre is not. */
export const SECTOR_EDGE_CAMERA = { center: [-62.924, 48.59], zoom: 13.4 };

export async function fetchSampleJson(path) {
  return (await fetch(API_URL + path)).json();
}

export async function fetchSampleBytes({ key, offset, length }) {
  const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
  return Buffer.from(await (await fetch(`${API_URL}/files/${key}`, { headers })).arrayBuffer());
}

/**
 * Starts the map page on the sample range, with Grands Cirques as a downloaded sector, and
 * resolves to its channel without waiting for tiles.
 */
export async function startSampleMap(page, options = {}) {
  const { camera = CIRQUE_CAMERA, display = {}, eventTarget } = options;
  const { readStoredBytes = fetchSampleBytes, readRemoteBytes = fetchSampleBytes } = options;
  const [{ range }, manifest, { routes }, { sectors }, ates] = await Promise.all(
    ['/range', '/sectors/grands-cirques/manifest', '/routes', '/sectors', '/ates'].map(
      fetchSampleJson,
    ),
  );
  const readBytes = (byteRange) =>
    manifest.files.some(({ key }) => key === byteRange.key)
      ? readStoredBytes(byteRange)
      : readRemoteBytes(byteRange);

  const channel = await loadMapPage(page, readBytes, eventTarget);
  await channel.sendRequest('createMap', { source: range.map, camera, display });
  channel.sendNotification('setStoredSectors', [manifest]);
  for (const [sourceId, features] of Object.entries({
    routes: createRouteFeatures(routes, { language: 'en', closures: [] }),
    sectors: createSectorFeatures(sectors),
    ates: createAtesFeatures(ates),
  })) {
    channel.sendNotification('setFeatures', { sourceId, features });
  }
  return channel;
}

/** Like startSampleMap, and waits until the map has drawn. */
export async function openSampleMap(page, options) {
  const channel = await startSampleMap(page, options);
  await waitForMapIdle(page);
  return channel;
}
