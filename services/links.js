import { Linking } from 'react-native';

export const deviceLinks = {
  /** Rejects when no application can open `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
