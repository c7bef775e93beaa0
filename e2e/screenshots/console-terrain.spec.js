import { Buffer } from 'node:buffer';

import { expect } from '@playwright/test';

import { captureConsolePage } from '../support/console';
import {
  createRectangleFile,
  runWorkerDuringTests,
  submitUpload,
  waitForPreviewMap,
} from '../support/terrain';

const PATHS_BY_NAME = {
  sectors: 'sectors/',
  sector: 'sectors/boree',
  ates: 'ates/',
  terrain: 'terrain/',
};

runWorkerDuringTests();

async function previewUpload(page, file) {
  await submitUpload(page, file);
  await expect(page.locator('#changes')).toBeVisible();
  await waitForPreviewMap(page);
}

captureConsolePage('terrain-build-failed', async ({ page, openPage }) => {
  await openPage('terrain/');
  await submitUpload(page, {
    name: 'lidar.tif',
    mimeType: 'image/tiff',
    buffer: Buffer.from('II'),
  });
  await page.locator('#confirm-dialog [value=confirmed]').click();
  await expect(page.locator('#build a')).toBeVisible();
});

captureConsolePage('sector-build', async ({ page, openPage }) => {
  await openPage('sectors/');
  await submitUpload(page, 'dev/sample-range/sectors.geojson');
  await page.locator('.page-header button').click();
  await expect(page.locator('#build :is(progress:not([value="0"]), a)')).toBeVisible();
});

for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
  captureConsolePage(name, async ({ page, openPage }) => {
    await openPage(path);
    await waitForPreviewMap(page);
  });
}

captureConsolePage('sectors-preview', async ({ page, openPage }) => {
  await openPage('sectors/');
  await previewUpload(
    page,
    createRectangleFile(
      { name: 'Mont Frimas', bounds: [-63.15, 48.49, -63.04, 48.575] },
      { name: 'Plateau de l’Est', bounds: [-62.88, 48.58, -62.84, 48.64] },
    ),
  );
});

captureConsolePage('ates-preview', async ({ page, openPage }) => {
  await openPage('ates/');
  await page.locator('#name').fill('Monts Boréaux');
  await previewUpload(
    page,
    createRectangleFile(
      { rating: 'complex', bounds: [-63.02, 48.595, -62.97, 48.615] },
      { rating: 'challenging', bounds: [-63.02, 48.58, -62.97, 48.595] },
    ),
  );
});

captureConsolePage('ates-refused', async ({ page, openPage }) => {
  await openPage('ates/');
  await submitUpload(page, createRectangleFile({ rating: 4, bounds: [-63, 48.5, -62.9, 48.6] }));
  await expect(page.locator('#form .field-error')).toBeVisible();
  await waitForPreviewMap(page);
});
