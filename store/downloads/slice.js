import { createSlice, prepareAutoBatched } from '@reduxjs/toolkit';

/**
 * @typedef {object} SavedSector The last version of a sector that was downloaded completely.
 * @property {string} name
 * @property {object} manifest The API's manifest with its `etag`.
 * @property {number} downloadedAt Epoch milliseconds.
 *
 * @typedef {object} DownloadRequest A download, update or repair that has not completed.
 * @property {string} name
 * @property {number} estimatedBytes The transfer size until `manifest` is known.
 * @property {object | null} manifest The version in transfer.
 * @property {string | null} failureReason Null while the request is queued.
 * @property {boolean} [isRecordLost] The sector's record was unreadable at launch.
 */

/** @returns {DownloadRequest} */
export function createRequest(name, estimatedBytes) {
  return { name, estimatedBytes, manifest: null, failureReason: null };
}

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: {
    isRestored: false,
    /** @type {Record<string, SavedSector>} */
    savedSectors: {},
    /** @type {Record<string, DownloadRequest>} */
    requests: {},
    activeSectorId: null,
    /** The manifest that the server returned while /sectors had `listedVersion`, by sector. */
    updateChecks: {},
    /** The sizes of the files in STORED_DIRECTORY and PARTIAL_DIRECTORY, by key. */
    storedSizes: {},
    partialSizes: {},
  },
  reducers: {
    restoreState(downloads, { payload }) {
      Object.assign(downloads, payload, { isRestored: true });
    },
    queueRequest(downloads, { payload: { sectorId, name, estimatedBytes } }) {
      downloads.requests[sectorId] = createRequest(name, estimatedBytes);
    },
    setActiveSector(downloads, { payload: sectorId }) {
      downloads.activeSectorId = sectorId;
    },
    setRequestManifest(downloads, { payload: { sectorId, manifest } }) {
      Object.assign(downloads.requests[sectorId], { manifest, isRecordLost: false });
    },
    failRequest(downloads, { payload: { sectorId, failureReason } }) {
      const { name, estimatedBytes } = downloads.requests[sectorId];
      downloads.requests[sectorId] = { ...createRequest(name, estimatedBytes), failureReason };
    },
    removeRequest(downloads, { payload: sectorId }) {
      delete downloads.requests[sectorId];
    },
    saveSector(downloads, { payload: { sectorId, savedSector } }) {
      downloads.savedSectors[sectorId] = savedSector;
      delete downloads.requests[sectorId];
      delete downloads.updateChecks[sectorId];
    },
    removeSavedSector(downloads, { payload: sectorId }) {
      delete downloads.savedSectors[sectorId];
    },
    setUpdateCheck(downloads, { payload: { sectorId, listedVersion, manifest } }) {
      downloads.updateChecks[sectorId] = { listedVersion, manifest };
    },
    // Dispatched for each network chunk, so subscribers are notified once a frame.
    setPartialSize: {
      prepare: prepareAutoBatched(),
      reducer(downloads, { payload: { key, sizeBytes } }) {
        downloads.partialSizes[key] = sizeBytes;
      },
    },
    addStoredFile: {
      prepare: prepareAutoBatched(),
      reducer(downloads, { payload: { key, sizeBytes } }) {
        downloads.storedSizes[key] = sizeBytes;
        delete downloads.partialSizes[key];
      },
    },
    removeFiles(downloads, { payload: { storedKeys = [], partialKeys = [] } }) {
      for (const key of storedKeys) delete downloads.storedSizes[key];
      for (const key of partialKeys) delete downloads.partialSizes[key];
    },
  },
});

export const {
  restoreState,
  queueRequest,
  setActiveSector,
  setRequestManifest,
  failRequest,
  removeRequest,
  saveSector,
  removeSavedSector,
  setUpdateCheck,
  setPartialSize,
  addStoredFile,
  removeFiles,
} = downloadsSlice.actions;
