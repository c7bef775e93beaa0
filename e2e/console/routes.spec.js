import { expect, test } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { openApp } from '../support/app';
import { clickButton, MARKUP, openConsole, openSecondConsole } from '../support/console';
import { buildGpxFile, uploadLineFile } from '../support/consoleRoutes';
import { waitForPreviewMap } from '../support/terrain';

const PHOTO_PATH = 'dev/sample-range/webcams/frimas/12.webp';
const OTHER_PHOTO_PATH = 'dev/sample-range/webcams/boree/12.webp';

async function createDraft(page, name) {
  await openConsole(page, 'routes/new');
  await uploadLineFile(page, buildGpxFile([name]));
  await page.waitForURL('**/edit');
}

async function listPublishedIds(page) {
  const { routes } = await (await page.request.get('/routes')).json();
  return routes.map(({ id }) => id);
}

test('a published route shows in the app, with its photo and its markup as text', async ({
  page,
}) => {
  await createDraft(page, 'Markup');
  const routeId = page.url().split('/').at(-2);
  await page.getByLabel('Name, English').fill(`Name ${MARKUP}`);
  await page.getByLabel('Characteristics, English').fill(`Text ${MARKUP}`);
  await page.getByRole('radio', { name: 'Complex' }).check();
  await page.getByRole('radio', { name: '3' }).check();
  await page.locator('#photo-upload-input').setInputFiles(PHOTO_PATH);
  await page.getByLabel('Caption, English').fill(`Caption ${MARKUP}`);

  await clickButton(page, 'Publish');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(`Name ${MARKUP}`);
  await waitForPreviewMap(page);
  await expect(page.locator('#injected')).toHaveCount(0);
  await expect.poll(() => listPublishedIds(page)).toContain(routeId);
  await openApp(page, { path: `routes/${routeId}`, isSubscriber: true });
  await expect(page.getByText(`Name ${MARKUP}`).last()).toBeVisible();
  await expect(page.getByText(`Text ${MARKUP}`)).toBeVisible();
  await page.getByLabel(`Caption ${MARKUP}`).first().click();
  await expect(page.getByText(`Caption ${MARKUP}`).last()).toBeVisible();
  await expect(page.locator('#injected')).toHaveCount(0);

  await openConsole(page, `routes/${routeId}/edit`);
  await clickButton(page, 'Unpublish');
  await clickButton(page, 'Confirm');
  await expect.poll(() => listPublishedIds(page)).not.toContain(routeId);
});

test('the chosen line of a file becomes the draft', async ({ page }) => {
  await openConsole(page, 'routes/new');
  await uploadLineFile(page, buildGpxFile(['Morning', 'Afternoon']));

  await page.getByRole('radio', { name: 'Afternoon' }).check();
  await clickButton(page, 'Use this line');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Afternoon');
});

test('a rejected form keeps its photos, their order and their captions', async ({ page }) => {
  await createDraft(page, 'Unrated');
  const captions = page.getByLabel('Caption, English');
  await page.locator('#photo-upload-input').setInputFiles(OTHER_PHOTO_PATH);
  await captions.fill('Uploaded');
  await clickButton(page, 'Choose from the library');
  await page.getByLabel('Search captions').fill('lievre');
  await page.getByRole('button', { name: 'Hare' }).first().click();
  await captions.nth(1).fill('From the library');
  await clickButton(page.locator('.route-photo').last(), 'Move up');

  await clickButton(page, 'Publish');

  await expect(page.getByText('Nothing was saved')).toBeVisible();
  await expect(captions.first()).toHaveValue('From the library');
  await expect(captions.last()).toHaveValue('Uploaded');
});

test('the proposed cells can be restored', async ({ page }) => {
  await createDraft(page, 'Rose');
  const cell = page.getByRole('group', { name: 'On the route' }).getByLabel('NE, Alpine');
  const isProposed = await cell.isChecked();
  await cell.setChecked(!isProposed);

  await clickButton(page, 'Restore the proposal');

  await expect(cell).toBeChecked({ checked: isProposed });
});

test('another editor sees a new draft in the list without reloading', async ({ page, browser }) => {
  const otherPage = await openSecondConsole(browser, 'routes/?query=live');

  await createDraft(page, 'Live');

  await expect(otherPage.getByRole('link', { name: 'Live' }).first()).toBeVisible();
  await otherPage.close();
});

test('the map requests nothing from another host', async ({ page }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openConsole(page, 'routes/hare-uptrack/edit');
  await waitForPreviewMap(page);

  expect([...origins]).toEqual([API_URL]);
});

for (const urlPattern of ['**/*.pmtiles', '**/ates']) {
  test(`the map says so when ${urlPattern} fails`, async ({ page }) => {
    await page.route(urlPattern, (route) => route.fulfill({ status: 500 }));

    await openConsole(page, 'routes/hare-uptrack/edit');

    await expect(page.getByText('Part of the map could not be drawn')).toBeVisible();
  });
}

test('a refused file does not cancel the other photos of an upload', async ({ page }) => {
  await openConsole(page, 'photos/?query=glacier');
  const files = [
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') },
    { name: 'page.png', mimeType: 'image/png', buffer: await page.screenshot() },
  ];

  await page.locator('#photo-upload-input').setInputFiles(files);

  await expect(page.locator('.photo-grid a').first()).toContainText('No caption');
  await expect(page.getByText('Photo notes.jpg: The file is not a JPEG')).toBeVisible();
});
