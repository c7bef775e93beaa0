import { expect } from '@playwright/test';

import { captureConsolePage } from '../support/console';
import { waitForPreviewMap } from '../support/terrain';

captureConsolePage('sign-in', ({ page }) => page.goto('/console/sign-in'));
captureConsolePage('password-reset', ({ page }) => page.goto('/console/password/reset'));
captureConsolePage('invalid-link', ({ page }) => page.goto('/console/password/new'));
captureConsolePage('not-found', 'missing');
captureConsolePage('dashboard', '');
captureConsolePage('account', 'account/');
captureConsolePage('password-change', 'account/password');

captureConsolePage('invitation', async ({ page, openPage }) => {
  await openPage('editors/');
  const invitationButton = page.locator('form[action$="/invitation"] button').first();
  if (await invitationButton.isVisible()) {
    await invitationButton.click();
  } else {
    await page.locator('#name').fill('Invited Editor');
    await page.locator('#email').fill('invited@example.org');
    await page.keyboard.press('Enter');
  }
  await expect(page.locator('.notice-success')).toBeVisible();
  await page.goto('/dev/mail');
  await page.getByRole('link').first().click();
  await expect(page.locator('#new_password')).toBeVisible();
});

captureConsolePage('editors', 'editors/');
captureConsolePage('audit-log', 'audit-log/');

captureConsolePage('range', async ({ page, openPage }) => {
  await openPage('range/');
  await waitForPreviewMap(page);
});

captureConsolePage('guide', 'guide/');
captureConsolePage('guide-chapter', 'guide/chapters/new');

captureConsolePage('guide-page', async ({ page, openPage }) => {
  await openPage('guide/');
  await page.locator('#chapters li:has(img) a').first().click();
  await expect(page.locator('#preview-fr img').first()).toBeVisible();
  await expect(page.locator('#preview-en img').first()).toBeVisible();
});

captureConsolePage('expired-login', async ({ page, openPage }) => {
  await openPage('account/');
  await page.context().clearCookies();
  await page.locator('button[form="form"]').click();
  await expect(page.locator('#sign-in-dialog')).toBeVisible();
});
