import { screen } from '@testing-library/react-native';

import { buildClosure } from '../builders/closures';
import { buildSectorFixture } from '../builders/sectors';
import { pressRole } from '../support/pressElement';
import { renderConditions, restartOffline } from '../support/renderConditions';
import { renderOfflineMaps } from '../support/renderOfflineMaps';

it.each([
  ['2026-12-30T14:00:00Z', 'Offline · Saved at 09:00 on December 30, 2026'],
  ['2026-01-13T14:00:00Z', 'Offline · Saved at 09:00 on January 13, 2026'],
])('states the year of conditions saved at %s', async (time, expected) => {
  const environment = await renderConditions({ time });

  await restartOffline(environment, '2027-01-13T14:00:00Z');

  expect(screen.getByText(expected)).toBeVisible();
});

it('states the year of a sector saved last winter', async () => {
  const environment = await renderOfflineMaps([buildSectorFixture()]);
  await pressRole('button', /^Download /);

  await restartOffline(environment, '2028-01-13T14:00:00Z', 'offline-maps');

  expect(screen.getByText('Saved January 13, 2027')).toBeVisible();
});

it('states the year of a closure that ends next winter', async () => {
  const closures = [buildClosure({ starts_on: '2027-01-01', ends_on: '2028-01-15' })];

  await renderConditions({ path: 'closures', responses: { '/closures': { closures } } });

  expect(screen.getByText('Closed through January 15, 2028')).toBeVisible();
});
