import { screen } from '@testing-library/react-native';

import { buildRange } from '../../builders/range';
import { pressText } from '../../support/pressElement';
import { renderApp, restartApp } from '../../support/renderApp';
import { renderRoutes } from '../../support/renderRoutes';

const NOTICE_PATTERN = /does not replace avalanche training or your own judgment/;

it('shows the notice on the first run', async () => {
  await renderApp({ isFirstRun: true });

  expect(screen.getByText(NOTICE_PATTERN)).toBeVisible();
});

it('does not repeat an accepted notice', async () => {
  const environment = await renderApp({ isFirstRun: true });
  await pressText('I understand');

  await restartApp(environment);

  expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
});

it('applies the selected units after a restart', async () => {
  const environment = await renderRoutes({ path: 'settings', isSubscriber: true });
  await pressText('Imperial');

  await restartApp(environment, 'routes/raven-couloir');

  expect(screen.getByLabelText('Vertical, 1,247 ft')).toBeVisible();
});

it('shows the subscription status', async () => {
  await renderApp({ path: 'settings', isSubscriber: true });

  expect(screen.getByText('Active until December 1, 2027')).toBeVisible();
});

it('shows the storage that downloaded sectors use', async () => {
  const environment = await renderRoutes();
  await pressText('Download');
  await screen.findByText('Sector saved and up to date');

  await restartApp(environment, 'settings');

  expect(screen.getByText('Storage used: 9 kB')).toBeVisible();
});

it('credits the range’s data sources', async () => {
  const attributions = [
    { text_en: 'Elevation: LiDAR survey', text_fr: 'Relief : LiDAR', url: null },
  ];

  await renderApp({
    path: 'about',
    responses: { '/range': { range: buildRange({ attributions }) } },
  });

  expect(screen.getByText('Elevation: LiDAR survey')).toBeVisible();
});

it.each([
  ['Terms of use', 'You travel at your own risk'],
  ['Privacy', 'We collect nothing about you'],
])('opens %s from About', async (title, expected) => {
  await renderApp({ path: 'about' });

  await pressText(title);

  expect(screen.getByText(expected)).toBeVisible();
});
