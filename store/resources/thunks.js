// The cache-first mechanism of every API resource.

import { getEpochMs } from '../../domain/time';
import { readDocument, writeDocument } from '../documents';
import { RESOURCE_NAMES, RESOURCES } from './definitions';
import { selectNeedsRevalidation, selectResource } from './selectors';
import { completeRequest, failRequest, restoreEntry, startRequest } from './slice';

/** Starts `runTask` unless a task with `taskKey` is running, and returns the shared promise. */
function deduplicateTask(runningTasks, taskKey, runTask) {
  if (!runningTasks.has(taskKey)) {
    runningTasks.set(
      taskKey,
      runTask().finally(() => runningTasks.delete(taskKey)),
    );
  }
  return runningTasks.get(taskKey);
}

function getCacheDocument(api, name) {
  const { path, isLarge } = RESOURCES[name];
  return {
    name: `resources/${name}`,
    isLarge,
    isValid: (entry) => Number.isFinite(entry.savedAt) && api.isValidResponse(path, entry.data),
  };
}

/** Loads the cache entry of a resource from storage, once. */
export function restoreResource(name) {
  return async (dispatch, getState, services) => {
    if (selectResource(getState(), name).isRestored) return;
    await deduplicateTask(services.runningTasks, `restore/${name}`, async () => {
      const entry = await readDocument(services, getCacheDocument(services.api, name));
      dispatch(restoreEntry({ name, entry }));
    });
  };
}

// A cached `fetched_at` in the future came from a wrong server clock and must not block updates.
function isOlderResponse(data, cachedData, nowMs) {
  const cachedAtMs = getEpochMs(cachedData.fetched_at);
  return getEpochMs(data.fetched_at) < cachedAtMs && cachedAtMs <= nowMs;
}

async function fetchEntry({ api, clock }, name, cachedEntry) {
  const { path, getQuery, mergeData } = RESOURCES[name];
  const query = cachedEntry ? getQuery?.(cachedEntry.data) : undefined;
  // Read before the request: a suspended app can receive the response hours after it was sent.
  const savedAt = clock.getTime();
  const response = await api.getJson(path, { query, etag: cachedEntry?.etag });
  if (response.isNotModified) return { ...cachedEntry, savedAt };
  // The cursor orders incremental responses. The server caches each one with its own `fetched_at`.
  if (cachedEntry && !query && isOlderResponse(response.data, cachedEntry.data, savedAt)) {
    throw new Error(`GET ${path} returned a response older than the cache entry.`);
  }
  const data = mergeData ? mergeData(cachedEntry?.data ?? null, response.data) : response.data;
  return { data, etag: response.etag, savedAt };
}

function requestResource(name) {
  return (dispatch, getState, services) =>
    deduplicateTask(services.runningTasks, `request/${name}`, async () => {
      const resource = selectResource(getState(), name);
      dispatch(startRequest({ name }));
      let entry;
      try {
        entry = await fetchEntry(services, name, resource.entry);
      } catch (error) {
        dispatch(failRequest({ name, hasServerError: Boolean(error.response) }));
        return false;
      }
      const document = getCacheDocument(services.api, name);
      // A new `savedAt` alone does not justify rewriting a large file.
      const canSkipWrite =
        document.isLarge && resource.isStored && entry.data === resource.entry.data;
      const isStored = canSkipWrite || (await writeDocument(services, document, entry));
      dispatch(completeRequest({ name, entry, isStored }));
      return isStored;
    });
}

/** Restores a resource, then requests it if its entry is absent or stale. */
export function openResource(name) {
  return async (dispatch, getState) => {
    await dispatch(restoreResource(name));
    if (selectNeedsRevalidation(getState(), name)) await dispatch(requestResource(name));
  };
}

/** Requests resources regardless of age. Resolves to whether all of them are current and stored. */
export function refreshResources(names) {
  return async (dispatch) => {
    const results = await Promise.all(
      names.map(async (name) => {
        await dispatch(restoreResource(name));
        return dispatch(requestResource(name));
      }),
    );
    return results.every(Boolean);
  };
}

export function revalidateOpenResources() {
  return (dispatch, getState) => {
    const openNames = RESOURCE_NAMES.filter((name) => selectResource(getState(), name).isRestored);
    return Promise.all(openNames.map((name) => dispatch(openResource(name))));
  };
}
