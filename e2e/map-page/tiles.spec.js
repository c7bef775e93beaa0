/* global mapPage */

import { expect, test } from '@playwright/test';

import { API_URL } from '../support/addresses';
import {
  countRenderedFeatures,
  listRenderedFeatures,
  listRenderedSymbols,
  moveMap,
  waitForMapIdle,
} from '../support/mapPage';
import {
  CIRQUE_CAMERA,
  fetchSampleBytes,
  openSampleMap,
  SECTOR_EDGE_CAMERA,
  startSampleMap,
} from '../support/sampleMap';

const REMOTE_CAMERA = { center: [-62.88, 48.52], zoom: 14 };

const rejectRead = () => Promise.reject(new Error('The network is unavailable.'));
const hangRead = () => new Promise(() => {});

for (const [platform, eventTarget] of Object.entries({ iOS: 'window', Android: 'document' })) {
  test(`draws a downloaded sector and its labels from ${platform} messages alone`, async ({
    page,
  }) => {
    const requestedUrls = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    await openSampleMap(page, { eventTarget, readRemoteBytes: rejectRead });

    expect(await listRenderedSymbols(page, 'peak')).toContain('Mont des Cirques\n1,220\u00A0m');
    expect(await countRenderedFeatures(page, 'missing-tile')).toBe(0);
    expect(requestedUrls.filter((url) => !/^(blob|data):/.test(url))).toEqual([
      'https://map.invalid/',
    ]);
  });
}

test('forbids the page any request', async ({ page }) => {
  await startSampleMap(page);

  const directive = await page.evaluate(
    (url) =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) => resolve(event.violatedDirective));
        fetch(url).then(() => resolve(null), console.info);
      }),
    `${API_URL}/health`,
  );

  expect(directive).toBe('connect-src');
});

test('shows the blank grid beside a downloaded sector while offline', async ({ page }) => {
  const channel = await openSampleMap(page, {
    camera: SECTOR_EDGE_CAMERA,
    readRemoteBytes: rejectRead,
  });

  await expect.poll(() => countRenderedFeatures(page, 'missing-tile')).toBeGreaterThan(0);
  expect(channel.getLastPayload('coverageChanged')).toBe('missing');
});

test('replaces the blank grid with tiles on a retry', async ({ page }) => {
  let readRemoteBytes = rejectRead;
  const channel = await openSampleMap(page, {
    camera: REMOTE_CAMERA,
    display: { overlay: 'slope' },
    readRemoteBytes: (range) => readRemoteBytes(range),
  });

  readRemoteBytes = fetchSampleBytes;
  channel.sendNotification('retryMissingTiles');

  await expect.poll(() => channel.getLastPayload('coverageChanged')).toBe('covered');
  await waitForMapIdle(page);
  expect(await countRenderedFeatures(page, 'missing-tile')).toBe(0);
  expect(await listRenderedFeatures(page, 'contour')).toContainEqual(
    expect.objectContaining({ is_index: false }),
  );
});

test('also retries a missing tile that has left the view', async ({ page }) => {
  let readRemoteBytes = rejectRead;
  const channel = await openSampleMap(page, {
    camera: REMOTE_CAMERA,
    readRemoteBytes: (range) => readRemoteBytes(range),
  });
  await moveMap(page, CIRQUE_CAMERA);

  readRemoteBytes = fetchSampleBytes;
  channel.sendNotification('retryMissingTiles');
  await moveMap(page, REMOTE_CAMERA);

  expect(channel.getLastPayload('coverageChanged')).toBe('covered');
  expect(await countRenderedFeatures(page, 'contour')).toBeGreaterThan(0);
});

test('draws downloaded tiles while their neighbours hang', async ({ page }) => {
  await startSampleMap(page, { camera: SECTOR_EDGE_CAMERA, readRemoteBytes: hangRead });

  await expect.poll(() => countRenderedFeatures(page, 'contour')).toBeGreaterThan(0);
});

test('covers a hanging tile with the blank grid', async ({ page }) => {
  const channel = await startSampleMap(page, {
    camera: SECTOR_EDGE_CAMERA,
    readRemoteBytes: hangRead,
  });

  await expect.poll(() => countRenderedFeatures(page, 'missing-tile')).toBeGreaterThan(0);
  expect(channel.getLastPayload('coverageChanged')).toBe('loading');
});

test('draws from the server in place of a damaged sector', async ({ page }) => {
  const channel = await openSampleMap(page, {
    readStoredBytes: ({ length }) => Buffer.alloc(length),
  });

  expect(channel.getLastPayload('archiveFailed')).toEqual({ key: expect.any(String) });
  expect(await countRenderedFeatures(page, 'contour')).toBeGreaterThan(0);
});

test.describe(() => {
  // Software rendering makes each 3D pixel slow.
  test.use({ viewport: { width: 160, height: 160 } });

  test('raises a downloaded sector in 3D while offline', async ({ page }) => {
    const channel = await openSampleMap(page, { readRemoteBytes: rejectRead });

    channel.sendNotification('set3d', true);

    const getSurfaceElevation = () => mapPage.map.queryTerrainElevation([-63.0045, 48.6015]);
    await expect.poll(() => page.evaluate(getSurfaceElevation)).toBeCloseTo(800, -2);
    await expect.poll(() => channel.getLastPayload('cameraChanged').pitch).toBeCloseTo(60);
  });
});

// The expected values come from GDAL, on the sample elevation model.
for (const [description, point, expectedSample] of [
  [
    'of a 38° slope',
    [-63.0045, 48.6015],
    { elevationMeters: expect.closeTo(790, 0), slopeMinDegrees: 35 },
  ],
  [
    'of a 15° slope',
    [-63.0098, 48.6],
    { elevationMeters: expect.closeTo(1007, -1), slopeMinDegrees: 0 },
  ],
  ['outside the model', [-63.003, 48.646], { elevationMeters: null, slopeMinDegrees: null }],
]) {
  test(`samples the terrain ${description}, whatever the zoom`, async ({ page }) => {
    const channel = await startSampleMap(page, { camera: { center: point, zoom: 10 } });

    expect(await channel.sendRequest('sampleTerrain', { point })).toEqual(expectedSample);
  });
}
