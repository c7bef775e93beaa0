import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { createTestEnvironment } from '../support/createTestEnvironment';
import { pressRole, pressText } from '../support/pressElement';
import { launchApp } from '../support/renderApp';

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const environment = createTestEnvironment();
  jest.spyOn(environment.services.billing, 'getProducts').mockResolvedValueOnce([null]);
  await launchApp(environment, 'subscription');
});

it('replaces a screen that throws with a message', () => {
  expect(screen.getByText('Something went wrong')).toBeVisible();
});

it('keeps the status bar legible on the dark header', () => {
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
});

it('leaves the other screens reachable', async () => {
  await pressRole('button', 'Back');

  expect(screen.getByRole('tab', { name: 'Conditions' })).toBeSelected();
});

it('renders the screen again on Retry', async () => {
  await pressText('Retry');

  expect(screen.getByText('Restore purchase')).toBeVisible();
});
