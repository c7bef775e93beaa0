import { API_URL } from '../support/addresses';
import { setSwitchValues } from '../support/app';
import { captureResourceStates } from '../support/resourceStates';
import { captureState } from '../support/screenshots';

const PATH = 'offline-maps';
const ARCHIVE_URL = `${API_URL}/files/*.pmtiles`;

function pressAction({ page, t }, action, name) {
  return page.getByRole('button', { name: t(`offline.actionLabel.${action}`, { name }) }).click();
}

async function saveSectors(context, names) {
  const { page, t, openScreen } = context;
  await openScreen({ path: PATH });
  for (const name of names) {
    await pressAction(context, 'download', name);
    await page.getByRole('button', { name: t('offline.actionLabel.delete', { name }) }).waitFor();
  }
}

async function scrollToTop({ page, t }) {
  await page
    .getByText(t('offline.intro.title'))
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
}

/** Serves the real response of `path` after `changeBody` has modified it. */
function modifyResponse(page, path, changeBody) {
  return page.route(API_URL + path, async (route) => {
    const json = await (await page.request.get(API_URL + path)).json();
    changeBody(json);
    await route.fulfill({ json });
  });
}

/** Replaces each stored archive in the preview's file store with an empty file. */
function truncateArchives() {
  return new Promise((resolve) => {
    indexedDB.open('keyval-store').onsuccess = ({ target: { result: database } }) => {
      const store = database.transaction('keyval', 'readwrite').objectStore('keyval');
      store.transaction.oncomplete = () => resolve();
      store.getAllKeys().onsuccess = ({ target: { result: paths } }) =>
        paths.filter((path) => path.endsWith('.pmtiles')).forEach((path) => store.put([], path));
    };
  });
}

captureState(
  'offline-maps',
  async ({ page, openScreen }) => {
    await openScreen({ path: PATH });
    await page.getByText('Grands Cirques').waitFor();
  },
  { isFullLength: true },
);

captureState(
  'offline-maps-downloading',
  async (context) => {
    const { page, t, openScreen } = context;
    await saveSectors(context, ['Grands Cirques', 'Mont Frimas']);
    await modifyResponse(page, '/sectors', ({ sectors }) => {
      sectors.find(({ id }) => id === 'frimas').version = 'next';
    });
    await modifyResponse(page, '/sectors/frimas/manifest', (manifest) => {
      manifest.version = 'next';
      manifest.files.push({ key: 'new.webp', size_bytes: 200_000, md5: '' });
    });
    await openScreen({ path: PATH, switchValues: { clockOffsetMs: 20 * 60_000 } });
    await page.getByText(t('offline.status.updateAvailable')).filter({ hasText: /\d/ }).waitFor();
    await page.route(ARCHIVE_URL, () => {});
    await pressAction(context, 'download', 'Mont Borée');
    await pressAction(context, 'download', 'Mont Noroît');
    await scrollToTop(context);
  },
  { isFullLength: true },
);

captureState('offline-maps-failed', async (context) => {
  const { page, t, openScreen } = context;
  await page.route(ARCHIVE_URL, (route) => route.fulfill({ status: 500 }));
  await openScreen({ path: PATH });
  await pressAction(context, 'download', 'Grands Cirques');
  await page.getByText(t('offline.status.failed')).waitFor();
});

captureState(
  'offline-maps-damaged',
  async (context) => {
    const { page } = context;
    await saveSectors(context, ['Grands Cirques']);
    await setSwitchValues(page, { isOffline: true });
    await page.evaluate(truncateArchives);
    await page.route(`${API_URL}/**`, (route) => route.abort());
    await page.reload();
    await pressAction(context, 'download', 'Mont Borée');
    await scrollToTop(context);
  },
  { isFullLength: true },
);

captureState('offline-maps-no-space', async (context) => {
  await context.openScreen({ path: PATH, switchValues: { freeBytes: 2e6 } });
  await pressAction(context, 'download', 'Grands Cirques');
  await context.page.getByRole('dialog').waitFor();
});

captureState('offline-maps-options', async (context) => {
  await saveSectors(context, ['Grands Cirques']);
  await context.page.reload();
  await context.page.getByText('Grands Cirques', { exact: true }).click();
});

captureState('offline-maps-delete', async (context) => {
  await saveSectors(context, ['Collines du Suroît']);
  await context.page.reload();
  await pressAction(context, 'delete', 'Collines du Suroît');
});

captureResourceStates('offline-maps', {
  path: PATH,
  apiPath: '/sectors',
  emptyBody: { sectors: [] },
  emptyTitleKey: 'offline.empty.title',
});
