import { screen } from '@testing-library/react-native';

import { buildReport } from '../../builders/reports';
import { buildSector } from '../../builders/sectors';
import { pressRole } from '../../support/pressElement';
import { renderConditions } from '../../support/renderConditions';

function renderReport(overrides) {
  const responses = { '/reports': { reports: [buildReport(overrides)] } };
  return renderConditions({ path: 'reports/report-1', responses });
}

it('lists a report with its type, date and nearest sector', async () => {
  const sectors = [
    buildSector({ id: 'far', name: 'Mont Borée', bbox: [-63.3, 48.5, -62.99, 48.7] }),
    buildSector({ id: 'near', name: 'Grands Cirques', bbox: [-63.1, 48.5, -62.9, 48.7] }),
  ];

  await renderConditions({ path: 'reports', responses: { '/sectors': { sectors } } });

  expect(screen.getByText('Avalanche')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday, Tue Jan 12 · Grands Cirques')).toBeOnTheScreen();
});

it('opens a report’s detail from the list', async () => {
  await renderConditions({ path: 'reports' });

  await pressRole('button', 'Small slab in the east bowl');

  expect(screen.getByText('Submitted yesterday at 16:30')).toBeOnTheScreen();
  expect(screen.getByText('48.60000° N, 63.00000° W')).toBeOnTheScreen();
});

it('links to the full report', async () => {
  const { services } = await renderReport();

  await pressRole('button', 'Open the full report');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://reports.example/report-1');
});

it('opens the viewer from a photo', async () => {
  const urls = ['/files/crown.webp', '/files/debris.webp'];
  await renderReport({ photo_urls: urls, thumbnail_urls: urls });

  await pressRole('button', 'Photo 2 of 2');

  expect(screen.getByRole('button', { name: 'Previous photo' })).toBeOnTheScreen();
});

it('opens the map from a report', async () => {
  await renderReport();

  await pressRole('button', 'Show on map');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});
