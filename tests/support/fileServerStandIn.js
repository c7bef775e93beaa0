export function createFileServerStandIn() {
  return { fetch: async () => ({ status: 404 }) };
}
