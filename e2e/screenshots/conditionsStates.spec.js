// The loading, empty, error and cached states of each conditions screen.

import { buildUniformResponses, EMPTY_CONDITIONS_RESPONSES } from '../../tests/builders/conditions';
import { setSwitchValues } from '../support/app';
import { fetchRecords, PENDING, routeConditions, waitUntilLoaded } from '../support/conditions';
import { captureState } from '../support/screenshots';

const CACHE_AGE_MS = 20 * 60 * 60 * 1000;

const SCREENS = {
  conditions: { path: '' },
  bulletin: { path: 'bulletin' },
  weather: { path: 'weather' },
  'weather-alpine': { path: 'weather?tab=alpine' },
  'snow-report': { path: 'snow-report' },
  reports: { path: 'reports' },
  report: { path: 'reports/unknown', listName: 'reports' },
  webcams: { path: 'webcams' },
  webcam: { path: 'webcams/unknown', listName: 'webcams' },
  stations: { path: 'stations' },
  station: { path: 'stations/unknown', listName: 'stations' },
};

for (const [name, { path, listName }] of Object.entries(SCREENS)) {
  captureState(`${name}-loading`, async ({ page, openScreen }) => {
    const responses = buildUniformResponses(PENDING);
    await openScreen({ path, ...(await routeConditions(page, { responses })) });
    await page.getByRole('progressbar').waitFor();
  });

  captureState(`${name}-empty`, async ({ page, openScreen }) => {
    const responses = EMPTY_CONDITIONS_RESPONSES;
    await openScreen({ path, ...(await routeConditions(page, { responses })) });
    await waitUntilLoaded(page);
  });

  captureState(`${name}-error`, async ({ page, t, openScreen }) => {
    const responses = buildUniformResponses(500);
    await openScreen({ path, ...(await routeConditions(page, { responses })) });
    await page.getByRole('button', { name: t('common.retry') }).waitFor();
  });

  captureState(`${name}-cached`, async ({ page, t, openScreen }) => {
    const [record] = listName ? await fetchRecords(page, listName) : [];
    await openScreen({ path: record ? `${listName}/${record.id}` : path, isSubscriber: true });
    await waitUntilLoaded(page);
    await setSwitchValues(page, { isOffline: true, clockOffsetMs: CACHE_AGE_MS });
    await page.getByRole('button', { name: t('common.retry') }).waitFor();
  });
}
