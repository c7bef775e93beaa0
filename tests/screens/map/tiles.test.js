import { screen } from '@testing-library/react-native';

import { buildRange } from '../../builders/range';
import { buildFileContent } from '../../builders/sectors';
import { pressRole } from '../../support/pressElement';
import { flushUpdates, restartApp } from '../../support/renderApp';
import { renderMap, sendFromPage } from '../../support/renderMap';

const RANGE_KEY = 'range-vector.pmtiles';
const SECTOR_KEY = 'grands-cirques-vector.pmtiles';

const readRange = ({ mapPage }, key) =>
  mapPage.sendRequest('readRange', { key, offset: 0, length: 16 });
const getExpectedBase64 = (key) => Buffer.from(buildFileContent(key, 16)).toString('base64');

function centerMap(environment, center) {
  return sendFromPage(environment, 'cameraChanged', { center, zoom: 13, bearing: 0, pitch: 0 });
}

async function downloadSectorInView(options) {
  const environment = await renderMap(options);
  await centerMap(environment, [-63.05, 48.55]);
  await pressRole('button', 'Save this area offline');
  await pressRole('button', 'Download this sector · 9 kB');
  return environment;
}

describe('the download button', () => {
  it('gives the page the sector in view without a reload', async () => {
    const { mapPage } = await downloadSectorInView();

    expect(mapPage.getLastPayload('setStoredSectors')).toMatchObject([
      { archives: { vector: { key: SECTOR_KEY } } },
    ]);
    expect(mapPage.loadCount).toBe(1);
  });

  it('states a lack of storage in its sheet', async () => {
    await downloadSectorInView({ switchValues: { freeBytes: 1000 } });

    expect(screen.getByText(/^Not enough storage/)).toBeVisible();
  });
});

describe('a downloaded archive', () => {
  it('is read while a request for the range-wide archive hangs', async () => {
    const environment = await downloadSectorInView();
    environment.fileServer.selectFault = () => 'stall';
    readRange(environment, RANGE_KEY);

    expect(await readRange(environment, SECTOR_KEY)).toBe(getExpectedBase64(SECTOR_KEY));
  });

  it('is drawn offline after the cache entry of /range is lost', async () => {
    const environment = await downloadSectorInView();
    await flushUpdates(() => environment.switches.setValues({ isOffline: true }));
    environment.storedValues.delete('resources/range');

    await restartApp(environment, 'map');

    const { source } = environment.mapPage.getLastPayload('createMap');
    expect(source.bounds).toEqual([-63.1, 48.5, -63, 48.6]);
  });

  it('is repaired when the page cannot decode it', async () => {
    const environment = await downloadSectorInView();
    await environment.services.files.writeText(`downloads/files/${SECTOR_KEY}`, 'x'.repeat(3000));

    await sendFromPage(environment, 'archiveFailed', { key: SECTOR_KEY });

    expect(await readRange(environment, SECTOR_KEY)).toBe(getExpectedBase64(SECTOR_KEY));
  });
});

describe('the range-wide archive', () => {
  it('is read from the server', async () => {
    const environment = await renderMap();

    expect(await readRange(environment, RANGE_KEY)).toBe(getExpectedBase64(RANGE_KEY));
  });

  it('never gives the page a captive portal’s response', async () => {
    const environment = await renderMap();
    environment.fileServer.selectFault = () => 'captivePortal';

    await expect(readRange(environment, RANGE_KEY)).rejects.toThrow('returned 200');
  });
});

it('refuses to read a file that is not an archive', async () => {
  const environment = await renderMap();

  await expect(readRange(environment, '../../resources/routes.json')).rejects.toThrow(
    'is neither stored nor listed by /range',
  );
});

it('retries missing tiles on reconnect', async () => {
  const { mapPage, switches } = await renderMap();
  await flushUpdates(() => switches.setValues({ isOffline: true }));
  mapPage.messages = [];

  await flushUpdates(() => switches.setValues({ isOffline: false }));

  expect(mapPage.listPayloads('retryMissingTiles')).toHaveLength(1);
});

it('retries missing tiles from the prompt while the signal is weak', async () => {
  const environment = await renderMap();
  await sendFromPage(environment, 'coverageChanged', 'missing');
  environment.mapPage.messages = [];

  await pressRole('button', 'Retry');

  expect(environment.mapPage.listPayloads('retryMissingTiles')).toHaveLength(1);
});

it('offers no sector for a blank area far from all of them', async () => {
  const environment = await renderMap();
  await centerMap(environment, [-62.82, 48.42]);

  await sendFromPage(environment, 'coverageChanged', 'missing');

  expect(screen.getByText('This area isn’t on this phone')).toBeVisible();
  expect(screen.queryByText(/Download this sector/)).toBeNull();
});

it('says that the map is loading while tiles are slow', async () => {
  await sendFromPage(await renderMap(), 'coverageChanged', 'loading');

  expect(screen.getByText('Loading the map')).toBeVisible();
});

it.each([
  ['the range has no map', { range: buildRange() }, 'No map yet'],
  ['the server has no range', { range: null }, 'No map yet'],
  ['/range fails', 500, 'This didn’t load'],
])('explains the absence of a map when %s', async (_description, response, expectedTitle) => {
  await renderMap({ responses: { '/range': response } });

  expect(screen.getByText(expectedTitle)).toBeVisible();
});
