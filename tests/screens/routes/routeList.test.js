import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildClosure } from '../../builders/closures';
import { buildRoute } from '../../builders/routes';
import { pressRole, pressText } from '../../support/pressElement';
import { flushUpdates, renderApp, restartApp } from '../../support/renderApp';
import { renderRoutes } from '../../support/renderRoutes';

const ROUTES = [buildRoute(), buildRoute({ id: 'lake', name_en: 'Lake Trail', kind: 'ascent' })];

const renderList = (options) => renderRoutes({ path: 'routes', routes: ROUTES, ...options });
const listRouteNames = () =>
  screen.queryAllByText(/^(Raven Couloir|Lake Trail)$/).map(({ props }) => props.children);
const typeQuery = (query) =>
  flushUpdates(() => fireEvent.changeText(screen.getByLabelText('Search 2 routes'), query));

it('filters by the typed name', async () => {
  await renderList();

  await typeQuery('lake');

  expect(listRouteNames()).toEqual(['Lake Trail']);
});

it.each(['Lake Trail', 'Type'])('dismisses the keyboard when "%s" opens', async (name) => {
  await renderList();
  await typeQuery('lake');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressText(name);

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('filters by type', async () => {
  await renderList();

  await pressText('Type');
  await pressRole('checkbox', 'Descent');
  await pressText('Show 1 route');

  expect(listRouteNames()).toEqual(['Raven Couloir']);
});

it('restores the whole list from the no-match state', async () => {
  await renderList();
  await typeQuery('glacier');

  await pressText('Show all routes');

  expect(listRouteNames()).toEqual(['Lake Trail', 'Raven Couloir']);
});

it('lists a saved route after a restart', async () => {
  const environment = await renderList({ path: 'routes/lake' });
  await pressRole('button', 'Save this route');

  await restartApp(environment, 'routes');
  await pressText('Saved');

  expect(listRouteNames()).toEqual(['Lake Trail']);
});

it.each(['Difficulty', 'Aspect'])('opens the Paywall from the locked %s filter', async (name) => {
  await renderList();

  await pressText(name);

  expect(screen.getByText('Restore purchase')).toBeVisible();
});

it('marks only the route that a closure names', async () => {
  await renderList({ closures: [buildClosure({ route_id: 'lake' })] });

  expect(screen.getByRole('button', { name: /Closed/ })).toHaveTextContent(/Lake Trail/);
});

it('renders only the first rows of 1,400 routes', async () => {
  const routes = Array.from({ length: 1400 }, (_, index) => buildRoute({ id: `route-${index}` }));

  await renderList({ routes });

  expect(listRouteNames()).toHaveLength(6);
});

it('explains an empty list', async () => {
  await renderList({ routes: [] });

  expect(screen.getByText('No routes yet')).toBeVisible();
});

it('offers Retry when the routes never loaded', async () => {
  await renderApp({ path: 'routes', responses: { '/routes': 500 } });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});
