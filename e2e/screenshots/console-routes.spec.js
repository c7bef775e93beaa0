import { expect } from '@playwright/test';

import { captureConsolePage } from '../support/console';
import { buildGpxFile, uploadLineFile } from '../support/consoleRoutes';
import { waitForPreviewMap } from '../support/terrain';

captureConsolePage('routes', 'routes/');
captureConsolePage('routes-no-results', 'routes/?query=glacier');
captureConsolePage('route-upload', 'routes/new');

captureConsolePage('route-upload-refused', async ({ page, openPage }) => {
  await openPage('routes/new');
  await uploadLineFile(page, buildGpxFile([]));
  await expect(page.locator('#file-messages .field-error')).toBeVisible();
});

captureConsolePage('route-line-choice', async ({ page, openPage }) => {
  await openPage('routes/new');
  await uploadLineFile(page, buildGpxFile(['Track 1', 'Track 2', 'Track 3']));
  await waitForPreviewMap(page);
});

captureConsolePage('route-line-replacement', async ({ page, openPage }) => {
  await openPage('routes/hare-uptrack/line');
  await uploadLineFile(page, buildGpxFile(['Track 1']));
  await waitForPreviewMap(page);
});

captureConsolePage('route-form', async ({ page, openPage }) => {
  await openPage('routes/?query=couloir');
  await page.locator('tbody a').first().click();
  await waitForPreviewMap(page);
});

captureConsolePage('route-form-rejected', async ({ page, openPage }) => {
  await openPage('routes/new');
  await uploadLineFile(page, buildGpxFile(['Track 1']));
  await page.locator('button[name="publish"]').click();
  await expect(page.locator('#ates-messages')).toBeVisible();
  await waitForPreviewMap(page);
});

captureConsolePage('route-photo-picker', async ({ page, openPage }) => {
  await openPage('routes/hare-uptrack/edit');
  await waitForPreviewMap(page);
  await page.locator('#photo-choice-button').click();
  await expect(page.locator('#photo-picker img').last()).toHaveJSProperty('complete', true);
});

captureConsolePage('photos', 'photos/');

captureConsolePage('photo', async ({ page, openPage }) => {
  await openPage('photos/');
  await page.locator('.photo-grid a').first().click();
  await expect(page.locator('.photo-full')).toHaveJSProperty('complete', true);
});
