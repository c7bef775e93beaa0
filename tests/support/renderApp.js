import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import App from '../../App';
import { createTestEnvironment } from './createTestEnvironment';

const FLUSH_ROUND_COUNT = 4;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Runs `action`, then the promises, effects and immediate timers that follow from it. */
export async function flushUpdates(action) {
  await act(async () => action?.());
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Renders the real App on the phone `environment`, at the deep link `path`. */
export async function launchApp(environment, path = '') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`neve://${path}`);
  render(<App services={environment.services} />);
  await flushUpdates();
}

export async function restartApp(environment, path) {
  screen.unmount();
  await launchApp(environment, path);
}

/** Takes `path` and the options of createTestEnvironment, and returns the environment. */
export async function renderApp({ path, ...options } = {}) {
  const environment = createTestEnvironment(options);
  await launchApp(environment, path);
  return environment;
}
