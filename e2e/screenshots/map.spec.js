import { locateClosures } from '../../domain/mapFeatures';
import { API_URL } from '../support/addresses';
import { setSwitchValues } from '../support/app';
import { getMapFrame, moveMap, projectPoint, waitForMapIdle } from '../support/mapPage';
import { captureResourceStates } from '../support/resourceStates';
import { CIRQUE_CAMERA, fetchSampleJson, SECTOR_EDGE_CAMERA } from '../support/sampleMap';
import { captureState } from '../support/screenshots';

const ROUTE_PATH = 'map?routeId=raven-couloir';
const RIDGE_POINT = [-63.0095, 48.6066];

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function openMap({ page, openScreen }, { camera, ...options } = {}) {
  await openScreen({ path: 'map', ...options });
  await page.waitForLoadState('networkidle');
  const mapFrame = await getMapFrame(page);
  if (camera) await moveMap(mapFrame, camera);
  return mapFrame;
}

function openPosition(context, position) {
  return openMap(context, {
    path: ROUTE_PATH,
    camera: CIRQUE_CAMERA,
    isSubscriber: true,
    switchValues: { locationPermission: 'granted', position },
  });
}

function capturePosition(name, position) {
  captureState(name, (context) => openPosition(context, position));
}

captureState('map', (context) => openMap(context));

captureState('map-route-free', (context) => openMap(context, { path: ROUTE_PATH }));

capturePosition('map-off-route', { point: RIDGE_POINT, accuracyMeters: 90 });
capturePosition('map-low-accuracy', { point: RIDGE_POINT, accuracyMeters: 320 });
capturePosition('map-stale-position', { point: RIDGE_POINT, ageMs: 330_000 });
capturePosition('map-finding-position', null);

for (const [name, switchValues] of Object.entries({
  'map-location-denied': { locationPromptAnswer: 'denied' },
  'map-location-disabled': { hasLocationServices: false },
})) {
  captureState(name, async (context) => {
    await openMap(context, { camera: CIRQUE_CAMERA, isSubscriber: true, switchValues });
    await pressButton(context.page, context.t('map.position.locate'));
  });
}

for (const overlay of ['ates', 'slope']) {
  captureState(`map-layers-${overlay}`, async (context) => {
    const { page, t } = context;
    const mapFrame = await openMap(context, { camera: CIRQUE_CAMERA });
    await pressButton(page, t('map.layers.title'));
    await page.getByRole('tab', { name: t(`map.${overlay}.name`) }).click();
    await waitForMapIdle(mapFrame);
  });
}

captureState('map-3d', async (context) => {
  const mapFrame = await openPosition(context, { point: RIDGE_POINT, accuracyMeters: 90 });
  await context.page.getByRole('switch', { name: context.t('map.view3d') }).click();
  await moveMap(mapFrame, { bearing: -40 });
});

captureState('map-point', async (context) => {
  const mapFrame = await openMap(context, { camera: CIRQUE_CAMERA });
  const { x, y } = await projectPoint(mapFrame, [-63.0045, 48.6015]);
  await context.page.mouse.click(x, y, { button: 'right' });
  await context.page.getByLabel(new RegExp(`${context.t('map.point.elevation')}, \\d`)).waitFor();
  await waitForMapIdle(mapFrame);
});

async function tapPoint(context, center) {
  const mapFrame = await openMap(context, { camera: { center, zoom: 13 } });
  const { x, y } = await projectPoint(mapFrame, center);
  await context.page.touchscreen.tap(x, y);
  await context.page.getByRole('dialog').waitFor();
}

async function fetchRecords(resourceName) {
  return (await fetchSampleJson(`/${resourceName}`))[resourceName];
}

for (const pinType of ['report', 'webcam', 'station']) {
  captureState(`map-pin-${pinType}`, async (context) => {
    const [{ point }] = await fetchRecords(`${pinType}s`);
    await tapPoint(context, point);
  });
}

captureState('map-pin-closure', async (context) => {
  const [closures, routes, sectors] = await Promise.all(
    ['closures', 'routes', 'sectors'].map((name) => fetchRecords(name)),
  );
  await tapPoint(context, locateClosures(closures, routes, sectors)[0].point);
});

captureState('map-chooser', async (context) => {
  const routes = await fetchRecords('routes');
  // Raven Shoulder has the same runout.
  const { geometry } = routes.find(({ id }) => id === 'raven-bowl');
  await tapPoint(context, geometry.coordinates.at(-1));
});

captureState('map-download', async (context) => {
  await openMap(context, { camera: CIRQUE_CAMERA });
  await pressButton(context.page, context.t('map.download.title'));
});

const pressDownload = ({ page, t }) => pressButton(page, t('map.download.download', { size: '' }));

captureState('map-download-no-space', async (context) => {
  await openMap(context, { camera: CIRQUE_CAMERA, switchValues: { freeBytes: 1e6 } });
  await pressButton(context.page, context.t('map.download.title'));
  await pressDownload(context);
});

async function leaveDownloadedSector(context) {
  const { page, t } = context;
  await openMap(context, { camera: CIRQUE_CAMERA });
  await pressButton(page, t('map.download.title'));
  await pressDownload(context);
  await page.getByText(t('offline.status.ready'), { exact: true }).waitFor();
  await setSwitchValues(page, { isOffline: true });
  await page.reload();
  await moveMap(await getMapFrame(page), SECTOR_EDGE_CAMERA);
}

captureState('map-not-downloaded', leaveDownloadedSector);

captureState('map-download-queued', async (context) => {
  await leaveDownloadedSector(context);
  await pressDownload(context);
});

captureState('map-ates-error', async (context) => {
  await context.page.route(`${API_URL}/ates`, (route) => route.abort());
  await openMap(context, { camera: CIRQUE_CAMERA });
});

captureState('map-weak-signal', async (context) => {
  await context.page.route(`${API_URL}/files/*`, (route) => route.abort());
  await openMap(context, { camera: CIRQUE_CAMERA });
});

captureState('map-failed', async ({ page, t, openScreen }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => {
      throw new Error('Out of memory.');
    };
  });
  await openScreen({ path: 'map' });
  await page.getByText(t('map.failed.title')).waitFor();
});

captureState('map-unsupported', async ({ page, t, openScreen }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await openScreen({ path: 'map' });
  await page.getByText(t('map.unsupported.title')).waitFor();
});

captureResourceStates('map', {
  path: 'map',
  apiPath: '/range',
  emptyBody: { range: null },
  emptyTitleKey: 'map.empty.title',
});
