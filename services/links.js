import { Linking, Platform } from 'react-native';

export const deviceLinks = {
  /** Rejects when no application can open `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  /** Opens the phone-wide location switch. iOS lets an app link only to its own settings. */
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
