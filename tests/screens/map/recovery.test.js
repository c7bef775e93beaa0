import { screen } from '@testing-library/react-native';

import { pressRole } from '../../support/pressElement';
import { flushUpdates, restartApp } from '../../support/renderApp';
import { renderMap, sendFromPage } from '../../support/renderMap';

const CAMERA = { center: [-63.01, 48.61], zoom: 14.5, bearing: 30, pitch: 50 };

const neverAnswer = () => new Promise(() => {});
const advanceTimers = (delayMs) => flushUpdates(() => jest.advanceTimersByTime(delayMs));
const terminateProcess = ({ mapPage }) => flushUpdates(mapPage.terminateProcess);

async function returnToForeground(environment, checkHealth) {
  environment.mapPage.requestHandlers.checkHealth = checkHealth;
  await flushUpdates(() => environment.setIsForeground(false));
  await flushUpdates(() => environment.setIsForeground(true));
  await advanceTimers(5000);
}

it('does not load the page before the Map tab opens', async () => {
  const { mapPage } = await renderMap({ path: '' });

  expect(mapPage.loadCount).toBe(0);
});

it.each([
  ['its process is terminated', terminateProcess],
  ['it loses its WebGL context', (phone) => sendFromPage(phone, 'contextLost')],
  ['the system reloads it', (phone) => sendFromPage(phone, 'pageLoaded')],
  ['it omits the health check’s reply', (phone) => returnToForeground(phone, neverAnswer)],
  [
    'its workers fail the health check',
    (phone) => returnToForeground(phone, () => Promise.reject(new Error('No worker answered.'))),
  ],
  ['the app restarts', (phone) => restartApp(phone, 'map')],
])(
  'restores the camera, layers and selection in a new page when %s',
  async (_description, endPage) => {
    const environment = await renderMap({ path: 'map?routeId=raven-couloir' });
    const { mapPage } = environment;
    await sendFromPage(environment, 'cameraChanged', CAMERA);
    await pressRole('switch', '3D view');
    await pressRole('button', 'Map layers');
    await pressRole('tab', 'Slope angle');
    await pressRole('switch', 'Ascents');

    await endPage(environment);

    expect(mapPage.loadCount).toBe(2);
    expect(mapPage.getLastPayload('createMap')).toMatchObject({
      camera: CAMERA,
      display: { overlay: 'slope', hiddenLayers: ['ascent'], selectedRouteId: 'raven-couloir' },
    });
    expect(mapPage.getLastPayload('set3d')).toBe(true);
    expect(mapPage.getFeatures('routes')).toHaveLength(1);
    expect(mapPage.listPayloads('moveCamera')).toEqual([]);
  },
);

it('keeps a page that passes the health check', async () => {
  const environment = await renderMap();

  await returnToForeground(environment, () => {});

  expect(environment.mapPage.loadCount).toBe(1);
});

it('keeps the page when /range changes but its map does not', async () => {
  const environment = await renderMap();
  environment.server.responses['/range'].range.name = 'Monts Austraux';

  await flushUpdates(() => environment.setTime('2027-01-13T15:00:00Z'));

  expect(environment.mapPage.loadCount).toBe(1);
});

it('replaces a page that died in the background only on return', async () => {
  const environment = await renderMap();
  await flushUpdates(() => environment.setIsForeground(false));
  await terminateProcess(environment);
  expect(environment.mapPage.loadCount).toBe(1);

  await flushUpdates(() => environment.setIsForeground(true));

  expect(environment.mapPage.loadCount).toBe(2);
});

it('replaces a page that has not started after 30 seconds', async () => {
  const { mapPage } = await renderMap({ path: '' });
  mapPage.requestHandlers.createMap = neverAnswer;
  await pressRole('tab', 'Map');

  await advanceTimers(30_000);

  expect(mapPage.loadCount).toBe(2);
});

describe('after four failures in three minutes', () => {
  let environment;
  beforeEach(async () => {
    environment = await renderMap();
    for (let count = 0; count < 4; count += 1) await terminateProcess(environment);
  });

  it('explains the problem instead of reloading again', () => {
    expect(screen.getByText('The map keeps closing')).toBeVisible();
    expect(environment.mapPage.loadCount).toBe(4);
  });

  it('loads the page on Retry', async () => {
    await pressRole('button', 'Retry');

    expect(environment.mapPage.loadCount).toBe(5);
  });
});

it('retries without 3D, which needs the most memory', async () => {
  const environment = await renderMap();
  await pressRole('switch', '3D view');
  for (let count = 0; count < 4; count += 1) await terminateProcess(environment);

  await pressRole('button', 'Retry');

  expect(environment.mapPage.getLastPayload('set3d')).toBe(false);
});

it('keeps reloading after failures that are an hour apart', async () => {
  const environment = await renderMap();

  for (const hour of [15, 16, 17, 18]) {
    await flushUpdates(() => environment.setTime(`2027-01-13T${hour}:00:00Z`));
    await terminateProcess(environment);
  }

  expect(environment.mapPage.loadCount).toBe(5);
});

it('explains that a phone without WebGL2 cannot draw the map', async () => {
  const { mapPage } = await renderMap({ path: '' });
  mapPage.requestHandlers.createMap = () => ({ isSupported: false });

  await pressRole('tab', 'Map');

  expect(screen.getByText('This phone can’t draw the map')).toBeVisible();
});

it('draws the map on Retry once WebGL2 is back', async () => {
  const { mapPage } = await renderMap({ path: '' });
  mapPage.requestHandlers.createMap = () => ({ isSupported: mapPage.loadCount > 1 });
  await pressRole('tab', 'Map');

  await pressRole('button', 'Retry');

  expect(mapPage.getFeatures('routes')).toHaveLength(1);
});
