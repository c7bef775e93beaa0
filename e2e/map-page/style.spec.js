/* global mapPage */

import { expect, test } from '@playwright/test';

import { createFeature } from '../../domain/geoJson';
import { createPinFeatures, createPositionFeatures } from '../../domain/mapFeatures';
import {
  countRenderedFeatures,
  listRenderedFeatures,
  listRenderedSymbols,
  moveMap,
  waitForMapIdle,
} from '../support/mapPage';
import { CIRQUE_CAMERA, openSampleMap, startSampleMap } from '../support/sampleMap';

const LINE = {
  type: 'LineString',
  coordinates: [
    [-63.012, 48.6],
    [-62.994, 48.6],
  ],
};

async function listValues(page, layerId, propertyName) {
  const features = await listRenderedFeatures(page, layerId);
  return [...new Set(features.map((properties) => properties[propertyName]))].sort();
}

async function showFeatures(page, sourceId, features, options) {
  const channel = await startSampleMap(page, options);
  channel.sendNotification('setFeatures', { sourceId, features });
  await waitForMapIdle(page);
}

test('names the sectors, and no routes, at a low zoom', async ({ page }) => {
  await openSampleMap(page, { camera: { ...CIRQUE_CAMERA, zoom: 10 } });

  expect(await listRenderedSymbols(page, 'sector-label')).toContain('Grands Cirques');
  expect(await listRenderedSymbols(page, 'route-label')).toEqual([]);
});

test('gives routes their names and arrows at a high zoom', async ({ page }) => {
  await openSampleMap(page, { camera: { ...CIRQUE_CAMERA, zoom: 14 } });

  expect(await listRenderedSymbols(page, 'route-label')).toContain('Raven Bowl');
  expect(await listRenderedSymbols(page, 'route-arrow', 'icon-image')).toContain('arrow-descent');
});

test('adds the 20 m contours as the zoom grows', async ({ page }) => {
  await openSampleMap(page, { camera: { ...CIRQUE_CAMERA, zoom: 10 } });
  expect(await listValues(page, 'contour', 'is_index')).toEqual([true]);

  await moveMap(page, { zoom: 14 });

  expect(await listValues(page, 'contour', 'ele')).toContain(820);
});

test('labels peaks and contours in feet in imperial units', async ({ page }) => {
  const channel = await openSampleMap(page);

  channel.sendNotification('setDisplay', { elevationFactor: 1 / 0.3048, elevationSymbol: 'ft' });
  await waitForMapIdle(page);

  expect(await listRenderedSymbols(page, 'peak')).toContain('Mont des Cirques\n4,003\u00A0ft');
  expect(await listRenderedSymbols(page, 'contour-label')).toContain('2,625\u00A0ft');
});

test('draws the ATES classes only under their overlay', async ({ page }) => {
  const channel = await openSampleMap(page);
  expect(await listValues(page, 'ates-zone', 'rating')).toEqual([
    'challenging',
    'complex',
    'simple',
  ]);

  channel.sendNotification('setDisplay', { overlay: 'slope' });

  await expect.poll(() => countRenderedFeatures(page, 'ates-zone')).toBe(0);
});

test('hides the descents, except the selected one', async ({ page }) => {
  await openSampleMap(page, {
    display: { hiddenLayers: ['descent'], selectedRouteId: 'raven-couloir' },
  });

  expect(await listValues(page, 'route', 'kind')).toEqual(['ascent']);
  expect(await listValues(page, 'selected-route', 'id')).toEqual(['raven-couloir']);
});

test('hides the pins of a hidden layer', async ({ page }) => {
  const records = [{ id: '1', point: CIRQUE_CAMERA.center }];
  const pins = createPinFeatures({ webcam: records, station: records });

  await showFeatures(page, 'pins', pins, { display: { hiddenLayers: ['webcam'] } });

  expect(await listValues(page, 'pin', 'type')).toEqual(['station']);
});

test('marks a closed route in place of its arrows', async ({ page }) => {
  await showFeatures(page, 'routes', [createFeature(LINE, { kind: 'descent', isClosed: true })]);

  expect(await listRenderedSymbols(page, 'route-closure', 'icon-image')).toContain('closed');
  expect(await countRenderedFeatures(page, 'route-arrow')).toBe(0);
});

test('draws markup in a route’s name as text', async ({ page }) => {
  const name = `</script><b>"{id}'\\`;

  await showFeatures(page, 'routes', [createFeature(LINE, { kind: 'descent', name })]);

  expect(await listRenderedSymbols(page, 'route-label')).toContain(name);
  await expect(page.locator('b')).toHaveCount(0);
});

test('gives a stale fix a marker of its own', async ({ page }) => {
  const fix = { point: CIRQUE_CAMERA.center, accuracyMeters: 8 };

  await showFeatures(page, 'position', createPositionFeatures(fix, 'stale'));

  expect(await countRenderedFeatures(page, 'stale-position')).toBe(1);
  expect(await countRenderedFeatures(page, 'position')).toBe(0);
});

test('draws an accuracy of 316 m as a halo of 100 px at zoom 14', async ({ page }) => {
  const fix = { point: CIRQUE_CAMERA.center, accuracyMeters: 316 };
  const camera = { ...CIRQUE_CAMERA, zoom: 14 };

  await showFeatures(page, 'position', createPositionFeatures(fix, 'inaccurate'), { camera });

  const radiusPixels = await page.evaluate(
    () =>
      mapPage.map.queryRenderedFeatures({ layers: ['position-halo'] })[0].layer.paint[
        'circle-radius'
      ],
  );
  expect(radiusPixels).toBeCloseTo(100, 0);
});
