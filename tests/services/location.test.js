import * as Location from 'expo-location';

import { deviceLocation } from '../../services/location';

jest.mock('expo-location', () => ({ Accuracy: { High: 4 }, watchPositionAsync: jest.fn() }));

it('requests fixes even while the phone is at rest', async () => {
  await deviceLocation.watchPosition(() => {});

  expect(Location.watchPositionAsync.mock.lastCall[0].distanceInterval).toBe(0);
});

it('gives a fix its longitude first', async () => {
  const listener = jest.fn();
  await deviceLocation.watchPosition(listener);

  const [, emitPosition] = Location.watchPositionAsync.mock.lastCall;
  emitPosition({ coords: { latitude: 48.6, longitude: -63, accuracy: 8 }, timestamp: 1000 });

  expect(listener).toHaveBeenCalledWith({ point: [-63, 48.6], accuracyMeters: 8, timeMs: 1000 });
});
