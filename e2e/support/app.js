import { serializeDocument } from '../../store/documents';
import { API_URL, PREVIEW_URL } from './addresses';

const SUBSCRIPTION_DURATION_MS = 300 * 24 * 60 * 60 * 1000;

/** Opens the app's preview at the deep link `path`. A reload keeps what the app has stored. */
export async function openApp(page, options = {}) {
  const { path = '', language = 'en', units = 'metric', switchValues } = options;
  const { isSubscriber = false, isFirstRun = false } = options;
  const subscription = {
    product_id: 'annual',
    expires_at: new Date(Date.now() + SUBSCRIPTION_DURATION_MS).toISOString(),
  };
  const storedValues = {
    'dev/switches': JSON.stringify({
      apiUrl: API_URL,
      isPanelHidden: true,
      storeSubscription: isSubscriber ? subscription : null,
      ...switchValues,
    }),
  };
  if (!isFirstRun) {
    storedValues.settings = serializeDocument({ language, units, hasAcceptedNotice: true });
  }

  await page.goto(`${PREVIEW_URL}/metadata.json`);
  await page.evaluate((values) => Object.assign(localStorage, values), storedValues);
  await page.goto(`${PREVIEW_URL}/${path}`);
}

export function setSwitchValues(page, changes) {
  return page.evaluate((values) => globalThis.devSwitches.setValues(values), changes);
}
