import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { getSupportedLanguage } from '../domain/language';
import { deviceSlice } from './device';
import { downloadsSlice } from './downloads/slice';
import { entitlementSlice } from './entitlement';
import { guideProgressSlice } from './guideProgress';
import { mapPreferencesSlice } from './mapPreferences';
import { createPersistenceMiddleware, readPersistedSlices } from './persistence';
import { resourcesSlice } from './resources/slice';
import { savedRoutesSlice } from './savedRoutes';
import { settingsSlice } from './settings';

const reducer = combineSlices(
  deviceSlice,
  downloadsSlice,
  entitlementSlice,
  guideProgressSlice,
  mapPreferencesSlice,
  resourcesSlice,
  savedRoutesSlice,
  settingsSlice,
);

/**
 * Creates the store from the persisted slices. Thunks receive `services` and `runningTasks`, a
 * map for the promises and abort controllers that cannot be part of the state.
 */
export async function createStore(services) {
  return configureStore({
    reducer,
    preloadedState: {
      device: { ...deviceSlice.getInitialState(), nowMs: services.clock.getTime() },
      settings: {
        ...settingsSlice.getInitialState(),
        language: getSupportedLanguage(services.deviceLanguageCode),
      },
      ...(await readPersistedSlices(services)),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, runningTasks: new Map() } },
        // These development checks would traverse every route's geometry on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(services)),
  });
}
