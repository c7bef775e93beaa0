import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, renderApp } from '../support/renderApp';

it('opens on the Conditions tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Conditions' })).toBeSelected();
});

it('returns to the tabs from a deep link', async () => {
  await renderApp({ path: 'settings' });

  await flushUpdates(() => fireEvent.press(screen.getByRole('button', { name: 'Back' })));

  expect(screen.getByRole('tab', { name: 'Conditions' })).toBeSelected();
});
