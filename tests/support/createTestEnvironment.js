import { createBillingStandIn } from '../../dev/standIns/billing';
import { createClockStandIn } from '../../dev/standIns/clock';
import { addSimulatedFreeSpace } from '../../dev/standIns/freeSpace';
import { createLocationStandIn } from '../../dev/standIns/location';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { blockWhileOffline, createNetworkStandIn } from '../../dev/standIns/network';
import { createSwitches } from '../../dev/standIns/switches';
import { createApiClient } from '../../services/api/client';
import { createFileClient } from '../../services/fileClient';
import { serializeDocument } from '../../store/documents';
import { buildRange } from '../builders/range';
import { createApiStandIn, TEST_TIME } from './apiStandIn';
import { createFileServerStandIn } from './fileServerStandIn';
import { createMapPageStandIn } from './mapPageStandIn';

const BASE_URL = 'https://api.example';
const ANDROID_MAX_VALUE_LENGTH = 2_000_000;
const ACTIVE_SUBSCRIPTION = { product_id: 'annual', expires_at: '2027-12-01T17:00:00Z' };

const subscribeWithoutEvents = () => () => {};

function createMemoryKeyValueStore(values) {
  return {
    async getItem(key) {
      if (values.get(key)?.length > ANDROID_MAX_VALUE_LENGTH) {
        throw new Error(`Value of "${key}" exceeds ${ANDROID_MAX_VALUE_LENGTH} characters.`);
      }
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}

/**
 * Builds one phone with stand-in services. Its storage outlives a render, as on a restart.
 * The default time is Wednesday 13 January 2027, 09:00 in the range.
 */
export function createTestEnvironment({
  responses,
  time = TEST_TIME,
  language = 'en',
  units = 'metric',
  isSubscriber = false,
  isFirstRun = false,
  switchValues,
} = {}) {
  const switches = createSwitches({
    storeSubscription: isSubscriber ? ACTIVE_SUBSCRIPTION : null,
    ...switchValues,
  });
  const server = createApiStandIn({ '/range': { range: buildRange() }, ...responses });
  const fileServer = createFileServerStandIn();
  const mapPage = createMapPageStandIn();
  const clock = createClockStandIn(switches, {
    getTime: () => Date.parse(time),
    subscribe: subscribeWithoutEvents,
  });

  const storedValues = new Map();
  if (!isFirstRun) {
    storedValues.set('settings', serializeDocument({ language, units, hasAcceptedNotice: true }));
  }
  if (isSubscriber) {
    const { storeSubscription } = switches.getValues();
    const entitlement = { ...storeSubscription, active: true, last_verified_at: time };
    storedValues.set('entitlement', serializeDocument(entitlement));
  }

  const services = {
    api: createApiClient({
      baseUrl: BASE_URL,
      adapter: blockWhileOffline(switches, server.adapter),
    }),
    appState: { subscribe: (listener) => switches.watchValue('isForeground', listener) },
    billing: createBillingStandIn(switches, clock),
    clock,
    deviceLanguageCode: language,
    fileClient: createFileClient({
      baseUrl: BASE_URL,
      fetch: blockWhileOffline(switches, fileServer.fetch),
    }),
    files: addSimulatedFreeSpace(switches, createMemoryFiles()),
    keyValueStore: createMemoryKeyValueStore(storedValues),
    links: {
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      openLocationSettings: jest.fn(async () => {}),
    },
    location: createLocationStandIn(switches, clock),
    MapHost: mapPage.MapHost,
    network: createNetworkStandIn(switches, { subscribe: subscribeWithoutEvents }),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
  };

  return {
    services,
    switches,
    server,
    fileServer,
    mapPage,
    storedValues,
    setTime: (instant) =>
      switches.setValues({ clockOffsetMs: Date.parse(instant) - Date.parse(time) }),
    setIsForeground: (isForeground) => switches.setValues({ isForeground }),
  };
}
