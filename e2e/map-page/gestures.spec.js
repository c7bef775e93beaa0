import { expect, test } from '@playwright/test';

import { createFeature } from '../../domain/geoJson';
import { createPinFeatures } from '../../domain/mapFeatures';
import { waitForMapIdle } from '../support/mapPage';
import { CIRQUE_CAMERA, openSampleMap, startSampleMap } from '../support/sampleMap';

const CENTER = { x: 195, y: 422 };
// Runs from west to east through the centre of the viewport.
const LINE = {
  type: 'LineString',
  coordinates: [
    [-63.012, 48.6],
    [-62.994, 48.6],
  ],
};

const pollPayload = (channel, type) => expect.poll(() => channel.getLastPayload(type));
const matchPoint = (point) => point.map((degrees) => expect.closeTo(degrees, 4));

async function showRoutes(page, routeIds, pins = []) {
  const channel = await startSampleMap(page);
  const features = routeIds.map((id) => createFeature(LINE, { type: 'route', id, kind: 'ascent' }));
  channel.sendNotification('setFeatures', { sourceId: 'routes', features });
  channel.sendNotification('setFeatures', { sourceId: 'pins', features: pins });
  await waitForMapIdle(page);
  return channel;
}

for (const [offsetPixels, targets] of [
  [22, [{ type: 'route', id: 'first' }]],
  [40, []],
]) {
  test(`finds ${targets.length} routes for a tap ${offsetPixels} px from a line`, async ({
    page,
  }) => {
    const channel = await showRoutes(page, ['first']);

    await page.touchscreen.tap(CENTER.x, CENTER.y + offsetPixels);

    await pollPayload(channel, 'tapped').toEqual({ targets });
  });
}

test('reports each of two overlapping routes once', async ({ page }) => {
  const channel = await showRoutes(page, ['first', 'second']);

  await page.touchscreen.tap(CENTER.x, CENTER.y);

  await pollPayload(channel, 'tapped').toMatchObject({
    targets: [{ id: 'second' }, { id: 'first' }],
  });
});

test('prefers a pin to the route under it', async ({ page }) => {
  const pins = createPinFeatures({ webcam: [{ id: 'summit', point: CIRQUE_CAMERA.center }] });
  const channel = await showRoutes(page, ['first'], pins);

  await page.touchscreen.tap(CENTER.x, CENTER.y);

  await pollPayload(channel, 'tapped').toEqual({ targets: [{ type: 'webcam', id: 'summit' }] });
});

test('reports the point of a long press', async ({ page, context }) => {
  const channel = await openSampleMap(page);
  const devTools = await context.newCDPSession(page);

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [CENTER] });

  await pollPayload(channel, 'longPressed').toEqual({ point: matchPoint(CIRQUE_CAMERA.center) });
});

test('zooms to the position when follow mode starts', async ({ page }) => {
  const channel = await startSampleMap(page);

  channel.sendNotification('followPoint', [-63.01, 48.61]);

  await pollPayload(channel, 'cameraChanged').toMatchObject({
    center: matchPoint([-63.01, 48.61]),
    zoom: 14,
  });
});

test('interrupts follow mode on a pan', async ({ page }) => {
  const channel = await openSampleMap(page);
  let interruptionCount = 0;
  channel.subscribe('followInterrupted', () => (interruptionCount += 1));

  await page.mouse.move(CENTER.x, CENTER.y);
  await page.mouse.down();
  await page.mouse.move(CENTER.x + 60, CENTER.y, { steps: 2 });

  await expect.poll(() => interruptionCount).toBe(1);
});

test('turns north on request', async ({ page }) => {
  const channel = await openSampleMap(page, { camera: { ...CIRQUE_CAMERA, bearing: 40 } });
  await pollPayload(channel, 'bearingChanged').toBe(40);

  channel.sendNotification('resetNorth');

  await pollPayload(channel, 'bearingChanged').toBe(0);
});

test('levels a tilted camera on leaving 3D', async ({ page }) => {
  const channel = await startSampleMap(page, { camera: { ...CIRQUE_CAMERA, pitch: 50 } });

  channel.sendNotification('set3d', false);

  await pollPayload(channel, 'cameraChanged').toMatchObject({ pitch: 0 });
});

test('reports 3.16 m a pixel at zoom 14 and latitude 48.6', async ({ page }) => {
  const channel = await startSampleMap(page, { camera: { ...CIRQUE_CAMERA, zoom: 14 } });

  await pollPayload(channel, 'scaleChanged').toBe(3.16);
});
