// The map page's entry point. README.md lists the messages.

import {
  getGlobalDispatcher,
  GPUInitializationError,
  MapLibreMap,
  setWorkerUrl,
} from 'maplibre-gl';

import { createFeatureCollection } from '../domain/geoJson';
import { createMessageChannel } from '../domain/messageChannel';
import { connectCamera, getCameraOptions } from './camera';
import { reportGestures } from './gestures';
import { buildStyle } from './style/buildStyle';
import { provideStyleImages } from './style/images';
import { showCoverage } from './tiles/coverage';
import { sampleTerrain } from './tiles/terrainSampler';
import { getTileUrlTemplate, serveTiles } from './tiles/tileProtocol';
import { createTileReader } from './tiles/tileReader';

// A gloved finger moves during a tap or a long press.
const CLICK_TOLERANCE_PIXELS = 8;

/** Available to the WebView inspector and to Playwright as `mapPage.map`. */
export let map;
let sampleTerrainAt;

/** Resolves to `{ isSupported }` once the map accepts the other messages. */
async function createMap({ source, camera, display }) {
  try {
    map = new MapLibreMap({
      container: 'map',
      style: buildStyle(source, getTileUrlTemplate),
      globalState: display,
      attributionControl: false,
      clickTolerance: CLICK_TOLERANCE_PIXELS,
      renderWorldCopies: false,
      ...getCameraOptions(source, camera),
    });
  } catch (error) {
    if (error instanceof GPUInitializationError) return { isSupported: false };
    throw error;
  }

  const readTile = createTileReader(channel, source.archives);
  sampleTerrainAt = (point) => sampleTerrain(readTile, source, point);
  provideStyleImages(map);
  const getTileProblem = serveTiles(map, channel, readTile);
  map.on('webglcontextlost', () => channel.sendNotification('contextLost'));
  await map.once('style.load');

  showCoverage(map, channel, getTileProblem);
  connectCamera(map, channel);
  reportGestures(map, channel);
  channel.subscribe('setFeatures', ({ sourceId, features }) =>
    map.getSource(sourceId).setData(createFeatureCollection(features)),
  );
  channel.subscribe('setDisplay', (values) =>
    Object.entries(values).forEach(([name, value]) => map.setGlobalStateProperty(name, value)),
  );
  return { isSupported: true };
}

// iOS can terminate the workers without an event and leave the page running.
async function checkHealth({ timeoutMs }) {
  if (map.getCanvas().getContext('webgl2').isContextLost()) {
    throw new Error('The WebGL context is lost.');
  }
  if (!(await getGlobalDispatcher().ping(timeoutMs))) {
    throw new Error(`No worker answered within ${timeoutMs} ms.`);
  }
}

const channel = createMessageChannel((text) => window.ReactNativeWebView.postMessage(text), {
  createMap,
  checkHealth,
  sampleTerrain: ({ point }) => sampleTerrainAt(point),
});

const workerSource = document.getElementById('worker-source').textContent;
// The suffix makes MapLibre start a classic worker.
setWorkerUrl(`${URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' }))}#.cjs`);

// iOS dispatches a message on `window` and Android on `document`; capturing receives both.
window.addEventListener('message', (event) => channel.receiveText(event.data), { capture: true });
channel.sendNotification('pageLoaded');
