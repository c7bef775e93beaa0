import { screen } from '@testing-library/react-native';

import { buildBulletinResponse } from '../../builders/bulletin';
import { buildClosure } from '../../builders/closures';
import { buildSectorFixture } from '../../builders/sectors';
import { pressText } from '../../support/pressElement';
import { publishSectors } from '../../support/publishSectors';
import { flushUpdates } from '../../support/renderApp';
import { renderRoutes } from '../../support/renderRoutes';

const TUESDAY_EVENING = '2027-01-13T01:00:00Z';

it('downloads the route’s sector with one tap', async () => {
  await renderRoutes();

  await pressText('Download');

  expect(await screen.findByText('Sector saved and up to date')).toBeVisible();
});

it('reports a newer version of the sector', async () => {
  const environment = await renderRoutes();
  await pressText('Download');
  await screen.findByText('Sector saved and up to date');

  publishSectors(environment, [buildSectorFixture({ fileSizes: { 'new.webp': 100 } })]);
  await flushUpdates(() => environment.setTime('2027-01-13T15:00:00Z'));

  expect(screen.getByText('Sector update available')).toBeVisible();
});

it.each([
  ['2027-01-13T20:59:00Z', 'For Wed Jan 13'],
  ['2027-01-13T21:00:00Z', 'For Thu Jan 14'],
])('at %s checks "%s"', async (time, expected) => {
  await renderRoutes({ time });

  expect(screen.getByText(expected)).toBeVisible();
});

it('accepts the evening bulletin for the next day', async () => {
  await renderRoutes({ time: TUESDAY_EVENING });

  expect(screen.getByText('Saved bulletin covers the day')).toBeVisible();
});

it('does not accept an outlook day of a bulletin that expires first', async () => {
  await renderRoutes({ time: '2027-01-13T22:00:00Z' });

  expect(screen.getByText('No saved bulletin covers the day')).toBeVisible();
});

it('fetches a missing bulletin with one tap', async () => {
  const { server } = await renderRoutes({ bulletinResponse: 500 });
  server.responses['/bulletin'] = buildBulletinResponse();

  await pressText('Refresh');

  expect(screen.getByText('Saved bulletin covers the day')).toBeVisible();
});

it.each([
  ['2027-01-14T04:59:00Z', 'Subscription is due for renewal'],
  ['2027-01-14T05:00:00Z', 'Subscription lasts through the day'],
])('reports a subscription that expires at %s as "%s"', async (expiresAt, expected) => {
  const storeSubscription = { product_id: 'monthly', expires_at: expiresAt };

  await renderRoutes({ isSubscriber: true, switchValues: { storeSubscription } });

  expect(screen.getByText(expected)).toBeVisible();
});

it('reports in the evening a closure that starts the next day', async () => {
  await renderRoutes({
    time: TUESDAY_EVENING,
    closures: [buildClosure({ starts_on: '2027-01-13' })],
  });

  expect(screen.getByText('A closure applies')).toBeVisible();
});

it('does not rely on closures saved more than a day ago', async () => {
  const { switches, setTime } = await renderRoutes();

  await flushUpdates(() => switches.setValues({ isOffline: true }));
  await flushUpdates(() => setTime('2027-01-14T14:01:00Z'));

  expect(screen.getByText('Closures not checked recently')).toBeVisible();
});
