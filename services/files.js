// Paths are relative to the document directory, whose location changes when iOS updates the app.

import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

const STAGING_SUFFIX = '.staging';

const getFile = (path) => new File(Paths.document, path);
const getStagingFile = (path) => getFile(path + STAGING_SUFFIX);

export const deviceFiles = {
  /** Resolves to null if the file is absent. */
  async readText(path) {
    // An overwriting move deletes the destination first. If the app was terminated between the
    // two steps, the staging file holds the complete text.
    const file = [getFile(path), getStagingFile(path)].find(({ exists }) => exists);
    return file ? file.text() : null;
  },

  /** After a termination, readText returns either the previous text or `text`. */
  async writeText(path, text) {
    const file = getFile(path);
    // A staging file without its destination is the only copy of the previous text.
    if (!file.exists && getStagingFile(path).exists) getStagingFile(path).moveSync(file);
    const stagingFile = getStagingFile(path);
    stagingFile.create({ intermediates: true, overwrite: true });
    stagingFile.write(text);
    stagingFile.moveSync(file, { overwrite: true });
  },

  /** Resolves to fewer bytes at the end of the file, and rejects if the file is absent. */
  readBase64Range: (path, offset, length) =>
    readAsStringAsync(getFile(path).uri, { encoding: 'base64', position: offset, length }),

  /** Creates the file if it is absent. */
  async appendBytes(path, bytes) {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    // On iOS with a full disk, File.write with `append` raises an Objective-C exception, whereas
    // a handle throws an error.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  /** Atomic if `destinationPath` is absent. */
  async moveFile(sourcePath, destinationPath) {
    const destination = getFile(destinationPath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    getFile(sourcePath).moveSync(destination, { overwrite: true });
  },

  /** An absent file is not an error. */
  async deleteFile(path) {
    for (const file of [getStagingFile(path), getFile(path)]) {
      if (file.exists) file.delete();
    }
  },

  /** Resolves to the byte count of each file by name. A staging file has its destination's name. */
  async listSizes(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const entries = directory.exists ? directory.list() : [];
    return Object.fromEntries(
      entries.map(({ name, size }) => [name.replace(STAGING_SUFFIX, ''), size]),
    );
  },

  /** Resolves to 0 if the file is absent. */
  getSize: async (path) => getFile(path).size ?? 0,

  /** Resolves to null if the file is absent or unreadable. */
  computeMd5: async (path) => getFile(path).md5,

  /** The URI is valid until the app exits and must not be stored. */
  getUri: (path) => getFile(path).uri,

  getFreeBytes: async () => Paths.availableDiskSpace,
};
