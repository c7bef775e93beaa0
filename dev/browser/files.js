import { del, entries, set } from 'idb-keyval';

import { createMemoryFiles } from '../standIns/memoryFiles';

/** The files service, in memory and written through to IndexedDB. */
export async function createBrowserFiles() {
  const contents = new Map(await entries());
  const objectUrls = new Map();

  function persistFile(path) {
    objectUrls.delete(path);
    return contents.has(path) ? set(path, contents.get(path)) : del(path);
  }

  function getUri(path) {
    if (!objectUrls.has(path)) {
      objectUrls.set(path, URL.createObjectURL(new Blob(contents.get(path))));
    }
    return objectUrls.get(path);
  }

  return { ...createMemoryFiles({ contents, onChange: persistFile }), getUri };
}
