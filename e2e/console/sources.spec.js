import { expect, test } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { openApp } from '../support/app';
import { clickButton, MARKUP, openConsole } from '../support/console';

const STAND_IN_URL = `${API_URL}/dev/external`;

async function fillSourceForm(page, standInPath) {
  await page.getByLabel('Name', { exact: true }).fill(MARKUP);
  await page.getByLabel('Latitude').fill('48,55');
  await page.getByLabel('Longitude').fill('-63.01');
  await page.getByLabel('Address (URL)').fill(`${STAND_IN_URL}/${standInPath}`);
}

/** Waits for the API's response cache to expire. */
function pollResource(page, resource, key) {
  return expect.poll(async () => {
    const body = await (await page.request.get(`${API_URL}/${resource}`)).json();
    return body[resource].map((item) => item[key]);
  });
}

async function deleteSource(page, resource) {
  await page.goto(`${API_URL}/console/${resource}/`);
  await page.locator('.card', { hasText: MARKUP }).getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(MARKUP);
  await clickButton(page, 'Delete');
  await clickButton(page, 'Confirm');
  await pollResource(page, resource, 'name').not.toContain(MARKUP);
}

test('a tested and saved webcam appears in the app', async ({ page }) => {
  await openConsole(page, 'webcams/');
  await page.getByRole('link', { name: 'Add a webcam' }).click();
  await fillSourceForm(page, 'webcams/boree/latest.jpg');
  await clickButton(page, 'Test');
  await expect(page.locator('#preview img')).toBeVisible();
  await clickButton(page, 'Save');
  await pollResource(page, 'webcams', 'name').toContain(MARKUP);

  await openApp(page, { path: 'webcams' });

  await expect(page.getByText(MARKUP, { exact: true })).toBeVisible();
  await deleteSource(page, 'webcams');
});

test('a station whose settings the test corrected appears in the app', async ({ page }) => {
  await openConsole(page, 'stations/new');
  await fillSourceForm(page, 'loggers/Boree_Min15.dat');
  await page.getByLabel('Elevation').fill('1250');
  await clickButton(page, 'Test');
  await expect(page.locator('#preview')).toContainText('Set the logger’s UTC offset.');
  await page.getByLabel('UTC offset').fill('-5');
  await page.getByRole('combobox', { name: 'Snow depth Column' }).fill('SR50_Depth');
  await clickButton(page, 'Test');
  await expect(page.getByText('Column SR50_Depth, read in m')).toBeVisible();
  await clickButton(page, 'Save');
  await pollResource(page, 'stations', 'name').toContain(MARKUP);

  await openApp(page, { path: 'stations' });

  await expect(page.getByText(MARKUP, { exact: true }).last()).toBeVisible();
  await deleteSource(page, 'stations');
});

test('an unreachable webcam is saved only after a confirmation', async ({ page }) => {
  await openConsole(page, 'webcams/new');
  await fillSourceForm(page, 'webcams/unknown/latest.jpg');
  await clickButton(page, 'Save');
  await expect(page.locator('#preview')).toContainText('HTTP status 404');

  await clickButton(page, 'Save anyway');
  await clickButton(page, 'Confirm');

  await expect(page.locator('.card', { hasText: MARKUP })).toContainText('Not read yet');
  await deleteSource(page, 'webcams');
});

test('a hidden report leaves the API until it is shown again', async ({ page }) => {
  const title = 'Soft turns in Moose Glades';
  const report = page.getByRole('listitem').filter({ hasText: title });
  await openConsole(page, 'feeds/');

  await clickButton(report, 'Hide');
  await pollResource(page, 'reports', 'title').not.toContain(title);

  await clickButton(report, 'Show');
  await pollResource(page, 'reports', 'title').toContain(title);
});
