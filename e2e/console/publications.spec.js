import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { confirmPublication, startDraft, typeRatings } from '../support/bulletins';
import { MARKUP, openConsole, openSecondConsole } from '../support/console';
import { tabTo } from '../support/keyboard';

/** Fills both languages of each named text, and returns the texts. */
async function fillMarkup(page, names) {
  const texts = names.map((name) => `${name} ${MARKUP}`);
  for (const [index, name] of names.entries()) {
    await page.locator(`#${name}_fr`).fill(texts[index]);
    await page.locator(`#${name}_en`).fill(texts[index]);
  }
  return texts;
}

/** The API caches a response for a few seconds. */
async function waitUntilServed(page, path, text) {
  const getBody = async () => (await page.request.get(path)).text();
  await expect.poll(getBody).toContain(JSON.stringify(text));
}

async function expectPlainTexts(page, texts) {
  for (const text of texts) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }
  await expect(page.locator('#injected')).toHaveCount(0);
}

test('shows an amendment in the app', async ({ page }) => {
  await openConsole(page, 'bulletins/');
  await startDraft(page, 'import');
  await page.getByRole('button', { name: 'Publish now' }).first().click();
  await confirmPublication(page);

  await page.getByRole('button', { name: 'Amend' }).click();
  const texts = await fillMarkup(page, ['amendment']);
  await typeRatings(page, '4');
  await page.getByRole('button', { name: 'Publish now' }).first().click();
  await confirmPublication(page);

  await waitUntilServed(page, '/bulletin', texts[0]);
  await openApp(page, { path: 'bulletin' });
  await expectPlainTexts(page, [...texts, /^High$/]);
});

test('keeps unsaved text when another editor publishes the draft', async ({ page, browser }) => {
  await openConsole(page, 'bulletins/');
  await startDraft(page, 'import');
  await page.route(page.url(), (route) => route.abort());
  await page.getByLabel('Headline, English').fill('Too late');

  const otherPage = await openSecondConsole(browser, page.url().split('/console/')[1]);
  await otherPage.getByRole('button', { name: 'Publish now' }).first().click();
  await confirmPublication(otherPage);
  await otherPage.close();
  await page.unrouteAll();

  await expect(page.getByText('this draft was published in the meantime')).toBeVisible();
  await expect(page.getByLabel('Headline, English')).toHaveValue('Too late');
});

test('shows the markup of a bulletin as text', async ({ page }) => {
  await openConsole(page, 'bulletins/');
  await startDraft(page);
  await typeRatings(page, '321221221');
  const texts = await fillMarkup(page, [
    'headline',
    'problems-0-description',
    'advice',
    'avalanche_summary',
    'snowpack_summary',
    'weather_summary',
    'special_warning',
  ]);
  await page.getByRole('button', { name: 'Publish now' }).first().click();
  await confirmPublication(page);
  await expectPlainTexts(page, texts);

  await waitUntilServed(page, '/bulletin', texts[0]);
  await openApp(page, { path: 'bulletin' });
  await expectPlainTexts(page, texts);
});

test('shows the markup of an alpine forecast as text', async ({ page }) => {
  await openConsole(page, 'alpine-forecasts/');
  const texts = await fillMarkup(page, ['summary', 'text']);
  await page.getByRole('button', { name: 'Publish the forecast' }).click();
  await expectPlainTexts(page, texts);

  await waitUntilServed(page, '/alpine-forecast', texts[0]);
  await openApp(page, { path: 'weather' });
  await page.getByRole('tab', { name: 'Alpine' }).click();
  await expectPlainTexts(page, texts);
});

test('shows the markup of a snow report as text', async ({ page }) => {
  await openConsole(page, 'snow-reports/');
  const texts = await fillMarkup(page, ['surface', 'notes']);
  await page.getByRole('button', { name: 'Publish the report' }).click();
  await expectPlainTexts(page, ['The snow report is published.']);

  await waitUntilServed(page, '/snow-report', texts[0]);
  await openApp(page, { path: 'snow-report' });
  await expectPlainTexts(page, texts);
});

test('shows the markup of a closure as text, live in a second browser', async ({
  page,
  browser,
}) => {
  const otherPage = await openSecondConsole(browser, 'closures/');
  await openConsole(page, 'closures/new');
  await page.getByLabel('Sector or route').selectOption('Larch Uptrack');
  await page.getByLabel('Wildlife').check();
  const texts = await fillMarkup(page, ['title', 'text']);
  await page.getByRole('button', { name: 'Publish the closure' }).click();
  await expectPlainTexts(otherPage, [texts[0]]);
  await otherPage.close();

  await waitUntilServed(page, '/closures', texts[0]);
  await openApp(page, { path: 'closures' });
  await expectPlainTexts(page, texts);
});

test('publishes a snow report from the keyboard alone at phone width', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openConsole(page, 'snow-reports/');
  await tabTo(page, page.getByLabel('New in 24 h'));
  await page.keyboard.type('12,5\n');

  await expect(page.getByRole('row', { name: '13 cm' })).toBeVisible();
});
