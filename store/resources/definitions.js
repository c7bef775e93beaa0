import { mergeRouteChanges } from '../../domain/routeSync';

/** @typedef {import('../../services/api/schema').paths} ApiPaths */

/**
 * @typedef {object} ResourceDefinition
 * @property {keyof ApiPaths} path
 * @property {boolean} [isLarge] The cache entry is a file.
 * @property {(data: object) => (string | null)[]} [getDeadlines] Instants that make an entry stale.
 * @property {(data: object) => object} [getQuery] Query parameters for an incremental request.
 * @property {(cachedData: object | null, data: object) => object} [mergeData]
 */

/** @type {Record<string, ResourceDefinition>} */
export const RESOURCES = {
  range: { path: '/range' },
  sectors: { path: '/sectors' },
  routes: {
    path: '/routes',
    isLarge: true,
    getQuery: ({ cursor }) => ({ updated_since: cursor }),
    mergeData: mergeRouteChanges,
  },
  ates: { path: '/ates', isLarge: true },
  guide: { path: '/guide', isLarge: true },
  closures: { path: '/closures' },
  bulletin: {
    path: '/bulletin',
    getDeadlines: ({ bulletin, season_ended: hasSeasonEnded }) =>
      bulletin && !hasSeasonEnded ? [bulletin.valid_until, bulletin.next_update_at] : [],
  },
  alpineForecast: { path: '/alpine-forecast' },
  publicForecast: { path: '/public-forecast' },
  snowReport: { path: '/snow-report' },
  webcams: { path: '/webcams' },
  stations: { path: '/stations' },
  reports: { path: '/reports' },
};

export const RESOURCE_NAMES = Object.keys(RESOURCES);
