import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { computeMissingBytes, hasAllArchives, sumBytes } from '../../domain/downloads';
import { describeSectorDownload } from '../../domain/sectorDownload';
import { selectResource, selectResourceData } from '../resources/selectors';

/** The API resources that a sector needs offline. Their only copy is the API cache. */
export const TEXT_RESOURCE_NAMES = [
  'range',
  'sectors',
  'routes',
  'ates',
  'guide',
  'closures',
  'bulletin',
];

const NO_SECTORS = [];

// The result keeps its identity while the files of another sector arrive.
const STABLE_RESULT_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

export const selectAreDownloadsRestored = (state) => state.downloads.isRestored;
export const selectSavedSectors = (state) => state.downloads.savedSectors;
export const selectRequests = (state) => state.downloads.requests;
export const selectActiveSectorId = (state) => state.downloads.activeSectorId;
export const selectStoredSizes = (state) => state.downloads.storedSizes;
export const selectPartialSizes = (state) => state.downloads.partialSizes;

export const selectSavedSector = (state, sectorId) => selectSavedSectors(state)[sectorId] ?? null;
export const selectRequest = (state, sectorId) => selectRequests(state)[sectorId] ?? null;
const selectUpdateCheck = (state, sectorId) => state.downloads.updateChecks[sectorId] ?? null;

const selectListedSectors = (state) => selectResourceData(state, 'sectors')?.sectors ?? NO_SECTORS;

export function selectListedSector(state, sectorId) {
  return selectListedSectors(state).find(({ id }) => id === sectorId) ?? null;
}

export function selectIsFileStored(state, key) {
  return selectStoredSizes(state)[key] !== undefined;
}

export function selectIsTextMissing(state) {
  return TEXT_RESOURCE_NAMES.some((name) => {
    const { isRestored, entry } = selectResource(state, name);
    return isRestored && entry === null;
  });
}

/** Returns the most recent manifest of the sector that the phone holds, or null. */
export function selectKnownManifest(state, sectorId) {
  return (
    selectRequest(state, sectorId)?.manifest ??
    selectUpdateCheck(state, sectorId)?.manifest ??
    selectSavedSector(state, sectorId)?.manifest ??
    null
  );
}

/** The manifests whose archives are on the phone. A damaged photo does not remove the map. */
export const selectReadyManifests = createSelector(
  [selectSavedSectors, selectStoredSizes],
  (savedSectors, storedSizes) =>
    Object.values(savedSectors)
      .map(({ manifest }) => manifest)
      .filter((manifest) => hasAllArchives(manifest, storedSizes)),
  STABLE_RESULT_OPTIONS,
);

/** A file that several sectors share counts once. */
export const selectStoredBytes = createSelector(
  [selectStoredSizes, selectPartialSizes],
  (storedSizes, partialSizes) =>
    sumBytes(Object.values(storedSizes)) + sumBytes(Object.values(partialSizes)),
);

/** @type {(state, sectorId: string) => import('../../domain/sectorDownload').SectorDownload} */
export const selectSectorDownload = createSelector(
  [
    selectListedSector,
    selectSavedSector,
    selectRequest,
    selectUpdateCheck,
    (state, sectorId) => selectActiveSectorId(state) === sectorId,
    selectIsTextMissing,
    selectStoredSizes,
    // Only a sector in transfer is recomputed for each chunk.
    (state, sectorId) => selectRequest(state, sectorId)?.manifest && selectPartialSizes(state),
  ],
  (sector, savedSector, request, updateCheck, isActive, isTextMissing, storedSizes, partialSizes) =>
    describeSectorDownload({
      sector,
      savedSector,
      request,
      updateCheck,
      isActive,
      isTextMissing,
      storedSizes,
      partialSizes,
    }),
);

export function selectQueuedSectorIds(state) {
  return Object.keys(selectRequests(state)).filter(
    (sectorId) => selectSectorDownload(state, sectorId).isQueued,
  );
}

/** Returns the bytes that a download, update or repair of the sector has yet to transfer. */
export function selectPendingBytes(state, sectorId) {
  const download = selectSectorDownload(state, sectorId);
  if (download.isQueued) return download.totalBytes - download.receivedBytes;
  const savedSector = selectSavedSector(state, sectorId);
  if (!savedSector) return download.sizeBytes;
  const repairBytes = computeMissingBytes(savedSector.manifest, selectStoredSizes(state));
  if (!download.isUpdateAvailable) return repairBytes;
  return download.updateBytes === null
    ? selectListedSector(state, sectorId).size_bytes
    : download.updateBytes + repairBytes;
}

/** The sectors of /sectors, then those on the phone that it no longer lists, as { id, name }. */
export const selectKnownSectors = createSelector(
  [selectListedSectors, selectSavedSectors, selectRequests],
  (listedSectors, savedSectors, requests) => [
    ...listedSectors,
    ...Object.entries({ ...requests, ...savedSectors })
      .filter(([sectorId]) => !listedSectors.some(({ id }) => id === sectorId))
      .map(([id, { name }]) => ({ id, name })),
  ],
);

/** `localSectors` are saved or requested; `remoteSectors` are the others. */
export const selectSectorGroups = createSelector(
  [selectKnownSectors, selectSavedSectors, selectRequests],
  (sectors, savedSectors, requests) => {
    const isLocal = ({ id }) => id in savedSectors || id in requests;
    return {
      localSectors: sectors.filter(isLocal),
      remoteSectors: sectors.filter((sector) => !isLocal(sector)),
    };
  },
);
