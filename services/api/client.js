import axios from 'axios';

import responseValidators from './build/validators';

const REQUEST_TIMEOUT_MS = 10_000;

/** Checks `data` against the 200 response that server/openapi.json declares for `path`. */
function isValidResponse(path, data) {
  return responseValidators[path](data);
}

/** `adapter` is axios's transport; it defaults to the platform's. */
export function createApiClient({ baseUrl, adapter }) {
  const http = axios.create({ baseURL: baseUrl, adapter });

  /**
   * Rejects on a timeout, an error status or a body that does not match the API's schema.
   * @param {keyof import('./schema').paths} path
   * @returns {Promise<{ isNotModified: true } | { data: object, etag: string | null }>}
   */
  async function getJson(path, { pathParameters, query, etag, signal } = {}) {
    const url = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(pathParameters[name]));
    const response = await http.get(url, {
      params: query,
      headers: etag ? { 'If-None-Match': etag } : {},
      timeout: REQUEST_TIMEOUT_MS,
      signal,
      validateStatus: (status) => status === 200 || (status === 304 && Boolean(etag)),
    });
    if (response.status === 304) return { isNotModified: true };
    if (!isValidResponse(path, response.data)) {
      throw new Error(`GET ${url} returned a body that does not match the API's schema.`);
    }
    return { data: response.data, etag: response.headers.etag ?? null };
  }

  return { getJson, isValidResponse, resolveUrl: (url) => http.getUri({ url }) };
}
