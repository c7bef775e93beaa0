import { Buffer } from 'node:buffer';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, test } from '@playwright/test';

import { createFeatureCollection, createPolygonFeature } from '../../domain/geoJson';
import { getBoundsRing } from '../../domain/geometry';
import { API_PORT, getDatabaseUrl } from './addresses';

const WORKER_ARGUMENTS =
  '-P server run python -m celery --app dev.server.worker --quiet worker --pool solo';

/** Runs a Celery worker, without beat, during the tests of the calling file. */
export function runWorkerDuringTests() {
  let worker;
  let workerExit;
  test.beforeAll(() => {
    worker = spawn('poetry', WORKER_ARGUMENTS.split(' '), {
      env: { ...process.env, API_PORT, DATABASE_URL: getDatabaseUrl() },
      stdio: 'ignore',
    });
    workerExit = once(worker, 'exit');
  });
  test.afterAll(async () => {
    worker.kill();
    await workerExit;
  });
}

/** Each rectangle is { bounds, ...properties }. */
export function createRectangleFile(...rectangles) {
  const features = rectangles.map(({ bounds, ...properties }) =>
    createPolygonFeature([getBoundsRing(bounds)], properties),
  );
  const buffer = Buffer.from(JSON.stringify(createFeatureCollection(features)));
  return { name: 'polygons.geojson', mimeType: 'application/geo+json', buffer };
}

export async function submitUpload(page, file) {
  await page.locator('input[type=file]').first().setInputFiles(file);
  await page.locator('#form button').click();
}

export async function waitForPreviewMap(page) {
  await expect(page.locator('map-preview[aria-busy=false]')).toBeVisible({ timeout: 90_000 });
  await expect(page.locator('[data-map-error]')).toBeHidden();
}
