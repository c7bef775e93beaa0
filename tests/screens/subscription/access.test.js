import { screen } from '@testing-library/react-native';

import { flushUpdates, restartApp } from '../../support/renderApp';
import { renderRoutes } from '../../support/renderRoutes';

const EXPIRES_AT = '2027-01-13T15:00:00Z';
const UNLOCKED_TEXT = 'Corniced entrance.';
const LOCKED_TEXT = 'For subscribers';

const renderAsSubscriber = () =>
  renderRoutes({
    isSubscriber: true,
    switchValues: { storeSubscription: { product_id: 'monthly', expires_at: EXPIRES_AT } },
  });

it.each([
  ['2027-01-13T14:59:59Z', UNLOCKED_TEXT],
  [EXPIRES_AT, LOCKED_TEXT],
])('online, an open route shows at %s "%s"', async (time, expected) => {
  const { setTime } = await renderAsSubscriber();

  await flushUpdates(() => setTime(time));

  expect(screen.getByText(expected)).toBeVisible();
});

it.each([
  ['2 days', '2027-01-15T15:00:00Z', UNLOCKED_TEXT],
  ['3 days', '2027-01-16T15:00:00Z', UNLOCKED_TEXT],
  ['3 days and 1 s', '2027-01-16T15:00:01Z', LOCKED_TEXT],
])('an offline start %s after expiry (%s) shows "%s"', async (_delay, time, expected) => {
  const environment = await renderAsSubscriber();
  await flushUpdates(() => environment.switches.setValues({ isOffline: true }));
  await flushUpdates(() => environment.setTime(time));

  await restartApp(environment, 'routes/raven-couloir');

  expect(screen.getByText(expected)).toBeVisible();
});

it('keeps access when the store reports a renewal', async () => {
  const { switches, setTime } = await renderAsSubscriber();
  switches.setValues({
    storeSubscription: { product_id: 'monthly', expires_at: '2027-02-13T15:00:00Z' },
  });

  await flushUpdates(() => setTime('2027-01-20T15:00:00Z'));

  expect(screen.getByText(UNLOCKED_TEXT)).toBeVisible();
});
