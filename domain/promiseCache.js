import QuickLRU from 'quick-lru';

/**
 * Returns `getOrLoad(key, load)`, which shares one promise per key among its callers and keeps
 * the most recently used results. A rejection is never kept.
 */
export function createPromiseCache(maxEntryCount) {
  const promises = new QuickLRU({ maxSize: maxEntryCount });
  return function getOrLoad(key, load) {
    if (!promises.has(key)) {
      const promise = load();
      promises.set(key, promise);
      promise.catch(() => promises.delete(key));
    }
    return promises.get(key);
  };
}
