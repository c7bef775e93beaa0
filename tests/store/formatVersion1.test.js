// formatVersion1.json is what release 1.0.0 stored on a phone. Never edit it: if a test here fails,
// the change needs a migration of the stored values.

import { createStore } from '../../store/createStore';
import { selectSectorDownload } from '../../store/downloads/selectors';
import { restoreDownloads } from '../../store/downloads/storage';
import { selectResourceData } from '../../store/resources/selectors';
import { restoreResource } from '../../store/resources/thunks';
import { createTestEnvironment } from '../support/createTestEnvironment';
import storage from './formatVersion1.json';

const STORED_RESOURCE_NAMES = Object.keys({ ...storage.values, ...storage.files }).flatMap(
  (key) => key.match(/^resources\/(\w+)/)?.[1] ?? [],
);

async function openStorage() {
  const { services } = createTestEnvironment({ isFirstRun: true });
  for (const [key, text] of Object.entries(storage.values))
    await services.keyValueStore.setItem(key, text);
  for (const [path, text] of Object.entries(storage.files))
    await services.files.writeText(path, text);
  return createStore(services);
}

it('opens the user’s settings, subscription and bookmarks', async () => {
  const store = await openStorage();

  expect(store.getState()).toMatchObject({
    settings: { language: 'fr', units: 'imperial', hasAcceptedNotice: true },
    entitlement: { active: true, expires_at: '2027-12-01T17:00:00Z' },
    savedRoutes: ['raven-couloir'],
    guideProgress: { lastPageId: 'access' },
    mapPreferences: { overlay: 'slope', camera: { zoom: 13 } },
  });
});

it.each(STORED_RESOURCE_NAMES)('opens the cache entry of %s', async (name) => {
  const store = await openStorage();

  await store.dispatch(restoreResource(name));

  expect(selectResourceData(store.getState(), name)).toMatchObject({
    fetched_at: '2027-01-13T14:00:00Z',
  });
});

it('opens the downloaded sector', async () => {
  const store = await openStorage();

  await store.dispatch(restoreDownloads());

  expect(selectSectorDownload(store.getState(), 'grands-cirques').status).toBe('ready');
});
