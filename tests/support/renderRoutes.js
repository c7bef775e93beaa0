import { buildBulletinResponse } from '../builders/bulletin';
import { buildRoute, buildRoutesResponse } from '../builders/routes';
import { buildSectorFixture } from '../builders/sectors';
import { createTestEnvironment } from './createTestEnvironment';
import { publishSectors } from './publishSectors';
import { launchApp } from './renderApp';

/** Renders the app with one sector, its routes and a bulletin; by default on Route Detail. */
export async function renderRoutes({
  path = 'routes/raven-couloir',
  routes = [buildRoute()],
  closures = [],
  bulletinResponse = buildBulletinResponse(),
  ...options
} = {}) {
  const environment = createTestEnvironment({
    responses: {
      '/routes': buildRoutesResponse(routes),
      '/closures': { closures },
      '/bulletin': bulletinResponse,
    },
    ...options,
  });
  publishSectors(environment, [buildSectorFixture()]);
  await launchApp(environment, path);
  return environment;
}
