import { screen } from '@testing-library/react-native';

import { pressRole } from '../support/pressElement';
import { renderMap, tapMap } from '../support/renderMap';

let environment;

beforeEach(async () => {
  environment = await renderMap({
    isSubscriber: true,
    switchValues: { locationPromptAnswer: 'denied' },
  });
  await pressRole('button', 'Show my position');
});

it('explains a denied permission', () => {
  expect(screen.getByText('Location is turned off for Névé')).toBeVisible();
});

it('links to the system settings', async () => {
  await pressRole('button', 'Open settings');

  expect(environment.services.links.openSettings).toHaveBeenCalledTimes(1);
});

it('keeps the map usable', async () => {
  await pressRole('button', 'Not now');

  await tapMap(environment, { type: 'route', id: 'raven-couloir' });

  expect(screen.getByText('Corniced entrance.')).toBeVisible();
});
