import { buildAtesZone, buildRangeMap } from '../builders/map';
import { buildRange } from '../builders/range';
import { buildRoutesResponse } from '../builders/routes';
import { buildFileContent, buildSectorFixture } from '../builders/sectors';
import { createTestEnvironment } from './createTestEnvironment';
import { publishSectors } from './publishSectors';
import { flushUpdates, launchApp } from './renderApp';

/** A range with a map, one sector and buildRoute's route. Takes the options of renderApp. */
export async function renderMap({ path = 'map', responses, ...options } = {}) {
  const map = buildRangeMap();
  const environment = createTestEnvironment({
    ...options,
    responses: {
      '/range': { range: buildRange({ map }) },
      '/routes': buildRoutesResponse(),
      '/ates': { zones: [buildAtesZone('simple')], rated_area: null },
      ...responses,
    },
  });
  publishSectors(environment, [buildSectorFixture()]);
  for (const { key, size_bytes: sizeBytes } of Object.values(map.archives)) {
    environment.fileServer.contents.set(key, buildFileContent(key, sizeBytes));
  }
  await launchApp(environment, path);
  return environment;
}

/** A subscriber who has granted location permission and selected the route. */
export function renderMapWithPosition(position, options) {
  return renderMap({
    path: 'map?routeId=raven-couloir',
    isSubscriber: true,
    switchValues: { locationPermission: 'granted', position },
    ...options,
  });
}

export function sendFromPage({ mapPage }, messageType, payload) {
  return flushUpdates(() => mapPage.sendNotification(messageType, payload));
}

/** Each target is a feature's `{ type, id }`. */
export function tapMap(environment, ...targets) {
  return sendFromPage(environment, 'tapped', { targets });
}

export function movePosition({ switches }, position) {
  return flushUpdates(() => switches.setValues({ position }));
}
