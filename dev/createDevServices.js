import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { createApiClient } from '../services/api/client';
import { deviceAppState } from '../services/appState';
import { systemClock } from '../services/clock';
import { createFileClient } from '../services/fileClient';
import { deviceFiles } from '../services/files';
import { deviceLinks } from '../services/links';
import { deviceLocation } from '../services/location';
import { deviceNetwork } from '../services/network';
import { deviceSharing } from '../services/sharing';
import WebViewMapHost from '../services/WebViewMapHost';
import { createBrowserFiles } from './browser/files';
import IframeMapHost from './browser/IframeMapHost';
import { browserSharing } from './browser/sharing';
import { createBillingStandIn } from './standIns/billing';
import { createClockStandIn } from './standIns/clock';
import { addSimulatedFreeSpace } from './standIns/freeSpace';
import { addSimulatedPosition, createLocationStandIn } from './standIns/location';
import { blockWhileOffline, createNetworkStandIn } from './standIns/network';

const IS_BROWSER = Platform.OS === 'web';

/** The development API runs on the computer that serves the JavaScript bundle. */
function getDevApiUrl() {
  const bundleHost = IS_BROWSER ? window.location.host : Constants.expoConfig.hostUri;
  const { hostname } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

async function createBrowserServices(switches, clock) {
  return {
    files: addSimulatedFreeSpace(switches, await createBrowserFiles()),
    links: {
      ...deviceLinks,
      openSettings: async () => switches.setValues({ locationPermission: 'granted' }),
      openLocationSettings: async () => switches.setValues({ hasLocationServices: true }),
    },
    location: createLocationStandIn(switches, clock),
    MapHost: IframeMapHost,
    sharing: browserSharing,
  };
}

function createPhoneServices(switches, clock) {
  return {
    files: addSimulatedFreeSpace(switches, deviceFiles),
    links: deviceLinks,
    location: addSimulatedPosition(switches, clock, deviceLocation),
    MapHost: WebViewMapHost,
    sharing: deviceSharing,
  };
}

export async function createDevServices(switches) {
  const baseUrl = switches.getValues().apiUrl ?? getDevApiUrl();
  const clock = createClockStandIn(switches, systemClock);
  const createPlatformServices = IS_BROWSER ? createBrowserServices : createPhoneServices;
  return {
    api: createApiClient({ baseUrl, adapter: blockWhileOffline(switches, getAdapter('xhr')) }),
    appState: deviceAppState,
    billing: createBillingStandIn(switches, clock),
    clock,
    deviceLanguageCode: getLocales()[0].languageCode,
    fileClient: createFileClient({ baseUrl, fetch: blockWhileOffline(switches, fetch) }),
    keyValueStore: AsyncStorage,
    network: createNetworkStandIn(switches, deviceNetwork),
    ...(await createPlatformServices(switches, clock)),
  };
}
