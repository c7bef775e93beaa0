import { screen } from '@testing-library/react-native';

import { pressText } from '../support/pressElement';
import { renderMap, tapMap } from '../support/renderMap';

beforeEach(async () => {
  await tapMap(await renderMap(), { type: 'route', id: 'raven-couloir' });
});

it('shows a free user the name, type and exposure of a route tapped on the map', () => {
  expect(screen.getByRole('heading', { name: 'Raven Couloir' })).toBeVisible();
  expect(screen.getByText('Descent')).toBeVisible();
  expect(screen.getByText('Complex')).toBeVisible();
});

it('locks the other fields', () => {
  expect(screen.getByText('For subscribers')).toBeVisible();
  expect(screen.queryByText(/Difficulty 4|380|Corniced entrance/)).toBeNull();
});

it('opens the Paywall from the lock', async () => {
  await pressText('For subscribers');

  expect(screen.getByText('Every line in the range')).toBeVisible();
});
