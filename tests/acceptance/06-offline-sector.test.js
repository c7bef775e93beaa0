import { screen } from '@testing-library/react-native';

import { buildRoutesResponse } from '../builders/routes';
import { buildSectorFixture } from '../builders/sectors';
import { listImageUris } from '../support/imageUris';
import { pressRole } from '../support/pressElement';
import { flushUpdates, restartApp } from '../support/renderApp';
import { renderOfflineMaps } from '../support/renderOfflineMaps';

const VECTOR_KEY = 'grands-cirques-vector.pmtiles';
const CIRQUES = buildSectorFixture({
  contents: { [VECTOR_KEY]: new TextEncoder().encode('one tile of the archive') },
  fileSizes: { 'raven.webp': 2000, 'raven-thumbnail.webp': 500 },
});
const AURORE = buildSectorFixture({
  id: 'aurore',
  name: 'Pic de l’Aurore',
  bbox: [-62.95, 48.5, -62.85, 48.6],
});

const hangRequest = () => new Promise(() => {});

function enableAirplaneMode({ switches }) {
  switches.setValues({ isOffline: true });
}

function answerAllRequests({ server, fileServer, setTime }, response, faultName) {
  for (const path of Object.keys(server.responses)) server.responses[path] = response;
  fileServer.selectFault = () => faultName;
  // The cache entries become stale, so the app requests them.
  setTime('2027-01-13T16:00:00Z');
}

async function downloadAndRestart(breakConnection, path) {
  const environment = await renderOfflineMaps([CIRQUES, AURORE], {
    isSubscriber: true,
    responses: { '/routes': buildRoutesResponse() },
  });
  await pressRole('button', 'Download Grands Cirques');
  await flushUpdates(() => breakConnection(environment));
  await restartApp(environment, path);
  return environment;
}

describe.each([
  ['in airplane mode', enableAirplaneMode],
  ['while requests hang', (environment) => answerAllRequests(environment, hangRequest, 'stall')],
  [
    'behind a captive portal',
    (environment) => answerAllRequests(environment, '<html>', 'captivePortal'),
  ],
])('%s, a downloaded sector', (_description, breakConnection) => {
  it('gives the map its tiles', async () => {
    const { mapPage } = await downloadAndRestart(breakConnection, 'map');

    const base64 = await mapPage.sendRequest('readRange', {
      key: VECTOR_KEY,
      offset: 4,
      length: 4,
    });

    expect(atob(base64)).toBe('tile');
  });

  it('gives the map its routes', async () => {
    const { mapPage } = await downloadAndRestart(breakConnection, 'map');

    expect(mapPage.getFeatures('routes')).toMatchObject([{ properties: { id: 'raven-couloir' } }]);
  });

  it('shows its photos from the phone', async () => {
    await downloadAndRestart(breakConnection, 'routes/raven-couloir');

    expect(listImageUris()).toContain('file:///documents/downloads/files/raven.webp');
  });
});

describe('outside the downloaded sector', () => {
  let environment;
  beforeEach(async () => {
    environment = await downloadAndRestart(enableAirplaneMode, 'map');
    const { sendNotification } = environment.mapPage;
    await flushUpdates(() => {
      sendNotification('cameraChanged', { center: [-62.9, 48.55], zoom: 13, bearing: 0, pitch: 0 });
      sendNotification('coverageChanged', 'missing');
    });
  });

  it('shows the download prompt', () => {
    expect(screen.getByText('Pic de l’Aurore isn’t on this phone')).toBeVisible();
  });

  it('downloads the prompted sector on reconnect', async () => {
    await pressRole('button', /Download this sector/);

    await flushUpdates(() => environment.switches.setValues({ isOffline: false }));

    expect(screen.getByText('Pic de l’Aurore is ready to use offline.')).toBeOnTheScreen();
  });
});
