import { screen } from '@testing-library/react-native';

import { buildRange } from '../../builders/range';
import { pressText } from '../../support/pressElement';
import { flushUpdates, renderApp, restartApp } from '../../support/renderApp';

const CONTACT = { name_en: 'Park wardens', name_fr: 'Gardes-parc', phone: '+1 (418) 555-0100' };
const POINT = [-63.01234, 48.56789];

const renderEmergency = (switchValues) =>
  renderApp({
    path: 'emergency',
    responses: { '/range': { range: buildRange({ emergency_contacts: [CONTACT] }) } },
    switchValues,
  });

it('dials a contact after an offline start', async () => {
  const environment = await renderEmergency();
  await flushUpdates(() => environment.switches.setValues({ isOffline: true }));
  await restartApp(environment, 'emergency');

  await pressText('Park wardens');

  expect(environment.services.links.openUrl).toHaveBeenCalledWith('tel:+14185550100');
});

it('shows the rescue steps on a phone that has never been online', async () => {
  await renderEmergency({ isOffline: true });

  expect(screen.getByText('Switch to search')).toBeVisible();
});

it('shows coordinates to a free user who has granted permission', async () => {
  await renderEmergency({ locationPermission: 'granted', position: { point: POINT } });

  expect(screen.getByText(/48\.56789.*63\.01234/)).toBeVisible();
});

it('does not show the coordinates of a fix that is 5 minutes old', async () => {
  await renderEmergency({
    locationPermission: 'granted',
    position: { point: POINT, ageMs: 300_000 },
  });

  expect(screen.getByText('Finding your position…')).toBeVisible();
});

it.each([
  ['Location is turned off', { hasLocationServices: false }],
  ['Névé has no access to your position', { locationPermission: 'denied' }],
])('replaces the coordinates with "%s" once the GPS has stopped', async (expected, values) => {
  const { switches, setTime } = await renderEmergency({
    locationPermission: 'granted',
    position: { point: POINT },
  });

  switches.setValues(values);
  await flushUpdates(() => setTime('2027-01-13T14:00:30Z'));

  expect(screen.getByText(expected)).toBeVisible();
});

it('does not prompt for location permission', async () => {
  const { switches } = await renderEmergency({ position: { point: POINT } });

  expect(switches.getValues().locationPermission).toBe('undetermined');
});
