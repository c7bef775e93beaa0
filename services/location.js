import * as Location from 'expo-location';

/** @typedef {{ point: [number, number], accuracyMeters: number | null, timeMs: number }} Fix */

/** @returns {Fix} */
function convertToFix({ coords, timestamp }) {
  return {
    point: [coords.longitude, coords.latitude],
    accuracyMeters: coords.accuracy,
    timeMs: timestamp,
  };
}

const FIX_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // Android's default reports a fix only every 50 m, so a skier at rest would appear stale.
  distanceInterval: 0,
  // Android's dialog asks for network positioning, and a refusal would reject the GPS watch too.
  mayShowUserSettingsDialog: false,
};

export const deviceLocation = {
  /** Resolves to 'granted', 'denied' or 'undetermined' without prompting. */
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  /** Calls `listener(fix)` on each fix. Resolves to the function that stops the GPS. */
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(FIX_OPTIONS, (position) =>
      listener(convertToFix(position)),
    );
    return () => subscription.remove();
  },
};
