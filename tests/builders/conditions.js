import { buildBulletinResponse } from './bulletin';
import { buildReport } from './reports';
import { buildStation } from './stations';
import { buildAlpineForecast, buildPublicForecast, buildSnowReport } from './weather';
import { buildWebcam } from './webcams';

/** The response of each path that the conditions screens request. */
export function buildConditionsResponses(overrides) {
  return {
    '/bulletin': buildBulletinResponse(),
    '/closures': { closures: [] },
    '/alpine-forecast': { forecast: buildAlpineForecast() },
    '/public-forecast': { forecast: buildPublicForecast() },
    '/snow-report': { report: buildSnowReport() },
    '/webcams': { webcams: [buildWebcam()] },
    '/stations': { stations: [buildStation()] },
    '/reports': { reports: [buildReport()] },
    ...overrides,
  };
}

/** The same paths on a server that has no content. */
export const EMPTY_CONDITIONS_RESPONSES = {
  '/bulletin': buildBulletinResponse({ bulletin: null }),
  '/closures': { closures: [] },
  '/alpine-forecast': { forecast: null },
  '/public-forecast': { forecast: null },
  '/snow-report': { report: null },
  '/webcams': { webcams: [] },
  '/stations': { stations: [] },
  '/reports': { reports: [] },
};

/** The same paths, each with `response`. */
export function buildUniformResponses(response) {
  return Object.fromEntries(
    Object.keys(EMPTY_CONDITIONS_RESPONSES).map((path) => [path, response]),
  );
}
