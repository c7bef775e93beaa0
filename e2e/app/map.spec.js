import { expect, test } from '@playwright/test';

import { getLineMidpoint } from '../../domain/geometry';
import { openApp } from '../support/app';
import { countRenderedFeatures, getMapFrame, moveMap, projectPoint } from '../support/mapPage';
import { fetchSampleJson } from '../support/sampleMap';

test('opens a route from its line on the map', async ({ page }) => {
  const { routes } = await fetchSampleJson('/routes');
  const { geometry } = routes.find(({ id }) => id === 'raven-couloir');
  const center = getLineMidpoint(geometry.coordinates);
  await openApp(page, { path: 'map' });
  const mapFrame = await getMapFrame(page);
  await moveMap(mapFrame, { center, zoom: 14 });
  await expect.poll(() => countRenderedFeatures(mapFrame, 'route')).toBeGreaterThan(0);

  const { x, y } = await projectPoint(mapFrame, center);
  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('heading', { name: 'Raven Couloir' })).toBeVisible();
});

test('moves a map that was hidden to the route that Route Detail shows', async ({ page }) => {
  await openApp(page, { path: 'map?routeId=raven-couloir' });
  await page.getByText('Raven Couloir').waitFor();
  const mapFrame = await getMapFrame(page);
  await moveMap(mapFrame, { center: [-62.88, 48.52] });
  await page.getByText('Raven Couloir').click();

  await page.getByRole('button', { name: 'Show on map' }).click();

  await expect.poll(() => countRenderedFeatures(mapFrame, 'selected-route')).toBeGreaterThan(0);
});
