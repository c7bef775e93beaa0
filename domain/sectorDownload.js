// Derives what the user sees of a sector from its record and the files on the phone. No status is
// stored, so a sector with a missing file cannot be reported as ready.

import { computeMissingBytes, listMissingFiles } from './downloads';

/**
 * @typedef {object} SectorDownload
 * @property {'none' | 'queued' | 'downloading' | 'ready' | 'failed' | 'damaged'} status
 * @property {boolean} isUsable A complete version is on the phone, as it is during an update.
 * @property {boolean} isQueued A transfer is running or will start by itself.
 * @property {boolean} isUpdateAvailable
 * @property {number | null} updateBytes Null until the new manifest is known.
 * @property {number} receivedBytes
 * @property {number} totalBytes Size of the transfer. An update excludes the unchanged files.
 * @property {number} progress From 0 to 1.
 * @property {number} sizeBytes Size of the whole sector.
 * @property {number | null} downloadedAt Epoch milliseconds.
 * @property {string | null} failureReason
 */

function getStatus({ request, isActive, isUsable, isDamaged }) {
  if (request && !request.failureReason && isActive) return 'downloading';
  if (isDamaged) return 'damaged';
  if (request) return request.failureReason ? 'failed' : 'queued';
  return isUsable ? 'ready' : 'none';
}

function computeChangedBytes(manifest, previousManifest) {
  const previousSizes = Object.fromEntries(
    previousManifest.files.map((file) => [file.key, file.size_bytes]),
  );
  return computeMissingBytes(manifest, previousSizes);
}

function describeUpdate({ sector, savedSector, updateCheck }) {
  const latestManifest =
    updateCheck && updateCheck.listedVersion === sector?.version ? updateCheck.manifest : null;
  const latestVersion = latestManifest?.version ?? sector?.version;
  if (!savedSector || !latestVersion || latestVersion === savedSector.manifest.version) {
    return { isUpdateAvailable: false, updateBytes: null };
  }
  return {
    isUpdateAvailable: true,
    updateBytes: latestManifest && computeChangedBytes(latestManifest, savedSector.manifest),
  };
}

function describeTransfer({ request, savedSector, storedSizes, partialSizes }, isUsable) {
  if (!request) return { receivedBytes: 0, totalBytes: 0, progress: isUsable ? 1 : 0 };
  const { manifest, estimatedBytes } = request;
  if (!manifest) return { receivedBytes: 0, totalBytes: estimatedBytes, progress: 0 };

  const totalBytes = isUsable
    ? computeChangedBytes(manifest, savedSector.manifest)
    : manifest.size_bytes;
  const receivedBytes = totalBytes - computeMissingBytes(manifest, storedSizes, partialSizes);
  return { receivedBytes, totalBytes, progress: totalBytes > 0 ? receivedBytes / totalBytes : 1 };
}

/** @returns {SectorDownload} */
export function describeSectorDownload(inputs) {
  const { sector, savedSector, request, isActive, isTextMissing, storedSizes } = inputs;
  const isUsable =
    Boolean(savedSector) &&
    !isTextMissing &&
    listMissingFiles(savedSector.manifest, storedSizes).length === 0;
  const isDamaged = savedSector ? !isUsable : Boolean(request?.isRecordLost);
  return {
    status: getStatus({ request, isActive, isUsable, isDamaged }),
    isUsable,
    isQueued: request?.failureReason === null,
    ...describeUpdate(inputs),
    ...describeTransfer(inputs, isUsable),
    sizeBytes: savedSector?.manifest.size_bytes ?? sector?.size_bytes ?? 0,
    downloadedAt: savedSector?.downloadedAt ?? null,
    failureReason: request?.failureReason ?? null,
  };
}
