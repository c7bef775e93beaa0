import { createHash } from 'node:crypto';

import { AxiosError } from 'axios';

export const TEST_TIME = '2027-01-13T14:00:00Z';

/**
 * An axios adapter that answers like the API. `responses` maps a path to a body, an HTTP error
 * status, or a function of the axios request that returns or resolves to one of these.
 */
export function createApiStandIn(initialResponses) {
  const responses = { ...initialResponses };
  const requests = [];

  async function createResponse(request) {
    const handler = responses[request.url] ?? 404;
    const body = typeof handler === 'function' ? await handler(request) : handler;
    if (typeof body === 'number') return { status: body, headers: {} };
    if (typeof body === 'string') return { status: 200, headers: {}, data: body };
    const etag = `W/"${createHash('md5').update(JSON.stringify(body)).digest('hex')}"`;
    if (request.headers.get('If-None-Match') === etag) return { status: 304, headers: { etag } };
    const data = JSON.stringify({ fetched_at: TEST_TIME, ...body });
    return { status: 200, headers: { etag }, data };
  }

  async function handleRequest(request) {
    requests.push(request);
    const response = await createResponse(request);
    if (request.validateStatus(response.status)) return response;
    throw new AxiosError(`HTTP ${response.status}`, 'ERR_BAD_RESPONSE', request, null, response);
  }

  return { adapter: handleRequest, responses, requests };
}
