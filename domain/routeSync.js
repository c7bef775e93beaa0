/** Applies a response of `/routes?updated_since=` to the cached response. */
export function mergeRouteChanges(cachedResponse, response) {
  if (response.is_complete || !cachedResponse) return response;
  const replacedIds = new Set([...response.deleted_ids, ...response.routes.map(({ id }) => id)]);
  const routes =
    replacedIds.size === 0
      ? cachedResponse.routes
      : [...cachedResponse.routes.filter(({ id }) => !replacedIds.has(id)), ...response.routes];
  return { ...response, routes, deleted_ids: [], is_complete: true };
}
