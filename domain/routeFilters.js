import { normalizeText } from './textSearch';

/** Each list holds the accepted values of the route field of that name; empty accepts all. */
export const EMPTY_FILTERS = { sector_id: [], ates: [], kind: [], difficulty: [], aspect: [] };

const PREMIUM_FIELD_NAMES = ['difficulty', 'aspect'];

export function isFilterLocked(fieldName, hasAccess) {
  return !hasAccess && PREMIUM_FIELD_NAMES.includes(fieldName);
}

/** Sorts by name, the only order that reveals no locked value, and prepares the search text. */
export function buildRouteIndex(routes, getName) {
  return routes
    .map((route) => ({
      route,
      // It starts with the displayed name, so it is also the sort key.
      searchText: normalizeText(`${getName(route)}\n${route.name_fr}\n${route.name_en}`),
    }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** `requiredIds` is null or the only route ids to accept. Locked filters have no effect. */
export function filterRoutes(routeIndex, { query, filters, requiredIds, hasAccess }) {
  const terms = normalizeText(query).split(/[\s-]+/);
  const requiredIdSet = requiredIds && new Set(requiredIds);
  const activeFilters = Object.entries(filters).filter(
    ([fieldName, values]) => values.length > 0 && !isFilterLocked(fieldName, hasAccess),
  );
  return routeIndex
    .filter(({ searchText }) => terms.every((term) => searchText.includes(term)))
    .map(({ route }) => route)
    .filter((route) => !requiredIdSet || requiredIdSet.has(route.id))
    .filter((route) =>
      activeFilters.every(([fieldName, values]) => values.includes(route[fieldName])),
    );
}
