export function addSimulatedFreeSpace(switches, files) {
  return {
    ...files,
    getFreeBytes: async () => switches.getValues().freeBytes ?? files.getFreeBytes(),
  };
}
