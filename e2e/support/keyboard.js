const MAX_TAB_COUNT = 100;

/** Presses Tab until the focus is in `locator`. Throws if the keyboard cannot reach it. */
export async function tabTo(page, locator) {
  const element = await locator.elementHandle();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await page.keyboard.press('Tab');
    if (await element.evaluate((target) => target.matches(':focus-within'))) return;
  }
  throw new Error(`${locator} has no focus after ${MAX_TAB_COUNT} presses of Tab.`);
}
