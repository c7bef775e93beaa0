import { expect, test } from '@playwright/test';

import { postToConsole, startDraft, waitUntilSaved } from '../support/bulletins';
import { LOGINS, MARKUP, openConsole, openSecondConsole } from '../support/console';

const getHeadline = (page) => page.getByLabel('Headline, English');
const getWeather = (page) => page.getByLabel('Weather summary, English');
const isSave = (request) => request.method() === 'POST';

/** Holds the page's saves until the returned function is called. */
async function delaySaves(page) {
  let releaseSaves;
  const released = new Promise((resolve) => (releaseSaves = resolve));
  await page.route(page.url(), async (route) => {
    if (isSave(route.request())) await released;
    await route.continue();
  });
  return releaseSaves;
}

async function saveText(page, input, text) {
  await input.fill(text);
  await waitUntilSaved(page);
}

async function reloadSavedDraft(page) {
  await waitUntilSaved(page);
  await page.reload();
}

test.beforeEach(async ({ page }) => {
  await openConsole(page, 'bulletins/');
  await startDraft(page);
});

test('keeps what is typed while a save is delayed', async ({ page }) => {
  const releaseSaves = await delaySaves(page);
  await Promise.all([page.waitForRequest(isSave), getHeadline(page).fill('A')]);
  await page.keyboard.type('B');
  releaseSaves();

  await reloadSavedDraft(page);
  await expect(getHeadline(page)).toHaveValue('AB');
});

test('keeps the text when the login has expired', async ({ page, context }) => {
  await context.clearCookies();
  await getHeadline(page).fill('Typed while signed out');
  await page.getByLabel('Password').fill(LOGINS.administrator.password);
  await page.getByRole('button', { name: 'Sign in and continue' }).click();

  await reloadSavedDraft(page);
  await expect(getHeadline(page)).toHaveValue('Typed while signed out');
});

test('saves by itself once the server answers again', async ({ page }) => {
  await page.route(page.url(), (route) => route.fulfill({ status: 503 }));
  await getHeadline(page).fill('Typed during an outage');
  await expect(page.getByText('the server is not answering')).toBeVisible();
  await page.unrouteAll();

  await reloadSavedDraft(page);
  await expect(getHeadline(page)).toHaveValue('Typed during an outage');
});

test('restores unsaved text after the tab was closed', async ({ page, context }) => {
  const draftUrl = page.url();
  // page.route does not intercept the save that a closing tab sends.
  await page.evaluate(() => {
    window.fetch = () => Promise.reject(new TypeError('Failed to fetch'));
  });
  await getHeadline(page).fill('Never sent');
  await page.close();

  const newPage = await context.newPage();
  await newPage.goto(draftUrl);
  await newPage.getByRole('button', { name: 'Restore them' }).click();

  await reloadSavedDraft(newPage);
  await expect(getHeadline(newPage)).toHaveValue('Never sent');
});

test('names the field that prevents a save', async ({ page }) => {
  await getHeadline(page).fill('a '.repeat(600));

  await expect(getHeadline(page)).toHaveAccessibleDescription(
    'This text has 1199 characters; the limit is 1000.',
  );
});

test.describe('with a second editor', () => {
  let otherPage;

  test.beforeEach(async ({ page, browser }) => {
    otherPage = await openSecondConsole(browser, page.url().split('/console/')[1]);
  });

  test.afterEach(() => otherPage.close());

  async function createConflict(page) {
    const releaseSaves = await delaySaves(page);
    await getHeadline(page).fill('Mine');
    await getWeather(otherPage).fill('Their weather');
    await saveText(otherPage, getHeadline(otherPage), MARKUP);
    const conflictResponse = page.waitForResponse((response) => response.status() === 409);
    releaseSaves();
    await conflictResponse;
  }

  test('shows each editor the presence of the other', async ({ page }) => {
    await expect(page.getByText(`Also here: ${LOGINS.editor.name}`)).toBeVisible();
    await expect(otherPage.getByText(`Also here: ${LOGINS.administrator.name}`)).toBeVisible();
  });

  test('shows a save of the other editor live', async ({ page }) => {
    await getHeadline(otherPage).fill('Saved elsewhere');

    await expect(getHeadline(page)).toHaveValue('Saved elsewhere');
    await expect(page.locator('#save-time')).toContainText(`by ${LOGINS.editor.name}`);
  });

  test('refuses a conflicting save and shows both texts', async ({ page }) => {
    await createConflict(page);

    await expect(page.getByText(`Headline, their version: “${MARKUP}”`)).toBeVisible();
    await expect(getHeadline(page)).toHaveValue('Mine');
  });

  for (const [choice, expectedHeadline] of [
    ['Keep mine', 'Mine'],
    ['Take theirs', MARKUP],
  ]) {
    test(`applies "${choice}" to the conflicting field only`, async ({ page }) => {
      await createConflict(page);
      await page.getByRole('button', { name: choice }).click();

      await reloadSavedDraft(page);
      await expect(getHeadline(page)).toHaveValue(expectedHeadline);
      await expect(getWeather(page)).toHaveValue('Their weather');
    });
  }

  test('merges simultaneous edits of different fields', async ({ page }) => {
    const releaseSaves = await delaySaves(page);
    await getHeadline(page).fill('Mine');
    await saveText(otherPage, getWeather(otherPage), 'Their weather');
    releaseSaves();

    await expect(getHeadline(otherPage)).toHaveValue('Mine');
    await expect(getWeather(page)).toHaveValue('Their weather');
  });

  test('says that the other editor discarded the draft', async ({ page }) => {
    await postToConsole(otherPage, `${new URL(page.url()).pathname}/discard`);

    await expect(page.getByText('this draft was discarded')).toBeVisible();
  });
});
