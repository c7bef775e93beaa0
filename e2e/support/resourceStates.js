import { API_URL } from './addresses';
import { captureState } from './screenshots';

/** Captures the loading, error and empty states of the screen at `path`, which shows `apiPath`. */
export function captureResourceStates(name, { path, apiPath, emptyBody, emptyTitleKey }) {
  const json = { fetched_at: new Date().toISOString(), ...emptyBody };
  const states = {
    loading: { handleRoute: () => {}, textKey: 'common.loading' },
    error: { handleRoute: (route) => route.abort(), textKey: 'common.loadError.title' },
    empty: { handleRoute: (route) => route.fulfill({ json }), textKey: emptyTitleKey },
  };
  for (const [stateName, { handleRoute, textKey }] of Object.entries(states)) {
    captureState(`${name}-${stateName}`, async ({ page, t, openScreen }) => {
      await page.route(API_URL + apiPath, handleRoute);
      await openScreen({ path });
      await page
        .getByText(t(textKey))
        .or(page.getByLabel(t(textKey)))
        .last()
        .waitFor();
    });
  }
}
