import { screen } from '@testing-library/react-native';

import { pressRole } from '../../support/pressElement';
import { flushUpdates } from '../../support/renderApp';
import { movePosition, renderMapWithPosition, sendFromPage } from '../../support/renderMap';

const CONSOLE_METHOD_NAMES = ['debug', 'log', 'info', 'warn', 'error'];

/** Follows a skier at `point`, whose tile is at `tileOffset`, and returns all that the app sent. */
async function recordRequests(point, tileOffset) {
  const environment = await renderMapWithPosition(null);
  await pressRole('button', 'Show my position');
  await movePosition(environment, { point });
  await sendFromPage(environment, 'cameraChanged', {
    center: point,
    zoom: 14,
    bearing: 0,
    pitch: 0,
  });
  await sendFromPage(environment, 'longPressed', { point });
  const range = { key: 'range-vector.pmtiles', offset: tileOffset, length: 5000 };
  await environment.mapPage.sendRequest('readRange', range);
  // Every open resource is requested again.
  await flushUpdates(() => environment.setTime('2027-01-13T15:00:00Z'));
  expect(environment.mapPage.listPayloads('followPoint')).toContainEqual(point);
  screen.unmount();

  const apiRequests = environment.server.requests.map(({ url, params, headers, data }) => ({
    url,
    params,
    headers,
    data,
  }));
  return JSON.stringify([apiRequests, environment.fileServer.requests]);
}

it('sends the same requests from two different positions', async () => {
  const firstRequests = await recordRequests([-62.98765, 48.61234], 20_000);
  const secondRequests = await recordRequests([-63.04321, 48.55678], 180_000);

  expect(firstRequests).toContain('range-vector.pmtiles');
  expect(secondRequests).toBe(firstRequests);
});

it('writes no position to the log', async () => {
  const spies = CONSOLE_METHOD_NAMES.map((name) => jest.spyOn(console, name));

  await recordRequests([-62.98765, 48.61234], 20_000);

  expect(JSON.stringify(spies.map((spy) => spy.mock.calls))).not.toMatch(/62\.98|48\.61/);
});
