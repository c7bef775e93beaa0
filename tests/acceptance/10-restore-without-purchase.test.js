import { screen } from '@testing-library/react-native';

import { pressRole, pressText } from '../support/pressElement';
import { renderRoutes } from '../support/renderRoutes';

beforeEach(async () => {
  await renderRoutes();
  await pressText('Unlock this route');
  await pressText('Restore purchase');
});

it('says that no subscription was found', () => {
  expect(screen.getByText('No subscription found')).toBeVisible();
});

it('unlocks nothing', async () => {
  await pressRole('button', 'Close');

  expect(screen.getByText('For subscribers')).toBeVisible();
});
