import { screen } from '@testing-library/react-native';

import { buildClosure } from '../../builders/closures';
import { buildReport } from '../../builders/reports';
import { buildRoute, buildRoutesResponse } from '../../builders/routes';
import { buildStation } from '../../builders/stations';
import { buildWebcam } from '../../builders/webcams';
import { listImageUris } from '../../support/imageUris';
import { pressRole } from '../../support/pressElement';
import { renderMap, tapMap } from '../../support/renderMap';

const ROUTE_PATH = 'map?routeId=raven-couloir';
const RAVEN_TARGET = { type: 'route', id: 'raven-couloir' };
const PIN_RESPONSES = {
  '/reports': { reports: [buildReport()] },
  '/webcams': { webcams: [buildWebcam()] },
  '/stations': { stations: [buildStation()] },
};

describe('a route', () => {
  it('stays selected on return from Route Detail', async () => {
    const environment = await renderMap();
    await tapMap(environment, RAVEN_TARGET);

    await pressRole('button', 'Back');

    expect(screen.getByText('Raven Couloir')).toBeVisible();
    expect(environment.mapPage.getLastPayload('setDisplay').selectedRouteId).toBe('raven-couloir');
  });

  it('stays selected after a tap on open terrain', async () => {
    await tapMap(await renderMap({ path: ROUTE_PATH }));

    expect(screen.getByText('Raven Couloir')).toBeVisible();
  });

  it('is deselected from its card', async () => {
    await renderMap({ path: ROUTE_PATH });

    await pressRole('button', 'Deselect this route');

    expect(screen.queryByText('Raven Couloir')).toBeNull();
  });

  it('is picked from a chooser where lines overlap', async () => {
    const bowl = buildRoute({ id: 'bowl', name_en: 'Raven Bowl', characteristics_en: 'Wide.' });
    const environment = await renderMap({
      isSubscriber: true,
      responses: { '/routes': buildRoutesResponse([buildRoute(), bowl]) },
    });
    await tapMap(environment, RAVEN_TARGET, { type: 'route', id: 'bowl' });

    await pressRole('button', /Raven Bowl/);

    expect(screen.getByText('Wide.')).toBeVisible();
  });

  it('is brought into view each time that Route Detail shows it on the map', async () => {
    const environment = await renderMap({ path: 'routes/raven-couloir' });
    await pressRole('button', 'Show on map');
    await tapMap(environment, RAVEN_TARGET);

    await pressRole('button', 'Show on map');

    const bounds = [-63, 48.6, -62.9905, 48.6];
    expect(environment.mapPage.listPayloads('moveCamera')).toMatchObject([{ bounds }, { bounds }]);
  });

  it('reaches the page with free values only', async () => {
    const { mapPage } = await renderMap({ language: 'fr' });

    expect(mapPage.getFeatures('routes')[0].properties).toEqual({
      ...RAVEN_TARGET,
      name: 'Couloir du Corbeau',
      kind: 'descent',
      isClosed: false,
    });
  });

  it.each([
    ['a free user no photo', false, []],
    ['a subscriber its photo', true, ['https://api.example/files/raven-thumbnail.webp']],
  ])('shows %s on its card', async (_description, isSubscriber, expectedUris) => {
    await renderMap({ path: ROUTE_PATH, isSubscriber });

    expect(listImageUris()).toEqual(expectedUris);
  });
});

describe('a pin', () => {
  it.each([
    ['report', 'report-1', 'Read the report', 'Small slab in the east bowl'],
    ['webcam', 'frimas', 'Open the webcam', 'Mont Frimas'],
    ['station', 'summit', 'Open the station', 'Sommet des Cirques'],
  ])('of a %s opens a sheet that leads to its screen', async (type, id, buttonTitle, title) => {
    await tapMap(await renderMap({ responses: PIN_RESPONSES }), { type, id });

    await pressRole('button', buttonTitle);

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Back' })).toBeVisible();
  });

  it('is centred by a link', async () => {
    const { mapPage } = await renderMap({
      path: 'map?pinType=webcam&pinId=frimas',
      responses: PIN_RESPONSES,
    });

    expect(mapPage.getLastPayload('moveCamera')).toEqual({ center: [-63.11, 48.54], zoom: 14 });
  });
});

it.each(['map?routeId=withdrawn', 'map?pinType=constructor&pinId=1'])(
  'leaves the camera alone for the link %s',
  async (path) => {
    const { mapPage } = await renderMap({ path });

    expect(screen.getByRole('button', { name: 'Map layers' })).toBeVisible();
    expect(mapPage.listPayloads('moveCamera')).toEqual([]);
  },
);

it('zooms to a sector whose name is tapped', async () => {
  const environment = await renderMap();

  await tapMap(environment, { type: 'sector', id: 'grands-cirques' });

  expect(environment.mapPage.getLastPayload('moveCamera').bounds).toEqual([-63.1, 48.5, -63, 48.6]);
});

describe('a closure', () => {
  const renderClosure = (overrides) =>
    renderMap({
      path: ROUTE_PATH,
      responses: { '/closures': { closures: [buildClosure(overrides)] } },
    });

  it('marks the routes of its sector', async () => {
    const { mapPage } = await renderClosure();

    expect(mapPage.getFeatures('routes')[0].properties.isClosed).toBe(true);
    expect(screen.getByText('Closed')).toBeVisible();
  });

  it('marks no route before its first day', async () => {
    const { mapPage } = await renderClosure({ starts_on: '2027-01-14' });

    expect(mapPage.getFeatures('routes')[0].properties.isClosed).toBe(false);
  });

  it('has a pin that gives its reason', async () => {
    const environment = await renderClosure();

    await tapMap(environment, environment.mapPage.getFeatures('pins')[0].properties);

    expect(screen.getByText('Caribou habitat')).toBeVisible();
  });
});
