/** Fetches byte ranges of `/files/{key}`. */
export function createFileClient({ baseUrl, fetch }) {
  return { baseUrl, fetch };
}
