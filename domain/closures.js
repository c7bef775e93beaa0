/** @typedef {import('../services/api/schema').SchemaClosure} Closure */

/** @param {Closure} closure */
export function hasClosureEnded(closure, calendarDate) {
  return closure.ends_on !== null && closure.ends_on < calendarDate;
}

/** @param {Closure} closure */
export function isClosureActive(closure, calendarDate) {
  return closure.starts_on <= calendarDate && !hasClosureEnded(closure, calendarDate);
}

/**
 * A closure names either one route or one sector.
 * @param {Closure} closure
 */
export function isRouteAffected(closure, route) {
  if (closure.route_id !== null) return closure.route_id === route.id;
  return closure.sector_id === route.sector_id;
}

export function isRouteClosed(closures, route, calendarDate) {
  return closures.some(
    (closure) => isRouteAffected(closure, route) && isClosureActive(closure, calendarDate),
  );
}
