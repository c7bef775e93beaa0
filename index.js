import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import { getLocales } from 'expo-localization';

import App from './App';
import { createApiClient } from './services/api/client';
import { deviceAppState } from './services/appState';
import { unavailableBilling } from './services/billing';
import { systemClock } from './services/clock';
import { createFileClient } from './services/fileClient';
import { deviceFiles } from './services/files';
import { deviceLinks } from './services/links';
import { deviceLocation } from './services/location';
import { deviceNetwork } from './services/network';
import { deviceSharing } from './services/sharing';
import WebViewMapHost from './services/WebViewMapHost';

const baseUrl = process.env.EXPO_PUBLIC_API_URL;

const services = {
  api: createApiClient({ baseUrl }),
  appState: deviceAppState,
  billing: unavailableBilling,
  clock: systemClock,
  deviceLanguageCode: getLocales()[0].languageCode,
  fileClient: createFileClient({ baseUrl, fetch }),
  files: deviceFiles,
  keyValueStore: AsyncStorage,
  links: deviceLinks,
  location: deviceLocation,
  MapHost: WebViewMapHost,
  network: deviceNetwork,
  sharing: deviceSharing,
};

registerRootComponent(() => <App services={services} />);
