// Keeps the records and files on the phone consistent with the slice.

import { DownloadError } from '../../domain/downloadError';
import {
  getPartialPath,
  getStoredPath,
  PARTIAL_DIRECTORY,
  STORED_DIRECTORY,
} from '../../domain/downloads';
import { getStorageLock } from './locks';
import { readRecords, writeRecord } from './records';
import {
  selectAreDownloadsRestored,
  selectIsFileStored,
  selectListedSector,
  selectRequest,
  selectRequests,
  selectSavedSector,
  selectSavedSectors,
} from './selectors';
import { removeFiles, restoreState, saveSector } from './slice';

/** Resolves to the keys in `directory` that no manifest of `owners` lists. */
async function listUnreferencedKeys(files, directory, owners) {
  const referencedKeys = new Set(
    owners.flatMap(({ manifest }) => manifest?.files ?? []).map(({ key }) => key),
  );
  return Object.keys(await files.listSizes(directory)).filter((key) => !referencedKeys.has(key));
}

/** The caller holds the storage lock. */
function deleteUnreferencedFiles() {
  return async (dispatch, getState, { files }) => {
    const requests = Object.values(selectRequests(getState()));
    // Any file may belong to a sector whose record is lost.
    if (requests.some(({ isRecordLost }) => isRecordLost)) return;

    const owners = [...requests, ...Object.values(selectSavedSectors(getState()))];
    const storedKeys = await listUnreferencedKeys(files, STORED_DIRECTORY, owners);
    const partialKeys = await listUnreferencedKeys(files, PARTIAL_DIRECTORY, requests);
    dispatch(removeFiles({ storedKeys, partialKeys }));
    for (const path of [...storedKeys.map(getStoredPath), ...partialKeys.map(getPartialPath)]) {
      await files
        .deleteFile(path)
        .catch((error) => console.warn(`Cannot delete "${path}": ${error.message}`));
    }
  };
}

/** Loads the slice from storage, once, and completes a deletion that a termination interrupted. */
export function restoreDownloads() {
  return (dispatch, getState, services) =>
    getStorageLock(services)(async () => {
      if (selectAreDownloadsRestored(getState())) return;
      const [records, storedSizes, partialSizes] = await Promise.all([
        readRecords(services),
        services.files.listSizes(STORED_DIRECTORY),
        services.files.listSizes(PARTIAL_DIRECTORY),
      ]);
      dispatch(restoreState({ ...records, storedSizes, partialSizes }));
      await dispatch(deleteUnreferencedFiles());
    });
}

/** Writes the sector's record from the slice, then deletes the files that no sector lists. */
export function persistSector(sectorId) {
  return (dispatch, getState, services) =>
    getStorageLock(services)(async () => {
      const writeCurrentRecord = () =>
        writeRecord(services, sectorId, {
          savedSector: selectSavedSector(getState(), sectorId),
          request: selectRequest(getState(), sectorId),
        });
      const isStored = await writeCurrentRecord();
      await dispatch(deleteUnreferencedFiles());
      // On a full disk, the deletion may have freed enough space.
      if (!isStored) await writeCurrentRecord();
    });
}

/** Makes the transferred version the saved one, by one atomic write, unless `signal` is aborted. */
export function commitSector(sectorId, signal) {
  return (dispatch, getState, services) =>
    getStorageLock(services)(async () => {
      if (signal.aborted) return;
      const request = selectRequest(getState(), sectorId);
      const { name } = selectListedSector(getState(), sectorId) ?? request;
      const savedSector = {
        name,
        manifest: request.manifest,
        downloadedAt: services.clock.getTime(),
      };
      if (!(await writeRecord(services, sectorId, { savedSector, request: null }))) {
        throw new DownloadError('storage', `Cannot write the record of sector "${sectorId}".`);
      }
      dispatch(saveSector({ sectorId, savedSector }));
      await dispatch(deleteUnreferencedFiles());
    });
}

/** Deletes the stored copy of the manifest entry `file` unless its checksum matches. */
export function deleteFileIfCorrupt({ key, md5 }) {
  return (dispatch, getState, services) =>
    getStorageLock(services)(async () => {
      if (!selectIsFileStored(getState(), key)) return;
      if ((await services.files.computeMd5(getStoredPath(key))) === md5) return;
      await services.files.deleteFile(getStoredPath(key));
      dispatch(removeFiles({ storedKeys: [key] }));
    });
}
