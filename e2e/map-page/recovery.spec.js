// These tests run the page inside the app, which must detect the failure and replace the page.

/* global mapPage */

import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import {
  countRenderedFeatures,
  getMapFrame,
  listRenderedSymbols,
  moveMap,
} from '../support/mapPage';
import { CIRQUE_CAMERA } from '../support/sampleMap';

function recordWorkers() {
  window.workers = [];
  window.Worker = class extends Worker {
    constructor(...workerArguments) {
      super(...workerArguments);
      window.workers.push(this);
    }
  };
}

async function openSelectedRoute(page) {
  await openApp(page, { path: 'map?routeId=raven-couloir' });
  await page.getByText('Raven Couloir').waitFor();
  const mapFrame = await getMapFrame(page);
  await moveMap(mapFrame, { ...CIRQUE_CAMERA, bearing: 20 });
  return mapFrame;
}

async function getReplacementFrame(page, mapFrame) {
  await expect.poll(() => mapFrame.isDetached()).toBe(true);
  return getMapFrame(page);
}

test('loads tiles again after the workers were terminated while hidden', async ({ page }) => {
  await page.addInitScript(recordWorkers);
  const mapFrame = await openSelectedRoute(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await mapFrame.evaluate(() => window.workers.forEach((worker) => worker.terminate()));

  await page.getByRole('tab', { name: 'Map' }).click();

  const newFrame = await getReplacementFrame(page, mapFrame);
  await moveMap(newFrame, { center: [-62.972, 48.606] });
  expect(await listRenderedSymbols(newFrame, 'peak')).toContain('Le Dôme\n1,198\u00A0m');
});

test('returns with its camera and selection after the WebGL context is lost', async ({ page }) => {
  const mapFrame = await openSelectedRoute(page);

  await mapFrame.evaluate(() =>
    mapPage.map.getCanvas().getContext('webgl2').getExtension('WEBGL_lose_context').loseContext(),
  );

  const newFrame = await getReplacementFrame(page, mapFrame);
  expect(await newFrame.evaluate(() => [mapPage.map.getZoom(), mapPage.map.getBearing()])).toEqual([
    expect.closeTo(13.4),
    expect.closeTo(20),
  ]);
  await expect.poll(() => countRenderedFeatures(newFrame, 'selected-route')).toBeGreaterThan(0);
});
