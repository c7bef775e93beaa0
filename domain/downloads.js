// Rules of the offline sectors. A "sizes" object maps a file key to its byte count on the phone.

/** @typedef {{ key: string, size_bytes: number, md5: string }} ManifestFile */

/** Holds only files whose checksum has been verified. */
export const STORED_DIRECTORY = 'downloads/files';
/** Holds files in transfer. A file's size is the offset at which its transfer resumes. */
export const PARTIAL_DIRECTORY = 'downloads/partial';

const FREE_SPACE_FACTOR = 1.5;

export function getStoredPath(key) {
  return `${STORED_DIRECTORY}/${key}`;
}

export function getPartialPath(key) {
  return `${PARTIAL_DIRECTORY}/${key}`;
}

/** Returns the key of a `/files/{key}` URL, or null for any other URL. */
export function getFileKey(url) {
  return url?.match(/^\/files\/([^/]+)$/)?.[1] ?? null;
}

/** `sector` is an item of /sectors. It has no version until the server has built its map. */
export function isSectorDownloadable(sector) {
  return Boolean(sector.version);
}

export function sumBytes(byteCounts) {
  return byteCounts.reduce((total, byteCount) => total + byteCount, 0);
}

/** @returns {ManifestFile[]} */
export function listMissingFiles(manifest, storedSizes) {
  return manifest.files.filter((file) => storedSizes[file.key] !== file.size_bytes);
}

export function computeMissingBytes(manifest, storedSizes, partialSizes = {}) {
  return sumBytes(
    listMissingFiles(manifest, storedSizes).map(
      (file) => file.size_bytes - (partialSizes[file.key] ?? 0),
    ),
  );
}

export function hasAllArchives(manifest, storedSizes) {
  return Object.values(manifest.archives).every(
    (archive) => storedSizes[archive.key] === archive.size_bytes,
  );
}

/** Returns the free space that transfers of `transferBytes` in total require. */
export function computeRequiredBytes(transferBytes) {
  return Math.ceil(transferBytes * FREE_SPACE_FACTOR);
}
