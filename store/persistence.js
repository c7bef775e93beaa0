import { readDocument, writeDocument } from './documents';
import { entitlementSchema } from './entitlement';
import { guideProgressSchema } from './guideProgress';
import { mapPreferencesSchema } from './mapPreferences';
import { savedRoutesSchema } from './savedRoutes';
import { settingsSchema } from './settings';

// One document per slice, so that a damaged value loses only that slice.
const SLICE_DOCUMENTS = Object.entries({
  settings: settingsSchema,
  entitlement: entitlementSchema,
  savedRoutes: savedRoutesSchema,
  guideProgress: guideProgressSchema,
  mapPreferences: mapPreferencesSchema,
}).map(([name, schema]) => ({ name, isValid: (value) => schema.is(value) }));

export async function readPersistedSlices(services) {
  const entries = await Promise.all(
    SLICE_DOCUMENTS.map(async (document) => [
      document.name,
      await readDocument(services, document),
    ]),
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

export function createPersistenceMiddleware(services) {
  return (store) => (next) => (action) => {
    const previousState = store.getState();
    const result = next(action);
    const state = store.getState();
    for (const document of SLICE_DOCUMENTS) {
      if (state[document.name] !== previousState[document.name]) {
        writeDocument(services, document, state[document.name]);
      }
    }
    return result;
  };
}
