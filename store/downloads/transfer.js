// Transfers the files of a manifest that are not on the phone.

import pLimit from 'p-limit';

import { DownloadError } from '../../domain/downloadError';
import { getPartialPath, getStoredPath, listMissingFiles } from '../../domain/downloads';
import { selectPartialSizes, selectStoredSizes } from './selectors';
import { addStoredFile, removeFiles, setPartialSize } from './slice';

const MAX_CONCURRENT_TRANSFER_COUNT = 4;

/** @param {import('../../domain/downloads').ManifestFile} file */
function transferFile({ key, size_bytes: sizeBytes, md5: expectedMd5 }, signal) {
  return async (dispatch, _getState, { files, fileClient }) => {
    const partialPath = getPartialPath(key);
    let offset = await files.getSize(partialPath);

    async function appendChunk(chunk) {
      await files.appendBytes(partialPath, chunk);
      offset += chunk.length;
      dispatch(setPartialSize({ key, sizeBytes: offset }));
    }

    if (offset < sizeBytes) {
      const length = sizeBytes - offset;
      await fileClient.streamRange(key, offset, length, { signal, onChunk: appendChunk });
    }
    const md5 = await files.computeMd5(partialPath);
    if (md5 !== expectedMd5) {
      await files.deleteFile(partialPath);
      dispatch(removeFiles({ partialKeys: [key] }));
      throw new DownloadError('checksum', `File "${key}" has MD5 ${md5}, expected ${expectedMd5}.`);
    }
    await files.moveFile(partialPath, getStoredPath(key));
    dispatch(addStoredFile({ key, sizeBytes }));
  };
}

/**
 * After an error no further file starts. Rejects once the running transfers have ended, so nothing
 * is written afterwards. The error's `rangeKey` identifies the file and the offset requested.
 */
export function transferMissingFiles(manifest, signal) {
  return async (dispatch, getState) => {
    const startOffsets = selectPartialSizes(getState());
    // Largest first: the round trips of the small files then overlap the archives' transfer.
    const missingFiles = listMissingFiles(manifest, selectStoredSizes(getState())).sort(
      (first, second) => second.size_bytes - first.size_bytes,
    );
    const errorsByKey = new Map();
    await pLimit(MAX_CONCURRENT_TRANSFER_COUNT).map(missingFiles, async (file) => {
      if (errorsByKey.size > 0) return;
      await dispatch(transferFile(file, signal)).catch((error) => errorsByKey.set(file.key, error));
    });
    if (errorsByKey.size === 0) return;
    const { key } = missingFiles.find((file) => errorsByKey.has(file.key));
    throw Object.assign(errorsByKey.get(key), { rangeKey: `${key}:${startOffsets[key] ?? 0}` });
  };
}
