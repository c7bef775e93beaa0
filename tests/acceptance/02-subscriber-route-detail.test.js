import { screen } from '@testing-library/react-native';

import { buildRoute } from '../builders/routes';
import { renderRoutes } from '../support/renderRoutes';

it('shows a subscriber the difficulty, elevation gain, characteristics and photos', async () => {
  const route = buildRoute({ kind: 'ascent', elevation_gain_m: 420 });

  await renderRoutes({ routes: [route], isSubscriber: true });

  expect(screen.getByText('Difficulty 4 of 4')).toBeVisible();
  expect(screen.getByLabelText('Gain, 420 m')).toBeVisible();
  expect(screen.getByText('Corniced entrance.')).toBeVisible();
  expect(screen.getByLabelText('The Raven descents')).toBeVisible();
});
