import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { LOGINS, MARKUP, openConsole, waitForApiText } from '../support/console';
import { waitForPreviewMap } from '../support/terrain';

const SAVED_MESSAGE = 'The settings are saved and published.';

const clickSave = (page) => page.getByRole('button', { name: 'Save' }).click();

test('publishes an emergency contact whose markup stays text in the app', async ({ page }) => {
  await openConsole(page, 'range/');
  await page.getByRole('button', { name: 'Add a contact' }).click();
  const row = page.locator('#emergency_contacts li').last();
  await row.getByLabel('English').fill(MARKUP);
  await row.getByLabel('Telephone').fill('418 555-0199');

  await clickSave(page);
  // A navigation that starts while the next page loads can be aborted.
  await expect(page.getByText('The settings are saved and published.')).toBeVisible();
  await waitForPreviewMap(page);
  await waitForApiText(page, '/range', '418 555-0199');
  await openApp(page, { path: 'emergency' });

  await expect(page.getByText(MARKUP).last()).toBeVisible();
  await expect(page.locator('#injected')).toHaveCount(0);
});

test('removes a row', async ({ page }) => {
  await openConsole(page, 'range/');
  const rows = page.locator('#emergency_contacts li');
  const rowCount = await rows.count();

  await rows.last().getByRole('button', { name: 'Remove' }).click();
  await clickSave(page);

  await expect(page.getByText(SAVED_MESSAGE)).toBeVisible();
  await expect(rows).toHaveCount(rowCount - 1);
});

test('saves what was typed after the login has expired', async ({ page, context }) => {
  await openConsole(page, 'range/');
  const linkInput = page.getByLabel('Link (optional)').first();
  await linkInput.fill('https://example.org/credits');
  await context.clearCookies();

  await clickSave(page);
  await page.getByLabel('Password').fill(LOGINS.administrator.password);
  await page.getByRole('button', { name: 'Sign in and continue' }).click();

  await expect(page.getByText(SAVED_MESSAGE)).toBeVisible();
  await expect(linkInput).toHaveValue('https://example.org/credits');
});
