/** The files service, in memory. */
export function createMemoryFiles() {
  const contents = new Map();
  return {
    readText: async (path) => contents.get(path) ?? null,
    async writeText(path, text) {
      contents.set(path, text);
    },
    getFreeBytes: async () => 21e9,
  };
}
