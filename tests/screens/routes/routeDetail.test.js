import { screen } from '@testing-library/react-native';

import { buildClosure } from '../../builders/closures';
import { buildRoute } from '../../builders/routes';
import { pressRole, pressText } from '../../support/pressElement';
import { renderRoutes } from '../../support/renderRoutes';

it('shows the vertical drop of a descent', async () => {
  await renderRoutes({ isSubscriber: true });

  expect(screen.getByLabelText('Vertical, 380 m')).toBeVisible();
});

it('describes the profile in the selected units', async () => {
  await renderRoutes({ isSubscriber: true, units: 'imperial' });

  expect(
    screen.getByLabelText('Elevation profile, from 3,491 ft to 2,244 ft over 0.4 mi.'),
  ).toBeVisible();
});

it('opens a photo with its caption', async () => {
  await renderRoutes({ isSubscriber: true });

  await pressRole('button', 'The Raven descents');

  expect(screen.getByText('The Raven descents')).toBeVisible();
});

it('explains the ATES classes', async () => {
  await renderRoutes();

  await pressText('Complex terrain');

  expect(screen.getByText('Avalanche Terrain Exposure Scale')).toBeVisible();
});

it('shares the route as a GPX file', async () => {
  const { services } = await renderRoutes({ isSubscriber: true });

  await pressRole('button', 'Export as GPX');

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      fileName: 'raven-couloir.gpx',
      text: expect.stringContaining('<trkpt lat="48.600000" lon="-62.990500"/>'),
    }),
  );
});

it('offers no GPX export to a free user', async () => {
  await renderRoutes();

  expect(screen.queryByLabelText('Export as GPX')).toBeNull();
});

it('opens a nearby route in simpler terrain', async () => {
  const simplerRoute = buildRoute({ id: 'lake', name_en: 'Lake Trail', ates: 'simple' });
  await renderRoutes({ routes: [buildRoute(), simplerRoute] });

  await pressText('Lake Trail');

  expect(screen.getByRole('heading', { name: 'Lake Trail' })).toBeVisible();
});

it('explains a link to a withdrawn route', async () => {
  await renderRoutes({ path: 'routes/withdrawn' });

  expect(screen.getByText('This route is no longer in the guide')).toBeVisible();
});

describe('closures', () => {
  it.each([
    [{ ends_on: '2027-01-13' }, 'Closed through Jan 13'],
    [{ ends_on: null }, 'Closed until further notice'],
    [{ starts_on: '2027-01-14' }, 'Closing Jan 14 to Jan 20'],
  ])('states the period %j as "%s"', async (period, expected) => {
    await renderRoutes({ closures: [buildClosure(period)] });

    expect(screen.getByText(expected)).toBeVisible();
  });

  it.each([{ ends_on: '2027-01-12' }, { sector_id: 'lac' }, { route_id: 'lake' }])(
    'omits a closure with %j',
    async (overrides) => {
      await renderRoutes({ closures: [buildClosure(overrides)] });

      expect(screen.queryByText('Caribou habitat')).toBeNull();
    },
  );

  it('opens the text of a closure', async () => {
    await renderRoutes({ closures: [buildClosure()] });

    await pressText('Caribou habitat');

    expect(screen.getByText('A herd is wintering on the plateau.')).toBeVisible();
  });
});
