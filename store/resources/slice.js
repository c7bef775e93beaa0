import { createSlice } from '@reduxjs/toolkit';

import { RESOURCE_NAMES } from './definitions';

const INITIAL_RESOURCE = {
  /** The last valid response as { data, etag, savedAt }, or null. */
  entry: null,
  /** Storage has been read. */
  isRestored: false,
  /** Storage holds `entry.data`. */
  isStored: false,
  isLoading: false,
  hasFailed: false,
  /** The last request ended with an HTTP error status. */
  hasServerError: false,
};

export const resourcesSlice = createSlice({
  name: 'resources',
  initialState: Object.fromEntries(RESOURCE_NAMES.map((name) => [name, INITIAL_RESOURCE])),
  // Immer skips an entry that is already frozen; otherwise it would traverse every coordinate.
  reducers: {
    restoreEntry(resources, { payload: { name, entry } }) {
      Object.assign(resources[name], {
        entry: Object.freeze(entry),
        isRestored: true,
        isStored: entry !== null,
      });
    },
    startRequest(resources, { payload: { name } }) {
      resources[name].isLoading = true;
    },
    completeRequest(resources, { payload: { name, entry, isStored } }) {
      Object.assign(resources[name], {
        entry: Object.freeze(entry),
        isStored,
        isLoading: false,
        hasFailed: false,
        hasServerError: false,
      });
    },
    failRequest(resources, { payload: { name, hasServerError } }) {
      Object.assign(resources[name], { isLoading: false, hasFailed: true, hasServerError });
    },
  },
});

export const { restoreEntry, startRequest, completeRequest, failRequest } = resourcesSlice.actions;
