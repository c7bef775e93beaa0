import { screen } from '@testing-library/react-native';

import { locatePointNearRoute } from '../builders/map';
import { pressRole } from '../support/pressElement';
import { movePosition, renderMap, tapMap } from '../support/renderMap';

let environment;

beforeEach(async () => {
  environment = await renderMap({ isSubscriber: true });
  await tapMap(environment, { type: 'route', id: 'raven-couloir' });
  await pressRole('button', 'Back');
  await pressRole('button', 'Show my position');
  await movePosition(environment, { point: locatePointNearRoute(200) });
});

it('shows the off-route chip at 200 m', () => {
  expect(screen.getByText('Off route · 200 m')).toBeVisible();
});

it('hides the off-route chip at 50 m', async () => {
  await movePosition(environment, { point: locatePointNearRoute(50) });

  expect(screen.queryByText(/Off route/)).toBeNull();
});
