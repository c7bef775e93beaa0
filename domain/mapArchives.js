import { getBoundsRing, getLineBounds } from './geometry';
import { createPromiseCache } from './promiseCache';

// Large aligned blocks need few round trips, and are too coarse to tell the server where a skier is.
const BLOCK_SIZE_BYTES = 256 * 1024;
const MAX_CACHED_BLOCK_COUNT = 32;

/**
 * Returns the `{ bounds, archives }` that the map page draws, or null if there is no map.
 * `manifests` are the downloaded sectors, which must draw even without `rangeMap`.
 */
export function describeMapSource(rangeMap, manifests) {
  const sources = rangeMap ? [rangeMap, ...manifests] : manifests;
  if (sources.length === 0) return null;
  // A sector from before a rebuild can end at a lower zoom; tiles beyond it would all be missing.
  const limitZoom = ([name, archive]) => [
    name,
    { ...archive, max_zoom: Math.min(...sources.map(({ archives }) => archives[name].max_zoom)) },
  ];
  return {
    bounds: rangeMap?.bounds ?? getLineBounds(manifests.flatMap(({ bbox }) => getBoundsRing(bbox))),
    archives: Object.fromEntries(Object.entries(sources[0].archives).map(limitZoom)),
  };
}

/**
 * Returns `readBytes(archive, offset, length)`, which fetches whole blocks through `fetchRange`
 * and caches them. It resolves to fewer bytes at the end of the archive.
 */
export function createBlockReader(fetchRange) {
  const getOrLoadBlock = createPromiseCache(MAX_CACHED_BLOCK_COUNT);

  return async function readBytes({ key, size_bytes: sizeBytes }, offset, length) {
    const end = Math.min(offset + length, sizeBytes);
    const bytes = new Uint8Array(end - offset);

    async function copyBlock(blockOffset) {
      const block = await getOrLoadBlock(`${key}/${blockOffset}`, () =>
        fetchRange(key, blockOffset, Math.min(BLOCK_SIZE_BYTES, sizeBytes - blockOffset)),
      );
      const start = Math.max(offset, blockOffset);
      bytes.set(block.subarray(start - blockOffset, end - blockOffset), start - offset);
    }

    const firstBlockOffset = offset - (offset % BLOCK_SIZE_BYTES);
    const blockCount = Math.ceil((end - firstBlockOffset) / BLOCK_SIZE_BYTES);
    await Promise.all(
      Array.from({ length: blockCount }, (_, index) =>
        copyBlock(firstBlockOffset + index * BLOCK_SIZE_BYTES),
      ),
    );
    return bytes;
  };
}
