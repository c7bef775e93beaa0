import { expect, test } from '@playwright/test';
import { createInstance } from 'i18next';

import en from '../../locales/en.json';
import fr from '../../locales/fr.json';
import { openApp } from './app';

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
const TRANSLATIONS = { en, fr };
const MAX_IMAGE_HEIGHT = 3600;
const TRANSITION_DURATION_MS = 350;
// An untranslated key, an unfilled placeholder or a missing value.
const RAW_TEXT_PATTERN = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-z]|{{|undefined|NaN`);

/** Returns how far the longest visible scroll view extends beyond its frame. */
function measureOverflowHeight() {
  const overflowHeights = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflowHeights);
}

async function saveScreenshot(page, path) {
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().top > innerHeight ||
        image.getBoundingClientRect().left >= innerWidth,
    ),
  );
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path });
  expect(await page.innerText('body')).not.toMatch(RAW_TEXT_PATTERN);
}

/**
 * Captures one state in both languages on both phone sizes, as
 * screenshots/<language>/<name>-<width>.png. With `isFullLength`, a second image shows all the
 * scrolling content. `reachState` receives { page, t, language, openScreen }, where `openScreen`
 * takes the options of openApp.
 */
export function captureState(name, reachState, { isFullLength = false } = {}) {
  for (const [language, translation] of Object.entries(TRANSLATIONS)) {
    for (const { viewport, insets } of PHONES) {
      test.describe(() => {
        test.use({ viewport, locale: `${language}-CA` });

        test(`${name} ${language} ${viewport.width}`, async ({ page, context }) => {
          const devTools = await context.newCDPSession(page);
          await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
          const t = await createInstance().init({
            lng: language,
            resources: { [language]: { translation } },
            interpolation: { escapeValue: false },
          });
          const openScreen = (options) => openApp(page, { ...options, language });
          await reachState({ page, t, language, openScreen });

          const pathPrefix = `screenshots/${language}/${name}-${viewport.width}`;
          await saveScreenshot(page, `${pathPrefix}.png`);
          if (isFullLength) {
            const height = viewport.height + (await page.evaluate(measureOverflowHeight));
            await page.setViewportSize({ ...viewport, height: Math.min(height, MAX_IMAGE_HEIGHT) });
            await saveScreenshot(page, `${pathPrefix}-full.png`);
          }
        });
      });
    }
  }
}
