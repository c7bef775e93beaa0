import { screen } from '@testing-library/react-native';

import { buildBulletin, buildBulletinResponse, buildDay } from '../../builders/bulletin';
import { buildRoute } from '../../builders/routes';
import { flushUpdates } from '../../support/renderApp';
import { renderRoutes } from '../../support/renderRoutes';

const LIMITS_TEXT = 'A regional bulletin does not assess one slope or all that lies above it.';
const UNRATED_DAYS = ['2027-01-13', '2027-01-14', '2027-01-15'].map((date) =>
  buildDay(date, ['no_rating', 'no_rating', 'no_rating']),
);
const VALLEY_ROUTE = buildRoute({ cells: ['W_below'] });

const renderRouteBulletin = (options) =>
  renderRoutes({ path: 'routes/raven-couloir/bulletin', isSubscriber: true, ...options });

it('names the matching problem on Route Detail', async () => {
  await renderRoutes({ isSubscriber: true });

  expect(screen.getByRole('button', { name: /The bulletin names this terrain/ })).toHaveTextContent(
    /Wind slab/,
  );
});

it('shows the special warning on a route that no problem overlaps', async () => {
  const bulletin = buildBulletin({ special_warning_en: 'Avalanches may reach valley trails.' });

  await renderRoutes({
    routes: [VALLEY_ROUTE],
    bulletinResponse: buildBulletinResponse({ bulletin }),
  });

  expect(screen.getByText('Avalanches may reach valley trails.')).toBeVisible();
});

it('shows all three bands for a valley route', async () => {
  await renderRouteBulletin({ routes: [VALLEY_ROUTE] });

  for (const band of ['Alpine', 'Treeline', 'Below treeline']) {
    expect(screen.getByText(band)).toBeVisible();
  }
});

it('says that a problem lies above the route', async () => {
  await renderRouteBulletin({ routes: [{ ...VALLEY_ROUTE, overhead_cells: ['E_alpine'] }] });

  expect(screen.getByText('Above the route')).toBeVisible();
});

it('says that the ratings still apply when no problem overlaps', async () => {
  await renderRouteBulletin({ routes: [VALLEY_ROUTE] });

  expect(screen.getByText(/The danger ratings still apply/)).toBeVisible();
});

it('labels the later days as an outlook', async () => {
  await renderRouteBulletin();

  expect(screen.getAllByText(/^Outlook/).map(({ props }) => props.children)).toEqual([
    'Outlook · Thu Jan 14',
    'Outlook · Fri Jan 15',
  ]);
});

it.each(['routes', 'routes/raven-couloir', 'routes/raven-couloir/bulletin'])(
  'states the limits of a regional bulletin on %s',
  async (path) => {
    await renderRouteBulletin({ path });

    expect(screen.getByText(LIMITS_TEXT)).toBeVisible();
  },
);

it('replaces the overlap when the bulletin expires on an open screen', async () => {
  const { setTime } = await renderRoutes({ isSubscriber: true });

  await flushUpdates(() => setTime('2027-01-13T23:00:01Z'));

  expect(screen.getByText('The bulletin has expired')).toBeVisible();
  expect(screen.queryByText(/Wind slab/)).toBeNull();
});

it.each([
  ['No bulletin on this phone', { bulletinResponse: 500 }],
  ['No bulletin on this phone', { bulletinResponse: buildBulletinResponse({ bulletin: null }) }],
  [
    'The forecast season has ended',
    { bulletinResponse: buildBulletinResponse({ season_ended: true }) },
  ],
  [
    'The bulletin gives no rating',
    {
      bulletinResponse: buildBulletinResponse({ bulletin: buildBulletin({ days: UNRATED_DAYS }) }),
    },
  ],
  ['Outside the forecast area', { routes: [buildRoute({ in_forecast_area: false })] }],
])('says "%s" in place of the overlap', async (expected, options) => {
  await renderRouteBulletin(options);

  expect(screen.getByText(expected)).toBeVisible();
  expect(screen.queryByText(/Wind slab/)).toBeNull();
});
