export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** A database of the tests' own, on the server that DATABASE_URL names. */
export function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://127.0.0.1');
  url.pathname = `/neve_e2e_${API_PORT}`;
  return url.href;
}
