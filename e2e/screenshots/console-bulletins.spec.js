import { expect, test } from '@playwright/test';

import {
  discardDrafts,
  postToConsole,
  startDraft,
  typeRatings,
  waitUntilSaved,
} from '../support/bulletins';
import { captureConsolePage } from '../support/console';

const HEADLINES = {
  fr: 'Les plaques à vent restent réactives en alpin',
  en: 'Wind slabs are still reactive in the alpine',
};

async function writeDraft({ page, openPage }) {
  await openPage('bulletins/');
  await startDraft(page);
  await page.locator('#headline_fr').fill(HEADLINES.fr);
  await page.locator('#headline_en').fill(HEADLINES.en);
  await typeRatings(page, '321221332');
  await page.locator('[name="problems-0-cells"][value="NE_treeline"]').click();
  await waitUntilSaved(page);
}

async function openNextStep(page, urlSuffix) {
  const draftUrl = page.url();
  await page.locator(`[data-save-and-open$="${urlSuffix}"]`).first().click();
  await page.waitForURL((url) => url.href !== draftUrl);
}

// The other screenshots show the sample bulletin.
test.afterEach(async ({ page }) => {
  await postToConsole(page, '/console/bulletins/season/reopen');
});

captureConsolePage('bulletin-draft', async (context) => {
  await writeDraft(context);
  await context.page.reload();
  await context.page.evaluate(() => scrollTo(0, 0));
});

captureConsolePage('bulletins', async (context) => {
  await writeDraft(context);
  await context.openPage('bulletins/');
});

captureConsolePage('bulletin-incomplete', async ({ page, openPage }) => {
  await openPage('bulletins/');
  await startDraft(page);
  await page.locator('[name="days-1-below-rating"][value="unrated"]').check();
  await page.locator('#add-problem').click();
  await openNextStep(page, '/now');
  await page.evaluate(() => scrollTo(0, 0));
});

captureConsolePage('bulletin-unsaved', async ({ page, openPage }) => {
  await openPage('bulletins/');
  await startDraft(page, 'amendment');
  await page.route(page.url(), (route) => route.abort());
  await page.locator('#amendment_fr').fill('Il est tombé 20 cm de plus que prévu.');
  await expect(page.locator('.notice[data-save-states="unreachable"]')).toBeVisible();
});

captureConsolePage('bulletin-conflict', async ({ page, openPage }) => {
  await openPage('bulletins/');
  await startDraft(page);
  await page.route(page.url(), (route) => route.abort());
  await page.locator('#headline_en').fill(HEADLINES.en);

  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await otherTab.locator('#headline_en').fill('Wind slabs are slowly bonding');
  await waitUntilSaved(otherTab);
  await otherTab.close();
  await page.unrouteAll();
  await expect(page.locator('#conflicts')).toBeVisible();
});

captureConsolePage('bulletin-phrase-picker', async ({ page, openPage }) => {
  await openPage('bulletins/');
  await startDraft(page);
  await page.locator('[data-open-dialog="phrases"]').click();
  await page.evaluate(() => scrollTo(0, 0));
});

captureConsolePage('bulletin-review', async (context) => {
  await writeDraft(context);
  await context.page.locator('#weather_summary_fr').fill('Ciel dégagé et vent faible.');
  await openNextStep(context.page, '/now');
});

captureConsolePage('bulletin-published', async ({ page, openPage }) => {
  await openPage('bulletins/');
  await page.locator('.bulletin-hero a').click();
  await page.waitForURL(/revisions/);
});

captureConsolePage('bulletins-season-ended', async ({ page, openPage }) => {
  await openPage('bulletins/');
  await discardDrafts(page);
  await postToConsole(page, '/console/bulletins/season/end');
  await page.reload();
});

captureConsolePage('bulletin-phrases', 'bulletins/phrases/');
captureConsolePage('alpine-forecast', 'alpine-forecasts/?copy=1');
captureConsolePage('snow-report', 'snow-reports/');
captureConsolePage('closures', 'closures/');
captureConsolePage('closure', 'closures/sample-caribou/edit');
