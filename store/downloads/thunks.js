// The operations on offline sectors that screens and the app's lifecycle dispatch.

import { computeRequiredBytes, sumBytes } from '../../domain/downloads';
import { selectIsOnline } from '../device';
import { openResource, restoreResource } from '../resources/thunks';
import { abortJob, runJob } from './job';
import { getQueueLock } from './locks';
import { fetchManifest } from './manifests';
import {
  selectKnownSectors,
  selectListedSector,
  selectPendingBytes,
  selectQueuedSectorIds,
  selectRequest,
  selectSavedSector,
  selectSavedSectors,
  selectSectorDownload,
  TEXT_RESOURCE_NAMES,
} from './selectors';
import { queueRequest, removeRequest, removeSavedSector, setUpdateCheck } from './slice';
import { deleteFileIfCorrupt, persistSector, restoreDownloads } from './storage';

function queueSector({ id: sectorId, name }) {
  return (dispatch, getState) => {
    const estimatedBytes = selectPendingBytes(getState(), sectorId);
    dispatch(queueRequest({ sectorId, name, estimatedBytes }));
  };
}

/** A repair that has failed keeps its request, and so waits for the user. */
function queueRepairs() {
  return (dispatch, getState) => {
    for (const sector of selectKnownSectors(getState())) {
      const isDamaged = selectSectorDownload(getState(), sector.id).status === 'damaged';
      if (isDamaged && !selectRequest(getState(), sector.id)) dispatch(queueSector(sector));
    }
  };
}

/** Keeps the text of the saved sectors current, even if no screen that shows it is opened. */
function openSavedText() {
  return (dispatch, getState) => {
    if (Object.keys(selectSavedSectors(getState())).length === 0) return;
    TEXT_RESOURCE_NAMES.forEach((name) => dispatch(openResource(name)));
  };
}

/** Runs at launch, on foreground, on reconnect and every minute while online. */
export function resumeDownloads() {
  return async (dispatch, getState, services) => {
    await dispatch(restoreDownloads());
    dispatch(openSavedText());
    dispatch(queueRepairs());
    // A call during a pass schedules one more, because the running job may be about to time out.
    const queueLock = getQueueLock(services);
    if (queueLock.pendingCount > 0) return;
    await queueLock(async () => {
      for (const sectorId of selectQueuedSectorIds(getState())) {
        const { isQueued } = selectSectorDownload(getState(), sectorId);
        if (isQueued && selectIsOnline(getState())) await dispatch(runJob(sectorId));
      }
    });
  };
}

/**
 * Queues the download, update or repair of each sector, and resolves to null. If they do not fit
 * beside the sectors already queued, queues none and resolves to { requiredBytes, freeBytes }.
 */
export function requestDownloads(sectorIds) {
  return async (dispatch, getState, { files }) => {
    await Promise.all([dispatch(restoreDownloads()), dispatch(restoreResource('sectors'))]);
    const freeBytes = await files.getFreeBytes();

    const state = getState();
    const queuedIds = selectQueuedSectorIds(state);
    const newSectors = selectKnownSectors(state).filter(
      ({ id }) => sectorIds.includes(id) && !queuedIds.includes(id),
    );
    const pendingIds = [...queuedIds, ...newSectors.map(({ id }) => id)];
    const requiredBytes = computeRequiredBytes(
      sumBytes(pendingIds.map((sectorId) => selectPendingBytes(state, sectorId))),
    );
    if (freeBytes < requiredBytes) return { requiredBytes, freeBytes };

    newSectors.forEach((sector) => dispatch(queueSector(sector)));
    await Promise.all(newSectors.map(({ id }) => dispatch(persistSector(id))));
    dispatch(resumeDownloads());
    return null;
  };
}

/** Removes the sector's request and its files. A version that is already saved stays. */
export function cancelDownload(sectorId) {
  return async (dispatch) => {
    dispatch(removeRequest(sectorId));
    await dispatch(abortJob(sectorId));
    await dispatch(persistSector(sectorId));
  };
}

/** Removes the sector and each of its files that no other sector lists. */
export function deleteSector(sectorId) {
  return async (dispatch) => {
    dispatch(removeRequest(sectorId));
    await dispatch(abortJob(sectorId));
    dispatch(removeSavedSector(sectorId));
    await dispatch(persistSector(sectorId));
  };
}

/** Fetches the manifest that gives an update its size. After an error the size stays unknown. */
export function checkForUpdate(sectorId) {
  return async (dispatch, getState) => {
    const listedVersion = selectListedSector(getState(), sectorId)?.version;
    const manifest = await dispatch(fetchManifest(sectorId)).catch(() => null);
    if (manifest) dispatch(setUpdateCheck({ sectorId, listedVersion, manifest }));
  };
}

function verifyFiles(manifestFiles) {
  return async (dispatch) => {
    for (const file of manifestFiles) await dispatch(deleteFileIfCorrupt(file));
    dispatch(resumeDownloads());
  };
}

/** Verifies a file that could not be read, and repairs the sectors that list it if it is corrupt. */
export function verifyStoredFile(key) {
  return async (dispatch, getState) => {
    const file = Object.values(selectSavedSectors(getState()))
      .flatMap(({ manifest }) => manifest.files)
      .find((manifestFile) => manifestFile.key === key);
    if (file) await dispatch(verifyFiles([file]));
  };
}

/** Verifies each file of a saved sector, repairs it if needed, and resolves to whether it was intact. */
export function verifySector(sectorId) {
  return async (dispatch, getState) => {
    await dispatch(verifyFiles(selectSavedSector(getState(), sectorId).manifest.files));
    return selectSectorDownload(getState(), sectorId).isUsable;
  };
}
