import { screen } from '@testing-library/react-native';

import { buildSectorFixture } from '../../builders/sectors';
import { pressRole, pressText } from '../../support/pressElement';
import { flushUpdates, renderApp, restartApp } from '../../support/renderApp';
import { publishSectors } from '../../support/publishSectors';
import { renderOfflineMaps, renderSavedSector } from '../../support/renderOfflineMaps';

const CIRQUES = buildSectorFixture({ route_ids: ['a', 'b'] });
const FRIMAS = buildSectorFixture({ id: 'frimas', name: 'Mont Frimas' });
const SLOPE_PATH = 'downloads/files/grands-cirques-slope.pmtiles';

const advanceTime = (durationMs) => flushUpdates(() => jest.advanceTimersByTimeAsync(durationMs));

async function downloadWithFault(faultName) {
  const environment = await renderOfflineMaps([CIRQUES]);
  environment.fileServer.selectFault = () => faultName;
  await pressRole('button', 'Download Grands Cirques');
  await advanceTime(100);
  return environment;
}

it('states the route count and the size before a download', async () => {
  await renderOfflineMaps([CIRQUES]);

  expect(screen.getByText('2 routes · 9 kB')).toBeVisible();
});

it('offers no download of a sector without a map', async () => {
  await renderOfflineMaps([buildSectorFixture({ version: null })]);

  expect(screen.getByText('Map not available yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Download/ })).toBeNull();
});

it('shows the progress in bytes', async () => {
  await downloadWithFault('stall');

  expect(screen.getByText('3 kB of 9 kB · 33%')).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 33 });
});

it('says that an interrupted download waits for a connection', async () => {
  await downloadWithFault('disconnection');

  expect(screen.getByText('Waiting for a connection')).toBeVisible();
});

it('cancels a download', async () => {
  await downloadWithFault('stall');

  await pressRole('button', 'Cancel the download of Grands Cirques');

  expect(screen.queryByText('On this phone')).toBeNull();
  expect(screen.getByText(/^0 kB used/)).toBeVisible();
});

it('announces a failure', async () => {
  await downloadWithFault('serverError');

  await advanceTime(5000);

  expect(screen.getByText(/Grands Cirques couldn’t be downloaded/)).toBeOnTheScreen();
});

it('retries a failed download', async () => {
  const { fileServer } = await downloadWithFault('serverError');
  await advanceTime(5000);
  fileServer.selectFault = () => undefined;

  await pressText('Retry');

  expect(screen.getByText('Ready')).toBeVisible();
});

it('downloads all sectors', async () => {
  await renderOfflineMaps([CIRQUES, FRIMAS]);

  await pressText('Download all · 18 kB');

  expect(screen.getAllByText('Ready')).toHaveLength(2);
});

it('states the date of a saved sector and the space used', async () => {
  await renderSavedSector();

  expect(screen.getByText(/Saved Jan 13/)).toBeVisible();
  expect(screen.getByText('9 kB used · 21 GB free')).toBeVisible();
});

it.each([
  ['Keep it', /^9 kB used/],
  ['Delete', /^0 kB used/],
])('obeys "%s" in the confirmation of a deletion', async (answer, expectedUsage) => {
  await renderSavedSector();
  await pressRole('button', 'Delete Grands Cirques');

  await pressText(answer);

  expect(screen.getByText(expectedUsage)).toBeVisible();
});

describe('an update', () => {
  beforeEach(async () => {
    const environment = await renderSavedSector();
    publishSectors(environment, [buildSectorFixture({ fileSizes: { 'new.webp': 2000 } })]);
    await flushUpdates(() => environment.setTime('2027-01-13T15:00:00Z'));
  });

  it('is offered with the size of the difference', () => {
    expect(screen.getByText('Update available · 2 kB')).toBeVisible();
  });

  it('leaves the sector ready', async () => {
    await pressRole('button', 'Update Grands Cirques');

    expect(screen.getByText('Ready')).toBeVisible();
  });
});

it('finds a corrupt file without a connection', async () => {
  const { services, switches } = await renderSavedSector();
  await services.files.writeText(SLOPE_PATH, 'x'.repeat(3000));
  await flushUpdates(() => switches.setValues({ isOffline: true }));

  await pressText('Grands Cirques');
  await pressText('Check the files');

  expect(screen.getByText('Needs repair')).toBeVisible();
});

it('repairs a sector on request after the automatic repair has failed', async () => {
  const environment = await renderSavedSector();
  await environment.services.files.deleteFile(SLOPE_PATH);
  environment.fileServer.selectFault = () => 'serverError';
  await restartApp(environment, 'offline-maps');
  await advanceTime(5000);
  environment.fileServer.selectFault = () => undefined;

  await pressText('Repair');

  expect(screen.getByText('Ready')).toBeVisible();
});

it.each([
  [{ sectors: [] }, 'No sectors yet'],
  [500, 'This didn’t load'],
])('explains the response %j', async (response, expectedTitle) => {
  await renderApp({ path: 'offline-maps', responses: { '/sectors': response } });

  expect(screen.getByText(expectedTitle)).toBeVisible();
});
