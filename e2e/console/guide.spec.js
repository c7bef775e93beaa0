import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { MARKUP, openConsole, waitForApiText } from '../support/console';

const PHOTO_PATH = 'dev/sample-range/webcams/boree/12.webp';
// A body with an HTML image is refused, with a message that shows the Markdown syntax.
const BODY_MARKUP = MARKUP.replace('<img', '<iframe');

test('publishes a page with an image, and its markup stays text in the app', async ({ page }) => {
  await openConsole(page, 'guide/');
  await page.getByRole('link', { name: 'Add a page' }).first().click();
  await page.locator('#title_en').fill(`Title ${MARKUP}`);
  await page.locator('#body_en').fill(`## Approach\n\nText ${BODY_MARKUP}`);
  await page.locator('#photo-upload-input').setInputFiles(PHOTO_PATH);
  const preview = page.locator('#preview-en');
  await expect(preview.locator('img')).toBeVisible();
  await expect(preview.getByRole('heading', { name: 'Approach' })).toBeVisible();
  await expect(preview).toContainText(`Text ${BODY_MARKUP}`);

  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(`Title ${MARKUP}`);
  const pageId = page.url().split('/').at(-2);
  await waitForApiText(page, '/guide', pageId);
  await openApp(page, { path: `guide/pages/${pageId}` });

  await expect(page.getByText(`Title ${MARKUP}`).last()).toBeVisible();
  await expect(page.getByText(`Text ${BODY_MARKUP}`)).toBeVisible();
  await expect(page.getByLabel('Image').locator('img')).toBeVisible();
  await expect(page.locator('#injected')).toHaveCount(0);
});

test('inserts a library photo after the cursor, only in a language with text', async ({ page }) => {
  await openConsole(page, 'guide/pages/new');
  await page.locator('#body_fr').fill('Premier\nSecond');
  await page.keyboard.press('ArrowUp');

  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await page.locator('#photo-picker .photo-grid button').first().click();

  await expect(page.locator('#body_fr')).toHaveValue(/^Premier\n\n!\[.*\]\(\S+\)\n\nSecond$/);
  await expect(page.locator('#body_en')).toHaveValue('');
});

test('moves a page down', async ({ page }) => {
  await openConsole(page, 'guide/');
  const pageLinks = page.locator('#chapters li a');
  const title = await pageLinks.first().textContent();

  await page
    .getByRole('listitem')
    .getByRole('button', { name: `Move “${title}” down` })
    .click();

  await expect(pageLinks.nth(1)).toHaveText(title);
});
