import { expect, test } from '@playwright/test';

import LOGINS from '../../dev/logins.json';
import { API_URL } from './addresses';

const DESKTOP = { viewport: { width: 1400, height: 900 }, hasTouch: false, deviceScaleFactor: 1 };
const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

export { LOGINS };

/** Text that creates an element or changes if any layer interprets it as HTML or as a template. */
export const MARKUP = `<img src=x id=injected> "a" & 'b' {{7*7}} %(x)s`;

export function clickButton(container, name) {
  return container.getByRole('button', { name, exact: true }).click();
}

/** Signs in without the sign-in page, and opens /console/<path>. */
export async function openConsole(page, path = '', options = {}) {
  const { language = 'en', login = LOGINS.administrator } = options;
  const postForm = async (formPath, form) => {
    const session = await (await page.request.get(`${API_URL}/console/session`)).json();
    const response = await page.request.post(`${API_URL}/console/${formPath}`, {
      form: { ...form, csrf_token: session.csrf_token },
      maxRedirects: 0,
    });
    expect(response.status()).toBe(302);
  };
  await postForm('sign-in', login);
  await postForm(`language/${language}`);
  await page.goto(`${API_URL}/console/${path}`);
}

/** Opens /console/<path> as another editor, in a browser context that the caller closes. */
export async function openSecondConsole(browser, path, login = LOGINS.editor) {
  const page = await browser.newPage(DESKTOP);
  await openConsole(page, path, { login });
  return page;
}

/** Waits until the API's response cache has let a publication through. */
export async function waitForApiText(page, path, text) {
  await expect.poll(async () => (await page.request.get(API_URL + path)).text()).toContain(text);
}

/**
 * Captures one page in both languages at desktop and phone width, as
 * screenshots/<language>/console-<name>-<width>.png. `target` is a path under /console/, or a
 * function that receives { page, language, openPage }. Fails on a script error, a content
 * security policy violation or horizontal overflow.
 */
export function captureConsolePage(name, target) {
  for (const language of ['en', 'fr']) {
    for (const device of [DESKTOP, PHONE]) {
      const { width } = device.viewport;
      test.describe(() => {
        test.use({ ...device, locale: `${language}-CA` });

        test(`console-${name} ${language} ${width}`, async ({ page }) => {
          const errors = [];
          page.on('pageerror', (error) => errors.push(error.message));
          page.on('console', (message) => {
            if (message.text().includes('Content Security Policy')) errors.push(message.text());
          });
          const openPage = (path) => openConsole(page, path, { language });
          await (typeof target === 'string'
            ? openPage(target)
            : target({ page, language, openPage }));

          await page.evaluate(() => document.fonts.ready);
          expect(errors).toEqual([]);
          const path = `screenshots/${language}/console-${name}-${width}.png`;
          await page.screenshot({ path, fullPage: true });
          expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
        });
      });
    }
  }
}
