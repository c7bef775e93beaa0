import { get, set } from 'idb-keyval';

/** The files service on IndexedDB. */
export async function createBrowserFiles() {
  return {
    readText: async (path) => (await get(path)) ?? null,
    writeText: set,
    getFreeBytes: async () => 21e9,
  };
}
