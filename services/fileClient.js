import { DownloadError } from '../domain/downloadError';

export const STALL_TIMEOUT_MS = 10_000;

/** Awaits one network operation. Its rejection or timeout becomes a 'connection' error. */
async function awaitNetwork(operation, url) {
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`No data for ${STALL_TIMEOUT_MS} ms.`)),
      STALL_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([operation, timeout]);
  } catch (error) {
    throw new DownloadError('connection', `GET ${url} failed: ${error.message}`);
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Returns the file offset of the body's first byte. Throws unless the body ends at `end`. */
function getBodyOffset({ status, headers }, { url, start, end }) {
  if (status === 206 && headers.get('Content-Range')?.startsWith(`bytes ${start}-${end - 1}/`)) {
    return start;
  }
  // A proxy that ignores Range sends the whole file. A captive portal's page has another length.
  if (status === 200 && Number(headers.get('Content-Length')) === end) return 0;
  throw new DownloadError(
    'server',
    `GET ${url} returned ${status}, not bytes ${start}-${end - 1}.`,
  );
}

async function readBody(response, range, onChunk) {
  const { url, start, end } = range;
  let position = getBodyOffset(response, range);
  const reader = response.body.getReader();
  while (position <= end) {
    const { done, value: chunk } = await awaitNetwork(reader.read(), url);
    if (done) break;
    const skippedByteCount = Math.max(0, start - position);
    position += chunk.length;
    if (position > start && position <= end) await onChunk(chunk.slice(skippedByteCount));
  }
  if (position !== end) {
    throw new DownloadError('server', `GET ${url} ended at offset ${position}, expected ${end}.`);
  }
}

/** Fetches byte ranges of `/files/{key}`. Its methods reject with a DownloadError. */
export function createFileClient({ baseUrl, fetch }) {
  /** Awaits `onChunk(bytes)` for each part of the range, in order, as it arrives. */
  async function streamRange(key, offset, length, { signal, onChunk }) {
    const url = `${baseUrl.replace(/\/$/, '')}/files/${encodeURIComponent(key)}`;
    const range = { url, start: offset, end: offset + length };
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      const request = fetch(url, {
        // On Android, expo/fetch otherwise requests compression, to which the offsets would apply.
        headers: { Range: `bytes=${range.start}-${range.end - 1}`, 'Accept-Encoding': 'identity' },
        credentials: 'omit',
        signal: controller.signal,
      });
      await readBody(await awaitNetwork(request, url), range, onChunk);
    } catch (error) {
      abortRequest();
      throw error;
    } finally {
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  /** Resolves to exactly `length` bytes. The range must lie within the file. */
  async function fetchRange(key, offset, length, { signal } = {}) {
    const bytes = new Uint8Array(length);
    let receivedByteCount = 0;
    function copyChunk(chunk) {
      bytes.set(chunk, receivedByteCount);
      receivedByteCount += chunk.length;
    }
    await streamRange(key, offset, length, { signal, onChunk: copyChunk });
    return bytes;
  }

  return { streamRange, fetchRange };
}
