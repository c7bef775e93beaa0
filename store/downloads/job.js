// Runs the request of one sector: manifest, files, text, then the commit.

import { DownloadError } from '../../domain/downloadError';
import { selectResource } from '../resources/selectors';
import { refreshResources } from '../resources/thunks';
import { fetchManifest } from './manifests';
import { selectIsTextMissing, selectSavedSector, TEXT_RESOURCE_NAMES } from './selectors';
import { failRequest, setActiveSector, setRequestManifest } from './slice';
import { commitSector, persistSector } from './storage';
import { transferMissingFiles } from './transfer';

const RETRY_DELAYS_MS = [1000, 4000];

const getJobKey = (sectorId) => `downloads/job/${sectorId}`;

const waitForDelay = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** Stops waiting for `promise` when `signal` is aborted. */
function waitUnlessAborted(promise, signal) {
  const abortEvent = new Promise((resolve) => signal.addEventListener('abort', resolve));
  return Promise.race([promise, abortEvent]);
}

function getSyncFailureReason(resources) {
  const hasWriteFailed = ({ entry, isStored, hasFailed }) => entry && !isStored && !hasFailed;
  if (resources.some(hasWriteFailed)) return 'storage';
  return resources.some(({ hasServerError }) => hasServerError) ? 'server' : 'connection';
}

function syncText() {
  return async (dispatch, getState) => {
    if (await dispatch(refreshResources(TEXT_RESOURCE_NAMES))) return;
    const resources = TEXT_RESOURCE_NAMES.map((name) => selectResource(getState(), name));
    throw new DownloadError(getSyncFailureReason(resources), 'Cannot sync the text.');
  };
}

function runAttempt(sectorId, signal) {
  return async (dispatch, getState) => {
    const manifest = await dispatch(fetchManifest(sectorId, signal));
    if (signal.aborted) return;
    dispatch(setRequestManifest({ sectorId, manifest }));
    await dispatch(persistSector(sectorId));
    await dispatch(transferMissingFiles(manifest, signal));
    if (signal.aborted) return;
    const savedVersion = selectSavedSector(getState(), sectorId)?.manifest.version;
    if (manifest.version !== savedVersion || selectIsTextMissing(getState())) {
      await waitUnlessAborted(dispatch(syncText()), signal);
    }
    await dispatch(commitSector(sectorId, signal));
  };
}

/**
 * Resolves to the failure reason, or to null if the request has completed, was aborted or stays
 * queued. Each attempt reads the manifest again, which recovers from a rebuild on the server.
 */
function runAttempts(sectorId, signal) {
  return async (dispatch) => {
    const retryCounts = new Map();
    while (!signal.aborted) {
      try {
        await dispatch(runAttempt(sectorId, signal));
        return null;
      } catch (error) {
        // Only the files service throws errors of another class.
        const reason = error instanceof DownloadError ? error.reason : 'storage';
        if (reason === 'connection' || signal.aborted) return null;

        // Counted per range, so that sporadic errors do not add up in a long download.
        const retryCount = retryCounts.get(error.rangeKey) ?? 0;
        if (reason === 'storage' || retryCount === RETRY_DELAYS_MS.length) return reason;
        await waitUnlessAborted(waitForDelay(RETRY_DELAYS_MS[retryCount]), signal);
        retryCounts.set(error.rangeKey, retryCount + 1);
      }
    }
    return null;
  };
}

/** Leaves the sector ready, failed, or queued with its bytes if the connection is lost. */
export function runJob(sectorId) {
  return async (dispatch, _getState, { runningTasks }) => {
    const controller = new AbortController();
    dispatch(setActiveSector(sectorId));
    const completion = dispatch(runAttempts(sectorId, controller.signal));
    runningTasks.set(getJobKey(sectorId), { controller, completion });
    const failureReason = await completion;
    runningTasks.delete(getJobKey(sectorId));

    const hasFailed = failureReason !== null && !controller.signal.aborted;
    if (hasFailed) dispatch(failRequest({ sectorId, failureReason }));
    dispatch(setActiveSector(null));
    if (hasFailed) await dispatch(persistSector(sectorId));
  };
}

/** Aborts the sector's job, if it is running, and resolves after its last write. */
export function abortJob(sectorId) {
  return async (_dispatch, _getState, { runningTasks }) => {
    const job = runningTasks.get(getJobKey(sectorId));
    job?.controller.abort();
    await job?.completion;
  };
}
