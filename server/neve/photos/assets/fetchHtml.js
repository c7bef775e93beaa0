import { sendRequest } from '../../console/assets/session';

/** Resolves to the parsed body of the console page or fragment at `url`. */
export async function fetchHtml(url, options) {
  const response = await sendRequest(url, options);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  return new DOMParser().parseFromString(await response.text(), 'text/html').body;
}
