import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

export function pressText(text) {
  return flushUpdates(() => fireEvent.press(screen.getByText(text)));
}

export function pressRole(role, name) {
  return flushUpdates(() => fireEvent.press(screen.getByRole(role, { name })));
}
