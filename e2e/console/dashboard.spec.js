import { expect, test } from '@playwright/test';

import { LOGINS, openConsole, openSecondConsole } from '../support/console';

test('shows a save on the dashboard of a second browser', async ({ page, browser }) => {
  await openConsole(page);
  const editorPage = await openSecondConsole(browser, 'guide/');
  await editorPage.getByRole('link', { name: 'Edit “' }).first().click();

  await editorPage.getByRole('button', { name: 'Save' }).click();
  await expect(editorPage.getByText('The chapter is saved.')).toBeVisible();

  await expect(page.locator('#activity li').first()).toContainText(
    `Saved the chapter “Welcome to the range” ${LOGINS.editor.name}`,
  );
  await editorPage.close();
});

test('warns when the dashboard can no longer update', async ({ page, context }) => {
  await page.clock.install();
  await openConsole(page);
  const notice = page.getByText('This page has stopped updating');
  await expect(notice).toBeHidden();

  await context.clearCookies();
  await page.clock.fastForward('01:00');

  await expect(notice).toBeVisible();
});
