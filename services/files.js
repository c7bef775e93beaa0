// Paths are relative to the document directory, whose location changes when iOS updates the app.

import { File, Paths } from 'expo-file-system';

const getFile = (path) => new File(Paths.document, path);
const getStagingFile = (path) => getFile(`${path}.staging`);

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
    const stagingFile = getStagingFile(path);
    stagingFile.create({ intermediates: true, overwrite: true });
    stagingFile.write(text);
    stagingFile.moveSync(getFile(path), { overwrite: true });
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
