export function createMapPageStandIn() {
  return { MapHost: () => null };
}
