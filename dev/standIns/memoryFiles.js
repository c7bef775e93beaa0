import { fromByteArray } from 'base64-js';
import SparkMD5 from 'spark-md5';

import { sumBytes } from '../../domain/downloads';

const FREE_BYTES = 21e9;

const countBytes = (chunks) => sumBytes(chunks.map((chunk) => chunk.length));

function joinChunks(chunks) {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * The files service, in memory. `contents` maps a path to its Uint8Array chunks, and
 * `onChange(path)` is awaited after each change.
 */
export function createMemoryFiles({ contents = new Map(), onChange } = {}) {
  function getChunks(path) {
    if (!contents.has(path)) throw new Error(`File "${path}" does not exist.`);
    return contents.get(path);
  }

  async function setChunks(path, chunks) {
    contents.set(path, chunks);
    await onChange?.(path);
  }

  async function deleteFile(path) {
    contents.delete(path);
    await onChange?.(path);
  }

  const readBytes = (path) => joinChunks(getChunks(path));

  return {
    contents,
    readText: async (path) =>
      contents.has(path) ? new TextDecoder().decode(readBytes(path)) : null,
    writeText: (path, text) => setChunks(path, [new TextEncoder().encode(text)]),
    readBase64Range: async (path, offset, length) =>
      fromByteArray(readBytes(path).subarray(offset, offset + length)),
    appendBytes: (path, bytes) => setChunks(path, [...(contents.get(path) ?? []), bytes]),
    async moveFile(sourcePath, destinationPath) {
      await Promise.all([
        setChunks(destinationPath, getChunks(sourcePath)),
        deleteFile(sourcePath),
      ]);
    },
    deleteFile,
    listSizes: async (directoryPath) =>
      Object.fromEntries(
        [...contents]
          .filter(([path]) => path.startsWith(`${directoryPath}/`))
          .map(([path, chunks]) => [path.slice(directoryPath.length + 1), countBytes(chunks)]),
      ),
    getSize: async (path) => countBytes(contents.get(path) ?? []),
    computeMd5: async (path) =>
      contents.has(path) ? SparkMD5.ArrayBuffer.hash(readBytes(path).buffer) : null,
    getUri: (path) => `file:///documents/${path}`,
    getFreeBytes: async () => FREE_BYTES,
  };
}
