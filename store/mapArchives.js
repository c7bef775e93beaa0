import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { fromByteArray } from 'base64-js';

import { getStoredPath } from '../domain/downloads';
import { describeMapSource } from '../domain/mapArchives';
import {
  selectAreDownloadsRestored,
  selectIsFileStored,
  selectReadyManifests,
} from './downloads/selectors';
import { selectResourceData } from './resources/selectors';

const haveEqualJson = (first, second) => JSON.stringify(first) === JSON.stringify(second);

export const selectRangeMap = (state) => selectResourceData(state, 'range')?.range?.map ?? null;

/** Keeps its identity until its content changes, because each change reloads the map page. */
export const selectMapSource = createSelector(
  [selectAreDownloadsRestored, selectRangeMap, selectReadyManifests],
  (areDownloadsRestored, rangeMap, manifests) =>
    areDownloadsRestored ? describeMapSource(rangeMap, manifests) : null,
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveEqualJson } },
);

/**
 * Resolves to a byte range of an archive as base64: from the phone if it is stored, else through
 * `readRemoteBytes`, which createBlockReader returns.
 */
export function readArchiveRange({ key, offset, length }, readRemoteBytes) {
  return async (_dispatch, getState, { files }) => {
    if (selectIsFileStored(getState(), key)) {
      return files.readBase64Range(getStoredPath(key), offset, length);
    }
    const rangeArchives = Object.values(selectRangeMap(getState())?.archives ?? {});
    const archive = rangeArchives.find((rangeArchive) => rangeArchive.key === key);
    if (!archive) throw new Error(`Archive "${key}" is neither stored nor listed by /range.`);
    return fromByteArray(await readRemoteBytes(archive, offset, length));
  };
}
