import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildBulletinResponse } from '../../builders/bulletin';
import { buildClosure } from '../../builders/closures';
import { buildUniformResponses } from '../../builders/conditions';
import { buildReading, buildStation } from '../../builders/stations';
import { buildPublicForecast, buildWarning } from '../../builders/weather';
import { createTestEnvironment } from '../../support/createTestEnvironment';
import { pressRole } from '../../support/pressElement';
import { flushUpdates, launchApp } from '../../support/renderApp';
import { renderConditions } from '../../support/renderConditions';

const neverRespond = () => new Promise(() => {});
const PENDING_RESPONSES = { ...buildUniformResponses(neverRespond), '/range': neverRespond };

describe('start', () => {
  // The literal stored form stands for an entry that an earlier release of the app wrote.
  it('shows the ratings of a stored entry before any request completes', async () => {
    const environment = createTestEnvironment({ responses: PENDING_RESPONSES });
    const data = { fetched_at: '2027-01-13T00:00:00Z', ...buildBulletinResponse() };
    const value = { data, etag: 'W/"1"', savedAt: Date.parse('2027-01-13T00:00:00Z') };
    environment.storedValues.set('resources/bulletin', JSON.stringify({ formatVersion: 1, value }));

    await launchApp(environment);

    expect(screen.getByLabelText('Alpine: 3 Considerable')).toBeOnTheScreen();
    expect(screen.getByText('Saved at 19:00 on Tue Jan 12')).toBeOnTheScreen();
  });

  it('shows the ratings after the /bulletin response alone when nothing is stored', async () => {
    await renderConditions({
      responses: { ...PENDING_RESPONSES, '/bulletin': buildBulletinResponse() },
    });

    expect(screen.getByLabelText('Alpine: 3 Considerable')).toBeOnTheScreen();
    expect(screen.getByText('Issued Tue Jan 12 at 18:00 EST')).toBeOnTheScreen();
  });
});

it('requests every resource of the screen on pull to refresh, however recent', async () => {
  const { server } = await renderConditions();
  server.requests.length = 0;

  await flushUpdates(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(server.requests.map(({ url }) => url).sort()).toEqual([
    '/alpine-forecast',
    '/bulletin',
    '/closures',
    '/public-forecast',
    '/reports',
    '/snow-report',
    '/stations',
    '/webcams',
  ]);
});

it('summarizes each current source', async () => {
  await renderConditions({ time: '2027-01-13T14:12:00Z' });

  for (const summary of [
    'Updated 09:12',
    'Flurries easing · ridge wind NW 40 km/h',
    '18 cm of new snow',
    'Snow report, Wed Jan 13 · base 164 cm',
    'High −11 °C Flurries',
    '1 camera 12 min ago',
    '−16 °C at 1,190 m 55 km/h from NW',
    '1 in 7 days Latest yesterday',
  ]) {
    expect(screen.getByText(summary)).toBeOnTheScreen();
  }
});

it('replaces the values of day-old sources with their ages', async () => {
  await renderConditions({ time: '2027-01-14T14:00:00Z' });

  for (const summary of [
    'Expired yesterday at 18:00',
    'Wed Jan 13 · yesterday',
    'Issued 28 h ago',
    '1 camera 24 h ago',
    'Last reading 24 h ago',
  ]) {
    expect(screen.getByText(summary)).toBeOnTheScreen();
  }
  expect(screen.queryByText('18 cm of new snow')).toBeNull();
});

it('takes the station tile’s values from the first station that is current', async () => {
  const stations = [
    buildStation({ readings: [buildReading({ time: '2027-01-13T07:00:00Z' })] }),
    buildStation({
      id: 'valley',
      elevation_m: 250,
      readings: [buildReading({ temp_c: -4, wind_kmh: 0 })],
    }),
  ];

  await renderConditions({ responses: { '/stations': { stations } } });

  expect(screen.getByText('−4 °C at 250 m 0 km/h')).toBeOnTheScreen();
});

it('signals a weather warning on the weather tile', async () => {
  const forecast = buildPublicForecast({ warnings: [buildWarning()] });

  await renderConditions({ responses: { '/public-forecast': { forecast } } });

  expect(screen.getByLabelText('Weather alert in effect')).toBeOnTheScreen();
});

it('lists the closures', async () => {
  await renderConditions({ responses: { '/closures': { closures: [buildClosure()] } } });

  expect(screen.getByText('Caribou habitat')).toBeOnTheScreen();
});

it.each([
  ['Alpine forecast', 'Freezing level'],
  ['18 cm of new snow', 'Surface conditions'],
  ['Weather', 'Sunrise'],
  ['Webcams', 'Mont Frimas'],
  ['Stations', 'Sommet des Cirques'],
  ['Reports', 'Small slab in the east bowl'],
])('opens the screen of "%s"', async (buttonName, expectedText) => {
  await renderConditions();

  await pressRole('button', buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
