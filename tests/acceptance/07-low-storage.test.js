import { screen } from '@testing-library/react-native';

import { buildSectorFixture } from '../builders/sectors';
import { pressRole } from '../support/pressElement';
import { renderOfflineMaps } from '../support/renderOfflineMaps';

async function startDownload(freeBytes) {
  const fixture = buildSectorFixture({ size_bytes: 100e6 });
  const environment = await renderOfflineMaps([fixture], { switchValues: { freeBytes } });
  await pressRole('button', 'Download Grands Cirques');
  return environment;
}

it('blocks a 100 MB sector with 149 MB free, and states both amounts', async () => {
  const { fileServer } = await startDownload(149e6);

  expect(screen.getByText(/Not enough storage: 150 MB needed, 149 MB available/)).toBeVisible();
  expect(fileServer.requests).toEqual([]);
});

it('downloads it with 150 MB free', async () => {
  await startDownload(150e6);

  expect(screen.getByText('Ready')).toBeVisible();
});
