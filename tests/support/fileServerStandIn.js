const PORTAL_PAGE = new TextEncoder().encode('<html>Sign in to use this network</html>');

function waitForAbort(signal) {
  return new Promise((_resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('The operation was aborted.'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
  });
}

/**
 * Each fault changes the answer { status, body, contentRange, ending } to one request. `ending` is
 * what follows the body: 'close', 'stall' or 'reset'.
 */
export const FILE_FAULTS = {
  serverError: () => ({ status: 500, body: PORTAL_PAGE }),
  notFound: () => ({ status: 404, body: PORTAL_PAGE }),
  captivePortal: () => ({ status: 200, body: PORTAL_PAGE }),
  ignoredRange: (_answer, content) => ({ status: 200, body: content }),
  truncatedBody: (answer) => ({ ...answer, body: answer.body.slice(0, -1) }),
  excessBytes: (answer) => ({ ...answer, body: Uint8Array.of(...answer.body, 0) }),
  wrongBytes: (answer) => ({ ...answer, body: answer.body.map((byte) => byte ^ 0xff) }),
  stall: (answer) => ({ ...answer, body: answer.body.slice(0, 1000), ending: 'stall' }),
  disconnection: (answer) => ({ ...answer, body: answer.body.slice(0, 1000), ending: 'reset' }),
};

function createResponse({ status, body, contentRange, ending = 'close' }, signal, chunkSizeBytes) {
  const headers = new Map([
    ['Content-Length', String(body.length)],
    ['Content-Range', contentRange ?? null],
  ]);
  let position = 0;
  async function read() {
    if (signal.aborted) return waitForAbort(signal);
    if (position < body.length) {
      const value = body.subarray(position, position + chunkSizeBytes);
      position += value.length;
      return { done: false, value };
    }
    if (ending === 'reset') throw new Error('The connection was reset.');
    return ending === 'stall' ? waitForAbort(signal) : { done: true };
  }
  return { status, headers, body: { getReader: () => ({ read }) } };
}

/**
 * A `fetch` that answers range requests like `/files/{key}`. `contents` maps a key to its bytes.
 * Set `selectFault` to a function from a request to a key of FILE_FAULTS or undefined.
 */
export function createFileServerStandIn(chunkSizeBytes = 1000) {
  const fileServer = { contents: new Map(), requests: [], selectFault: () => undefined, fetch };

  async function fetch(url, { headers, signal }) {
    if (signal.aborted) return waitForAbort(signal);
    const key = url.split('/').pop();
    const [first, last] = headers.Range.match(/\d+/g).map(Number);
    const request = { key, offset: first, length: last - first + 1 };
    fileServer.requests.push(request);

    const content = fileServer.contents.get(key);
    if (!content) return createResponse(FILE_FAULTS.notFound(), signal, chunkSizeBytes);
    const body = content.subarray(first, last + 1);
    const contentRange = `bytes ${first}-${first + body.length - 1}/${content.length}`;
    const answer = { status: 206, body, contentRange };
    const applyFault = FILE_FAULTS[fileServer.selectFault(request)];
    return createResponse(applyFault?.(answer, content) ?? answer, signal, chunkSizeBytes);
  }

  return fileServer;
}
