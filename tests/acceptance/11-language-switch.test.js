import { screen } from '@testing-library/react-native';

import { pressRole, pressText } from '../support/pressElement';
import { renderRoutes } from '../support/renderRoutes';

beforeEach(async () => {
  await renderRoutes({ path: 'routes', language: 'fr', isFirstRun: true });
  await pressText('J’ai compris');
});

it('opens in French on a French device', () => {
  expect(screen.getByRole('tab', { name: 'Itinéraires' })).toBeVisible();
  expect(screen.getByText('Couloir du Corbeau')).toBeVisible();
});

it('shows English route names after the switch in Settings', async () => {
  await pressRole('tab', 'Plus');
  await pressText('Réglages');
  await pressText('English');
  await pressRole('button', 'Back');
  await pressRole('tab', 'Routes');

  expect(screen.getByText('Raven Couloir')).toBeVisible();
});
