import { buildSectorFixture } from '../builders/sectors';
import { createTestEnvironment } from './createTestEnvironment';
import { pressRole } from './pressElement';
import { publishSectors } from './publishSectors';
import { launchApp } from './renderApp';

/** Takes results of buildSectorFixture and the options of createTestEnvironment. */
export async function renderOfflineMaps(fixtures, options) {
  const environment = createTestEnvironment(options);
  publishSectors(environment, fixtures);
  await launchApp(environment, 'offline-maps');
  return environment;
}

export async function renderSavedSector(fixture = buildSectorFixture(), options) {
  const environment = await renderOfflineMaps([fixture], options);
  await pressRole('button', `Download ${fixture.sector.name}`);
  return environment;
}
