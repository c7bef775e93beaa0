// The content of the weather, snow report, report, webcam and station screens.

import { buildHistory, findGaps } from '../../domain/history';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { buildStation } from '../../tests/builders/stations';
import { buildPublicForecast, buildWarning } from '../../tests/builders/weather';
import { buildWebcam } from '../../tests/builders/webcams';
import { fetchRecords, routeConditions, waitUntilLoaded } from '../support/conditions';
import { captureState } from '../support/screenshots';

const NOON_UTC_MS = 17 * HOUR_MS;

const hasStopped = ({ readings }) => Date.now() - Date.parse(readings.at(-1).time) > 6 * HOUR_MS;
const hasGap = (station) =>
  !hasStopped(station) && findGaps(buildHistory(station.readings, 'time', Date.now())).length > 0;
const hasPhotos = (report) => report.photo_urls.length > 0;
const hasImages = (webcam) => webcam.images.length > 0;

// `matchesRecord` selects the record of a detail screen. The rest are options of openApp.
const SCREENS = {
  weather: { path: 'weather' },
  'weather-imperial': { path: 'weather', units: 'imperial' },
  'weather-alpine': { path: 'weather?tab=alpine' },
  'snow-report': { path: 'snow-report' },
  reports: { path: 'reports' },
  report: { path: 'reports', matchesRecord: hasPhotos },
  webcams: { path: 'webcams' },
  webcam: { path: 'webcams', matchesRecord: hasImages, isSubscriber: true },
  'webcam-locked': { path: 'webcams', matchesRecord: hasImages },
  stations: { path: 'stations' },
  station: { path: 'stations', matchesRecord: hasGap, isSubscriber: true },
  'station-imperial': {
    path: 'stations',
    matchesRecord: hasGap,
    isSubscriber: true,
    units: 'imperial',
  },
  'station-stopped': { path: 'stations', matchesRecord: hasStopped, isSubscriber: true },
  'station-locked': { path: 'stations', matchesRecord: hasGap },
};

/** Replays the server's last 24 hours of images so that they end at the next local noon. */
async function routeDaylightWebcams(page) {
  const noonMs = Math.ceil((Date.now() - NOON_UTC_MS) / DAY_MS) * DAY_MS + NOON_UTC_MS;
  function shiftImage(image) {
    const ageMs = (noonMs - Date.parse(image.taken_at)) % DAY_MS;
    return { ...image, taken_at: new Date(noonMs - ageMs).toISOString() };
  }
  const webcams = (await fetchRecords(page, 'webcams')).map((webcam) => ({
    ...webcam,
    images: webcam.images
      .map(shiftImage)
      .sort((first, second) => first.taken_at.localeCompare(second.taken_at)),
  }));
  const time = new Date(noonMs + 12 * MINUTE_MS).toISOString();
  return routeConditions(page, { time, responses: { '/webcams': { webcams } } });
}

async function openContent({ page, openScreen }, { path, matchesRecord, ...options }) {
  const clockOptions = path === 'webcams' ? await routeDaylightWebcams(page) : {};
  const recordId = matchesRecord && (await fetchRecords(page, path)).find(matchesRecord).id;
  await openScreen({ path: recordId ? `${path}/${recordId}` : path, ...clockOptions, ...options });
  await waitUntilLoaded(page);
}

/** Presses the middle of `element` and drags to `fraction` of its width, without releasing. */
async function dragAcross(page, element, fraction) {
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 5 });
}

for (const [name, screen] of Object.entries(SCREENS)) {
  captureState(name, (context) => openContent(context, screen), { isFullLength: true });
}

captureState('station-readout', async (context) => {
  const { page, t } = context;
  await openContent(context, SCREENS.station);
  await dragAcross(page, page.getByRole('img', { name: t('stations.windAndGusts') }), 0.85);
});

captureState('webcam-history', async (context) => {
  await openContent(context, SCREENS.webcam);
  await dragAcross(context.page, context.page.getByRole('slider'), 0.12);
});

captureState('weather-warning', async (context) => {
  const forecast = buildPublicForecast({ warnings: [buildWarning()] });
  const options = await routeConditions(context.page, {
    responses: { '/public-forecast': { forecast } },
  });
  await openContent(context, { path: 'weather', ...options });
});

captureState('station-no-readings', async (context) => {
  const stations = [buildStation({ readings: [] })];
  const options = await routeConditions(context.page, { responses: { '/stations': { stations } } });
  await openContent(context, { path: 'stations/summit', ...options });
});

captureState('webcam-no-image', async (context) => {
  const webcams = [
    buildWebcam({ images: [] }),
    buildWebcam({ id: 'boree', name: 'Mont Borée', images: [] }),
  ];
  const options = await routeConditions(context.page, { responses: { '/webcams': { webcams } } });
  await openContent(context, { path: 'webcams/frimas', ...options });
});
