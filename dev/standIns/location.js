export function createLocationStandIn(switches, clock) {
  return {
    getPermissionStatus: async () => switches.getValues().locationPermission,
    async requestPermission() {
      const { locationPermission, locationPromptAnswer } = switches.getValues();
      if (locationPermission === 'undetermined') {
        switches.setValues({ locationPermission: locationPromptAnswer });
      }
      return switches.getValues().locationPermission;
    },
    hasServicesEnabled: async () => switches.getValues().hasLocationServices,
    async watchPosition(listener) {
      function emitFix(position) {
        if (!position) return;
        const { point, accuracyMeters = 8, ageMs = 0 } = position;
        listener({ point, accuracyMeters, timeMs: clock.getTime() - ageMs });
      }
      emitFix(switches.getValues().position);
      return switches.watchValue('position', emitFix);
    },
  };
}

/** Keeps the phone's permissions and GPS, and replaces its fixes while a position is simulated. */
export function addSimulatedPosition(switches, clock, deviceLocation) {
  const standIn = createLocationStandIn(switches, clock);
  return {
    ...deviceLocation,
    async watchPosition(listener) {
      const stopFunctions = await Promise.all([
        standIn.watchPosition(listener),
        deviceLocation.watchPosition((fix) => {
          if (!switches.getValues().position) listener(fix);
        }),
      ]);
      return () => stopFunctions.forEach((stopWatching) => stopWatching());
    },
  };
}
