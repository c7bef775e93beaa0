import { expect, test } from '@playwright/test';

import {
  confirmPublication,
  discardDrafts,
  startDraft,
  typeRatings,
  waitUntilSaved,
} from '../support/bulletins';
import { openConsole } from '../support/console';
import { tabTo } from '../support/keyboard';

const getProblem = (page, number) => page.getByRole('region', { name: `Problem ${number}` });

async function addProblem(page) {
  await page.getByRole('button', { name: 'Add a problem' }).click();
  return page.locator('.problem').last();
}

test.beforeEach(async ({ page }) => {
  await openConsole(page, 'bulletins/');
  await startDraft(page);
});

for (const [steps, expectedRange] of [
  [['1.5', '2.5'], '1.5 to 2.5'],
  [['2'], '2'],
  [['1', '3', '3'], '1 to 2.5'],
  [['1', '3', '2'], '2'],
]) {
  test(`shows size ${expectedRange} after clicks on ${steps.join(', ')}`, async ({ page }) => {
    const size = (await addProblem(page)).getByRole('group', { name: 'Size' });
    for (const step of steps) await size.getByLabel(step, { exact: true }).click();

    await expect(size.getByRole('status')).toHaveText(expectedRange);
  });
}

test('saves the order of the problems', async ({ page }) => {
  await getProblem(page, 2).getByRole('button', { name: 'Move up' }).click();
  await getProblem(page, 3).getByRole('button', { name: 'Remove the problem' }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(getProblem(page, 3)).toBeHidden();
  await waitUntilSaved(page);
  await page.reload();

  await expect(page.locator('.problem h2')).toHaveText([
    'Problem 1: Persistent slab',
    'Problem 2: Wind slab',
  ]);
});

test('adds a phrase to the advice in both languages', async ({ page }) => {
  await page.getByRole('button', { name: 'Choose phrases' }).click();
  await page.getByLabel('Leave sunny slopes').check();

  await expect(page.getByLabel('Travel advice, English')).toHaveValue(/\nLeave sunny slopes/);
  await expect(page.getByLabel('Travel advice, Français')).toHaveValue(/\nQuittez les pentes/);
});

test('leads from an error to its field and clears it once corrected', async ({ page }) => {
  await page.getByRole('button', { name: 'Publish now' }).first().click();
  await page.locator('#draft-errors a').first().click();
  await page.keyboard.type('32');

  await expect(page.locator('#draft-errors li')).toHaveText([/^Below treeline.*Choose a rating/]);
});

test('schedules a bulletin', async ({ page }) => {
  const firstDate = await page.getByLabel('First rated day').inputValue();
  await typeRatings(page, '321221221');
  await page.getByLabel('Scheduled for').fill(`${firstDate}T05:00`);
  await page.getByRole('button', { name: 'Schedule for 05:00' }).first().click();
  await confirmPublication(page);

  await expect(page.locator('#revision-state')).toHaveText('Scheduled');
});

test('imports the Avalanche Canada product as a draft', async ({ page }) => {
  await page.goto('/console/bulletins/');
  await page.getByRole('button', { name: 'Import from Avalanche Canada' }).click();

  await expect(page.getByText('Draft imported from Avalanche Canada')).toBeVisible();
  await expect(page.getByLabel('Headline, Français')).toHaveValue(/^Nouvelles plaques à vent/);
});

test.describe('at phone width', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('takes a whole bulletin from the keyboard alone', async ({ page }) => {
    const pressKeys = async (keys) => {
      for (const key of keys.split(' ')) await page.keyboard.press(key);
    };
    await tabTo(page, page.getByRole('radiogroup').first());
    await page.keyboard.type('432332221');
    await tabTo(page, page.getByRole('button', { name: 'Add a problem' }));
    await pressKeys('Enter G');
    await pressKeys('Tab ArrowRight Space');
    await pressKeys('Tab ArrowRight Space ArrowRight ArrowRight Space');
    await pressKeys('Tab ArrowLeft ArrowDown Space');
    await tabTo(page, page.getByRole('button', { name: 'Publish now' }).last());
    await pressKeys('Enter');

    const preview = page.getByRole('article', { name: 'English' });
    await expect(preview.getByRole('row', { name: 'Alpine' })).toContainText('4 High');
    await expect(preview.locator('section', { hasText: 'Glide avalanche' })).toHaveText(
      /NW Treeline.*Possible.*1\.5 to 2\.5/s,
    );
    await tabTo(page, page.getByRole('button', { name: 'Confirm and publish' }));
  });

  test('does not scroll sideways', async ({ page }) => {
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });
});

test.afterAll(async ({ browser }) => {
  const page = await browser.newPage();
  await openConsole(page, 'bulletins/');
  await discardDrafts(page);
  await page.close();
});
