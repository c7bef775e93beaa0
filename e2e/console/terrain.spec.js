import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { clickButton, MARKUP, openConsole, openSecondConsole } from '../support/console';
import {
  createRectangleFile,
  runWorkerDuringTests,
  submitUpload,
  waitForPreviewMap,
} from '../support/terrain';

// The sample range's unrated north-west corner.
const CORNER_BOUNDS = [-63.16, 48.636, -63.145, 48.644];

runWorkerDuringTests();

async function waitForBuild(page) {
  await expect(page.locator('#build h2')).toHaveText('The build is finished', { timeout: 240_000 });
}

async function fetchRatings(request, areaName) {
  const { zones } = await (await request.get('/ates')).json();
  return zones.filter((zone) => zone.area === areaName).map((zone) => zone.rating);
}

test('a previewed sector is built and offered in the app', async ({ page }) => {
  await openConsole(page, 'sectors/');
  await submitUpload(
    page,
    createRectangleFile({ bounds: CORNER_BOUNDS, id: 'corner', name: MARKUP }),
  );
  await expect(page.locator('#changes li')).toHaveText(`${MARKUP} New sector`);
  await waitForPreviewMap(page);

  await clickButton(page, 'Publish');

  await waitForBuild(page);
  // The API caches its responses for a few seconds.
  await expect.poll(async () => (await page.request.get('/sectors')).text()).toContain('corner');
  await openApp(page, { path: 'offline-maps' });
  await expect(page.getByText(MARKUP, { exact: true })).toBeVisible();

  await page.goto('/console/sectors/corner');
  await clickButton(page, 'Delete');
  await clickButton(page, 'Confirm');
  await expect(page.getByText('The sector is deleted.')).toBeVisible();
});

test('previewed ATES zones are published, then deleted', async ({ page, request }) => {
  await openConsole(page, 'ates/');
  await page.getByLabel('Area name').fill(MARKUP);
  await submitUpload(page, createRectangleFile({ bounds: CORNER_BOUNDS, rating: 'complex' }));
  await expect(page.locator('#changes li')).toContainText('Not rated → Complex');

  await clickButton(page, 'Publish');
  await expect.poll(() => fetchRatings(request, MARKUP)).toEqual(['complex']);

  await clickButton(page.locator('#areas li', { hasText: MARKUP }), 'Delete');
  await clickButton(page, 'Confirm');
  await expect.poll(() => fetchRatings(request, MARKUP)).toEqual([]);
});

test('a second editor follows a terrain build live', async ({ page, browser }) => {
  test.slow();
  const secondPage = await openSecondConsole(browser, 'terrain/');
  const latestBuild = secondPage.locator('#builds li').first();
  await openConsole(page, 'terrain/');

  await submitUpload(page, 'dev/sample-range/elevation.tif');
  await clickButton(page, 'Confirm');

  await expect(latestBuild).toContainText(/elevation\.tif.*\d+%/s);
  await waitForBuild(page);
  await expect(latestBuild).toContainText('Finished');
  await secondPage.close();
});
