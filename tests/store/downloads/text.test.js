import { selectResourceData } from '../../../store/resources/selectors';
import { buildBulletinResponse } from '../../builders/bulletin';
import { buildGuideResponse } from '../../builders/guide';
import { buildRoute, buildRoutesResponse } from '../../builders/routes';
import { buildSectorFixture } from '../../builders/sectors';
import { advanceTime, launchPhone } from './launchPhone';

async function launchAndDownload(responses) {
  const phone = await launchPhone([buildSectorFixture()], { responses });
  await phone.download();
  return phone;
}

function restartOffline(phone) {
  phone.switches.setValues({ isOffline: true });
  return phone.restart();
}

const getRoutes = (phone) => selectResourceData(phone.getState(), 'routes').routes;

it.each([
  ['routes', buildRoutesResponse()],
  ['guide', buildGuideResponse()],
  ['bulletin', buildBulletinResponse()],
  ['ates', { zones: [], rated_area: null }],
  ['closures', { closures: [] }],
])('stores /%s with a sector, although no screen opened it', async (name, response) => {
  const phone = await launchAndDownload({ [`/${name}`]: response });

  await restartOffline(phone);

  expect(selectResourceData(phone.getState(), name)).toMatchObject(response);
});

it('is not ready until the text is stored', async () => {
  const phone = await launchAndDownload({ '/routes': () => Promise.reject(new Error('Timeout.')) });

  expect(phone.getDownload()).toMatchObject({ status: 'queued', progress: 1 });
});

it('fails with the reason "server" if a text endpoint keeps answering 500', async () => {
  const phone = await launchAndDownload({ '/routes': 500 });

  await advanceTime(5000);

  expect(phone.getDownload()).toMatchObject({ status: 'failed', failureReason: 'server' });
});

it('completes if a text endpoint recovers from a 500', async () => {
  const phone = await launchAndDownload({ '/routes': 500 });

  phone.server.responses['/routes'] = buildRoutesResponse();
  await advanceTime(1000);

  expect(phone.getDownload().status).toBe('ready');
});

it('restores 3 MB of geometry although a key-value entry holds 2 MB at most', async () => {
  const coordinates = Array(130_000).fill([-63.123456, 48.123456]);
  const route = buildRoute({ geometry: { type: 'LineString', coordinates } });
  const phone = await launchAndDownload({ '/routes': buildRoutesResponse([route]) });

  await restartOffline(phone);

  expect(getRoutes(phone)[0].geometry.coordinates).toHaveLength(130_000);
});

it('removes an unpublished route at the next launch, although no screen shows routes', async () => {
  const routes = [buildRoute({ id: 'a' }), buildRoute({ id: 'b' })];
  const phone = await launchAndDownload({ '/routes': buildRoutesResponse(routes) });
  const changes = { deleted_ids: ['b'], cursor: '2', is_complete: false };
  phone.server.responses['/routes'] = buildRoutesResponse([], changes);
  await restartOffline(phone);
  phone.setTime('2027-01-14T14:00:00Z');

  phone.switches.setValues({ isOffline: false });
  await advanceTime();
  await restartOffline(phone);

  expect(getRoutes(phone).map(({ id }) => id)).toEqual(['a']);
});

it('reports a sector as damaged until its corrupt routes are fetched again', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await launchAndDownload();
  await phone.services.files.writeText('resources/routes.json', '{');

  await restartOffline(phone);
  expect(phone.getDownload().status).toBe('damaged');

  phone.switches.setValues({ isOffline: false });
  await advanceTime();
  expect(phone.getDownload().status).toBe('ready');
});
