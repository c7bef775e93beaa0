import { buildConditionsResponses } from '../../tests/builders/conditions';
import { TEST_TIME } from '../../tests/support/apiStandIn';
import { API_URL } from './addresses';

/** A response that never arrives. */
export const PENDING = Symbol('pending');

/**
 * Answers the conditions paths with the test builders' content, and returns the options of openApp
 * that set the phone's clock to `time`. A value of `responses` is a body, a status or PENDING.
 */
export async function routeConditions(page, { responses, time = TEST_TIME } = {}) {
  for (const [path, response] of Object.entries(buildConditionsResponses(responses))) {
    await page.route(`${API_URL}${path}`, async (route) => {
      if (response === PENDING) return;
      if (typeof response === 'number') await route.fulfill({ status: response });
      else await route.fulfill({ json: { fetched_at: time, ...response } });
    });
  }
  return { switchValues: getClockSwitches(time) };
}

export function getClockSwitches(time) {
  return { clockOffsetMs: Date.parse(time) - Date.now() };
}

/** Returns the server's list of `name`: 'webcams', 'stations' or 'reports'. */
export async function fetchRecords(page, name) {
  const response = await page.request.get(`${API_URL}/${name}`);
  return (await response.json())[name];
}

export async function waitUntilLoaded(page) {
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await page.waitForLoadState('networkidle');
}
