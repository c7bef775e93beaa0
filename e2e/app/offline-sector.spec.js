import { expect, test } from '@playwright/test';

import { API_URL, PREVIEW_URL } from '../support/addresses';
import { openApp, setSwitchValues } from '../support/app';
import { getMapFrame, listRenderedFeatures, moveMap } from '../support/mapPage';

const CAMERAS_IN_SECTOR = [
  { center: [-63.005, 48.605], zoom: 14 },
  { center: [-62.98, 48.6], zoom: 13 },
];
const CAMERA_OUTSIDE_SECTOR = { center: [-62.89, 48.52], zoom: 14 };

async function expectLocalImage(page) {
  const image = page.locator('img[src^="blob:"]').filter({ visible: true }).first();
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
  await expect(page.getByLabel('Image unavailable')).toHaveCount(0);
}

test('a downloaded sector works after a restart in airplane mode', async ({ page }) => {
  const restartAt = (path) => page.goto(`${PREVIEW_URL}/${path}`);

  await test.step('download one sector and open nothing else', async () => {
    await openApp(page, { path: 'offline-maps', isSubscriber: true });
    await page.getByRole('button', { name: 'Download Grands Cirques' }).click();
    await expect(page.getByText('Ready', { exact: true })).toBeVisible();
    await setSwitchValues(page, { isOffline: true });
    // The switch does not stop the browser's own image requests.
    await page.route(`${API_URL}/**`, (route) => route.abort());
  });

  await test.step('the bulletin is stored', async () => {
    await restartAt('');
    await expect(page.getByRole('button', { name: 'Read the full bulletin' })).toBeVisible();
  });

  await test.step('a route has its photos', async () => {
    await restartAt('routes/raven-couloir');
    await expectLocalImage(page);
  });

  await test.step('the guidebook has its images', async () => {
    await restartAt('guide/pages/terrain_wind');
    await expectLocalImage(page);
    await expect(page.locator('img[src^="blob:"]')).toHaveCount(2);
  });

  await test.step('the map draws tiles, zones and routes within the sector', async () => {
    await restartAt('map');
    const mapFrame = await getMapFrame(page);
    for (const camera of CAMERAS_IN_SECTOR) {
      await moveMap(mapFrame, camera);
      for (const layerId of ['contour', 'ates-zone', 'route-descent']) {
        await expect.poll(() => listRenderedFeatures(mapFrame, layerId), layerId).not.toEqual([]);
      }
      expect(await listRenderedFeatures(mapFrame, 'missing-tile')).toEqual([]);
    }
  });

  await test.step('outside the sector, the map shows the grid and the prompt', async () => {
    const mapFrame = await getMapFrame(page);
    await moveMap(mapFrame, CAMERA_OUTSIDE_SECTOR);
    expect(await listRenderedFeatures(mapFrame, 'missing-tile')).not.toEqual([]);
    await expect(page.getByText('Collines du Suroît isn’t on this phone')).toBeVisible();
  });

  await test.step('the prompt queues a download that runs on reconnect', async () => {
    await page.getByRole('button', { name: 'Download this sector' }).click();
    await page.unrouteAll();
    await setSwitchValues(page, { isOffline: false });
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Offline maps' }).click();
    await expect(page.getByRole('button', { name: /Collines du Suroît.*Ready/ })).toBeVisible();
  });
});
