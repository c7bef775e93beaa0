import { screen } from '@testing-library/react-native';

import { pressRole } from '../support/pressElement';
import { renderApp } from '../support/renderApp';

it('opens on the Conditions tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Conditions' })).toBeSelected();
});

it('returns to the tabs from a deep link', async () => {
  await renderApp({ path: 'settings' });

  await pressRole('button', 'Back');

  expect(screen.getByRole('tab', { name: 'Conditions' })).toBeSelected();
});
