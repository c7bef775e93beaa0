import AppText from '../../../components/ui/AppText';
import { locatePointNearRoute } from '../../builders/map';
import { buildRoute, buildRoutesResponse } from '../../builders/routes';
import { flushUpdates } from '../../support/renderApp';
import { movePosition, renderMapWithPosition } from '../../support/renderMap';

jest.mock('../../../components/ui/AppText', () =>
  jest.fn(jest.requireActual('../../../components/ui/AppText').default),
);

describe.each([136, 1400])('a GPS fix on a map of %i routes', (routeCount) => {
  let environment;

  beforeEach(async () => {
    const otherRoutes = Array.from({ length: routeCount - 1 }, (_, index) =>
      buildRoute({ id: `route-${index}` }),
    );
    environment = await renderMapWithPosition(
      { point: locatePointNearRoute(200) },
      { responses: { '/routes': buildRoutesResponse([buildRoute(), ...otherRoutes]) } },
    );
    // The navigators render once more after their own timers.
    await flushUpdates(() => jest.advanceTimersByTime(1000));
    AppText.mockClear();
    environment.mapPage.messages = [];
    await movePosition(environment, { point: locatePointNearRoute(210) });
  });

  it('renders no text but the off-route chip', () => {
    expect(AppText.mock.calls.map(([{ children }]) => children)).toEqual([
      'Off route · 210\u00A0m',
    ]);
  });

  it('sends the page nothing but the position', () => {
    expect(environment.mapPage.messages).toMatchObject([
      { type: 'setFeatures', payload: { sourceId: 'position' } },
    ]);
  });
});
