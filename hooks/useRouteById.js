import useResourceData from './useResourceData';

/** @returns {import('../services/api/schema').SchemaRoute | undefined} */
export default function useRouteById(routeId) {
  return useResourceData('routes')?.routes.find(({ id }) => id === routeId);
}
