import { screen } from '@testing-library/react-native';

import { locatePointNearRoute } from '../../builders/map';
import { pressRole } from '../../support/pressElement';
import { flushUpdates } from '../../support/renderApp';
import {
  movePosition,
  renderMap,
  renderMapWithPosition,
  sendFromPage,
} from '../../support/renderMap';

const POINT = locatePointNearRoute(200);
const NEXT_POINT = locatePointNearRoute(300);

const pressLocate = () => pressRole('button', 'Show my position');
const getDot = ({ mapPage }) => mapPage.getFeatures('position')[0];

describe('locate', () => {
  it('opens the Paywall for a free user, without a permission prompt', async () => {
    const { switches } = await renderMap();

    await pressLocate();

    expect(screen.getByText('Every line in the range')).toBeVisible();
    expect(switches.getValues().locationPermission).toBe('undetermined');
  });

  it('is the only action that prompts a subscriber', async () => {
    const { switches } = await renderMap({ isSubscriber: true });
    expect(switches.getValues().locationPermission).toBe('undetermined');

    await pressLocate();

    expect(switches.getValues().locationPermission).toBe('granted');
  });

  it('explains disabled location services and links to their switch', async () => {
    const { services } = await renderMap({
      isSubscriber: true,
      switchValues: { hasLocationServices: false },
    });

    await pressLocate();
    await pressRole('button', 'Open settings');

    expect(screen.getByText('Location services are off')).toBeVisible();
    expect(services.links.openLocationSettings).toHaveBeenCalledTimes(1);
  });

  it('points to the settings when the system’s location service fails', async () => {
    const { services } = await renderMap({ isSubscriber: true });
    services.location.requestPermission = () => Promise.reject(new Error('Service unavailable.'));

    await pressLocate();

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  it('replaces the explanation with the dot on return from the settings', async () => {
    const environment = await renderMap({
      isSubscriber: true,
      switchValues: { locationPermission: 'denied', position: { point: POINT } },
    });
    await pressLocate();

    await flushUpdates(() => environment.setIsForeground(false));
    environment.switches.setValues({ locationPermission: 'granted' });
    await flushUpdates(() => environment.setIsForeground(true));

    expect(screen.queryByText('Location is turned off for Névé')).toBeNull();
    expect(getDot(environment).geometry.coordinates).toEqual(POINT);
  });
});

describe('the dot', () => {
  it('is hidden from a free user who has granted permission', async () => {
    const environment = await renderMapWithPosition({ point: POINT }, { isSubscriber: false });

    expect(getDot(environment)).toBeUndefined();
  });

  it('is announced as pending before the first fix', async () => {
    await renderMapWithPosition(null);

    expect(screen.getByText('Finding your position')).toBeVisible();
  });

  it('has no accuracy warning at 100 m', async () => {
    await renderMapWithPosition({ point: POINT, accuracyMeters: 100 });

    expect(screen.queryByText(/Low accuracy/)).toBeNull();
  });

  it('is marked as low accuracy at 101 m', async () => {
    const environment = await renderMapWithPosition({ point: POINT, accuracyMeters: 101 });

    expect(screen.getByText('Low accuracy · ±101 m')).toBeVisible();
    expect(getDot(environment).properties.quality).toBe('inaccurate');
  });

  it('shows the age of a fix from 5 minutes ago, and no off-route status', async () => {
    const environment = await renderMapWithPosition({
      point: POINT,
      accuracyMeters: 8,
      ageMs: 300_000,
    });

    expect(getDot(environment).properties.quality).toBe('stale');
    expect(screen.getByText('Last position · 5 min ago')).toBeVisible();
    expect(screen.queryByText(/Off route/)).toBeNull();
  });

  it('turns stale a minute after the last fix, between two clock ticks', async () => {
    const environment = await renderMapWithPosition({ point: POINT });

    environment.services.clock.getTime = () => Date.parse('2027-01-13T14:01:01Z');
    await flushUpdates(() => jest.advanceTimersByTime(61_000));

    expect(getDot(environment).properties.quality).toBe('stale');
  });

  it('turns stale as soon as location services are found to be off', async () => {
    const environment = await renderMapWithPosition({ point: POINT });
    environment.switches.setValues({ hasLocationServices: false });

    await flushUpdates(() => environment.setTime('2027-01-13T14:00:10Z'));

    expect(getDot(environment).properties.quality).toBe('stale');
  });

  it('says so when its accuracy is unknown', async () => {
    await renderMapWithPosition({ point: POINT, accuracyMeters: null });

    expect(screen.getByText('Accuracy unknown')).toBeVisible();
  });

  it('is the only content that a fix sends to the page', async () => {
    const environment = await renderMapWithPosition({ point: POINT });
    environment.mapPage.messages = [];

    await movePosition(environment, { point: NEXT_POINT });

    expect(environment.mapPage.messages).toMatchObject([{ payload: { sourceId: 'position' } }]);
  });
});

describe('follow mode', () => {
  it('keeps the camera on each fix', async () => {
    const environment = await renderMapWithPosition({ point: POINT });
    await pressLocate();

    await movePosition(environment, { point: NEXT_POINT });

    expect(environment.mapPage.getLastPayload('followPoint')).toEqual(NEXT_POINT);
  });

  it('ends when the user pans', async () => {
    const environment = await renderMapWithPosition({ point: POINT });
    await pressLocate();

    await sendFromPage(environment, 'followInterrupted');

    expect(environment.mapPage.getLastPayload('followPoint')).toBeNull();
  });

  it('leaves the camera alone for a position outside the map', async () => {
    const { mapPage } = await renderMapWithPosition({ point: [-71.2, 46.8] });

    await pressLocate();

    expect(screen.getByText('You’re outside this map')).toBeVisible();
    expect(mapPage.getLastPayload('followPoint')).toBeNull();
  });
});

describe('the GPS', () => {
  async function startWatching() {
    const environment = await renderMap({ isSubscriber: true });
    const stopWatching = jest.fn();
    environment.services.location.watchPosition = async () => stopWatching;
    await pressLocate();
    return { environment, stopWatching };
  }

  it.each([
    ['the map loses focus', () => pressRole('tab', 'Routes')],
    ['the app goes to the background', (phone) => flushUpdates(() => phone.setIsForeground(false))],
    ['the entitlement ends', (phone) => flushUpdates(() => phone.setTime('2027-12-09T00:00:00Z'))],
  ])('stops when %s', async (_description, causeStop) => {
    const { environment, stopWatching } = await startWatching();

    await causeStop(environment);

    expect(stopWatching).toHaveBeenCalledTimes(1);
  });

  it('keeps running across clock ticks', async () => {
    const { environment, stopWatching } = await startWatching();

    await flushUpdates(() => environment.setTime('2027-01-13T14:01:00Z'));

    expect(stopWatching).not.toHaveBeenCalled();
  });
});
