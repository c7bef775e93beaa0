import { createStore } from '../../store/createStore';
import { watchDevice } from '../../store/lifecycle';
import { selectCacheStatus, selectResourceData } from '../../store/resources/selectors';
import { openResource, refreshResources } from '../../store/resources/thunks';
import { buildBulletin, buildBulletinResponse } from '../builders/bulletin';
import { buildRoutesResponse } from '../builders/routes';
import { createTestEnvironment } from '../support/createTestEnvironment';

const AMENDED_RESPONSE = buildBulletinResponse({ bulletin: buildBulletin({ revision: 2 }) });

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

/** Returns a store that follows the device and has loaded revision 1 of the bulletin at `time`. */
async function loadBulletin(time) {
  const environment = createTestEnvironment({
    time,
    responses: { '/bulletin': buildBulletinResponse() },
  });
  const store = await createStore(environment.services);
  store.dispatch(watchDevice());
  await store.dispatch(openResource('bulletin'));
  return {
    ...environment,
    store,
    getRevision: () => selectResourceData(store.getState(), 'bulletin').bulletin.revision,
    refreshBulletin: () => store.dispatch(refreshResources(['bulletin'])),
  };
}

describe('revalidation', () => {
  it.each([
    ['15 minutes old', '2027-01-13T14:00:00Z', '2027-01-13T14:15:00Z', 1],
    ['older than 15 minutes', '2027-01-13T14:00:00Z', '2027-01-13T14:15:01Z', 2],
    ['past the next update', '2027-01-13T22:58:00Z', '2027-01-13T23:00:00Z', 2],
    ['from before the clock was set back', '2027-01-13T14:00:00Z', '2027-01-12T14:00:00Z', 2],
  ])('of an entry %s', async (_name, saveTime, time, expectedRevision) => {
    const { server, setTime, getRevision } = await loadBulletin(saveTime);
    server.responses['/bulletin'] = AMENDED_RESPONSE;

    setTime(time);
    await flushPromises();

    expect(getRevision()).toBe(expectedRevision);
  });

  it.each([
    ['reconnection', { isOffline: true }, { isOffline: false }],
    ['return to the foreground', { isForeground: false }, { isForeground: true }],
  ])('waits for %s', async (_name, suspendedValues, resumedValues) => {
    const { server, switches, setTime, getRevision } = await loadBulletin();
    server.responses['/bulletin'] = AMENDED_RESPONSE;
    switches.setValues(suspendedValues);
    setTime('2027-01-13T15:00:00Z');
    await flushPromises();
    const suspendedRevision = getRevision();

    switches.setValues(resumedValues);
    await flushPromises();

    expect([suspendedRevision, getRevision()]).toEqual([1, 2]);
  });

  it('is forced by a refresh', async () => {
    const { server, refreshBulletin, getRevision } = await loadBulletin();
    server.responses['/bulletin'] = AMENDED_RESPONSE;

    await refreshBulletin();

    expect(getRevision()).toBe(2);
  });

  it('sends one conditional request for concurrent refreshes', async () => {
    const { server, refreshBulletin } = await loadBulletin();
    server.requests.length = 0;

    await Promise.all([refreshBulletin(), refreshBulletin()]);

    expect(server.requests.map(({ headers }) => headers.has('If-None-Match'))).toEqual([true]);
  });
});

describe.each([
  ['a server error', 500],
  ['a captive portal’s page', '<html>Sign in</html>'],
  ['truncated JSON', '{"fetched_at":"2027-01-13T14:00:00Z","bulle'],
  ['a body that breaks the schema', buildBulletinResponse({ bulletin: { revision: 2 } })],
  ['an older response', { ...AMENDED_RESPONSE, fetched_at: '2027-01-13T13:00:00Z' }],
])('%s', (_name, response) => {
  it('does not replace the entry', async () => {
    const { server, refreshBulletin, getRevision } = await loadBulletin();
    server.responses['/bulletin'] = response;

    await refreshBulletin();

    expect(getRevision()).toBe(1);
  });

  it('marks the entry with its original save time', async () => {
    const { server, store, setTime, refreshBulletin } = await loadBulletin();
    server.responses['/bulletin'] = response;
    setTime('2027-01-13T14:05:00Z');

    await refreshBulletin();

    expect(selectCacheStatus(store.getState(), ['bulletin']).savedAt).toBe(
      Date.parse('2027-01-13T14:00:00Z'),
    );
  });
});

it('updates one resource while another fails', async () => {
  const { server, store, getRevision } = await loadBulletin();
  Object.assign(server.responses, { '/bulletin': AMENDED_RESPONSE, '/stations': 500 });

  await store.dispatch(refreshResources(['stations', 'bulletin']));

  expect(getRevision()).toBe(2);
});

it('shows a response that storage refuses', async () => {
  const { server, services, refreshBulletin, getRevision } = await loadBulletin();
  server.responses['/bulletin'] = AMENDED_RESPONSE;
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('The disk is full.'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await refreshBulletin();

  expect(getRevision()).toBe(2);
});

it('dates a response from its request if the app was suspended in between', async () => {
  const { server, store, setTime, refreshBulletin } = await loadBulletin();
  server.responses['/bulletin'] = () => {
    setTime('2027-01-13T20:00:00Z');
    return AMENDED_RESPONSE;
  };

  await refreshBulletin();

  expect(selectCacheStatus(store.getState(), ['bulletin']).savedAt).toBe(
    Date.parse('2027-01-13T14:00:00Z'),
  );
});

it('accepts route changes that the server cached before the full list', async () => {
  const { server, store } = await loadBulletin();
  server.responses['/routes'] = buildRoutesResponse();
  await store.dispatch(openResource('routes'));
  server.responses['/routes'] = buildRoutesResponse([], {
    is_complete: false,
    fetched_at: '2027-01-13T13:59:57Z',
  });

  await store.dispatch(refreshResources(['routes']));

  expect(selectCacheStatus(store.getState(), ['routes']).savedAt).toBeNull();
});
