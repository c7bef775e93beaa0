import { expect } from '@playwright/test';

import { API_URL } from './addresses';

export async function postToConsole(page, path) {
  const session = await (await page.request.get(`${API_URL}/console/session`)).json();
  await page.request.post(`${API_URL}${path}`, { form: { csrf_token: session.csrf_token } });
}

/** On the list of bulletins, removes what an earlier test has left unpublished. */
export async function discardDrafts(page) {
  for (const form of await page.locator('form[action$="/unschedule"]').all()) {
    await postToConsole(page, await form.getAttribute('action'));
    await page.reload();
  }
  const links = page.locator('main a[href*="/drafts/"]');
  const paths = await links.evaluateAll((elements) => elements.map((link) => link.pathname));
  for (const path of paths) await postToConsole(page, `${path}/discard`);
}

/** On the list of bulletins, opens a new draft. `origin` is next, amendment or import. */
export async function startDraft(page, origin = 'next') {
  await discardDrafts(page);
  await page.reload();
  await page.locator(`form[action$="/drafts/${origin}"] button`).click();
  await page.waitForURL(/drafts\/\d+$/);
}

/** Types `digits` into the rating grid, from the alpine band of the first day. */
export async function typeRatings(page, digits) {
  await page.locator('#days-0-alpine-rating input').first().focus();
  await page.keyboard.type(digits);
}

export async function waitUntilSaved(page) {
  await expect(page.locator('#save-time')).toBeVisible();
}

/** On the review page, accepts every warning and publishes or schedules the draft. */
export async function confirmPublication(page) {
  await page.waitForURL(/publish/);
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.check();
  await page.getByRole('button', { name: /^Confirm and/ }).click();
  await page.waitForURL(/revisions/);
}
