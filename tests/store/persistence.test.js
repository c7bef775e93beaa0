import fc from 'fast-check';

import { createStore } from '../../store/createStore';
import { selectResourceData } from '../../store/resources/selectors';
import { refreshResources, restoreResource } from '../../store/resources/thunks';
import { toggleSavedRoute } from '../../store/savedRoutes';
import { buildBulletinResponse } from '../builders/bulletin';
import { buildRoutesResponse } from '../builders/routes';
import { createTestEnvironment } from '../support/createTestEnvironment';

const RESOURCE_NAMES = ['range', 'bulletin', 'routes'];
const ITEM_NAMES = [
  'settings',
  'entitlement',
  'savedRoutes',
  'resources/range',
  'resources/bulletin',
  'resources/routes',
];

async function createPopulatedServices() {
  const { services } = createTestEnvironment({
    units: 'imperial',
    isSubscriber: true,
    responses: { '/bulletin': buildBulletinResponse(), '/routes': buildRoutesResponse() },
  });
  const store = await createStore(services);
  store.dispatch(toggleSavedRoute('raven-couloir'));
  await store.dispatch(refreshResources(RESOURCE_NAMES));
  return services;
}

async function rewriteItem({ files, keyValueStore }, name, transformText) {
  if (name === 'resources/routes') {
    await files.writeText(`${name}.json`, transformText(await files.readText(`${name}.json`)));
  } else {
    await keyValueStore.setItem(name, transformText(await keyValueStore.getItem(name)));
  }
}

async function listLostItems(services) {
  const store = await createStore(services);
  await Promise.all(RESOURCE_NAMES.map((name) => store.dispatch(restoreResource(name))));
  const state = store.getState();
  const isIntactByName = {
    settings: state.settings.units === 'imperial',
    entitlement: state.entitlement.active,
    savedRoutes: state.savedRoutes.includes('raven-couloir'),
  };
  for (const name of RESOURCE_NAMES) {
    isIntactByName[`resources/${name}`] = selectResourceData(state, name) !== null;
  }
  return ITEM_NAMES.filter((name) => !isIntactByName[name]);
}

const textTransformArbitrary = fc.oneof(
  fc.nat().map((length) => (text) => text.slice(0, length % text.length)),
  fc.string({ unit: 'binary' }).map((replacement) => () => replacement),
  fc.json().map((replacement) => () => replacement),
  fc.jsonValue().map((value) => () => JSON.stringify({ formatVersion: 1, value })),
);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it('restores every item', async () => {
  expect(await listLostItems(await createPopulatedServices())).toEqual([]);
});

it.each(ITEM_NAMES)('loses only %s when it is truncated or corrupt', async (name) => {
  await fc.assert(
    fc.asyncProperty(textTransformArbitrary, async (transformText) => {
      const services = await createPopulatedServices();

      await rewriteItem(services, name, transformText);

      expect(await listLostItems(services)).toEqual([name]);
    }),
    { seed: 1, numRuns: 50 },
  );
});
