import { expect, test } from '@playwright/test';

import { openApp, setSwitchValues } from '../support/app';

test('shows the server’s bulletin again after an offline restart', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Read the full bulletin' }).click();

  await setSwitchValues(page, { isOffline: true });
  await page.reload();

  await expect(page.getByText('Offline · Saved at').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Wind slab', exact: true })).toBeVisible();
});

/** Records the topmost loaded webcam image at each animation frame, or null if there is none. */
function recordVisibleImages() {
  globalThis.visibleImageUrls = new Set();
  function recordImage() {
    const images = document.querySelectorAll('[aria-label^="Mont Frimas webcam"] img');
    const visibleImage = [...images].findLast((image) => image.complete && image.naturalWidth > 0);
    globalThis.visibleImageUrls.add(visibleImage?.src ?? null);
    requestAnimationFrame(recordImage);
  }
  recordImage();
}

test('plays a webcam’s history without a blank frame', async ({ page }) => {
  await openApp(page, { path: 'webcams/frimas', isSubscriber: true });
  const image = page.getByRole('button', { name: 'Mont Frimas webcam' }).locator('img');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  await page.waitForLoadState('networkidle');
  await page.evaluate(recordVisibleImages);

  await page.getByRole('button', { name: 'Play the last 24 hours' }).click();
  await page.waitForFunction(() => globalThis.visibleImageUrls.size >= 8);

  expect(await page.evaluate(() => [...globalThis.visibleImageUrls])).not.toContain(null);
});

test('shows a station’s values while a finger rests on a chart', async ({ page }) => {
  await openApp(page, { path: 'stations/col-boree', isSubscriber: true });
  const readout = page.getByText(/km\/h from \w+, gusts/);

  await page.getByRole('img', { name: 'Wind and gusts' }).hover();
  await page.mouse.down();
  await expect(readout).toBeVisible();

  await page.mouse.up();
  await expect(readout).toBeHidden();
});
