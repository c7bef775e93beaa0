// Renews an expired login or CSRF token without leaving the page, so that no input is lost.

import { showDialog } from './dialogs';

const SESSION_URL = '/console/session';
const SESSION_TIMEOUT_MS = 10_000;
const SIGNED_IN = 'signed-in';

const tokenElement = document.querySelector('meta[name="csrf-token"]');
let pendingSignIn = null;

function fetchWithToken(url, options = {}) {
  const headers = { 'X-CSRFToken': tokenElement.content, 'X-Requested-With': 'fetch' };
  return fetch(url, { ...options, headers: { ...options.headers, ...headers } });
}

/** Renews the page's CSRF tokens and resolves to whether the editor is signed in. */
export async function refreshSession() {
  const response = await fetch(SESSION_URL, { signal: AbortSignal.timeout(SESSION_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${SESSION_URL} returned status ${response.status}.`);
  const session = await response.json();
  tokenElement.content = session.csrf_token;
  for (const input of document.getElementsByName('csrf_token')) input.value = session.csrf_token;
  return session.is_signed_in;
}

/** Resolves to an error message, or to null when the editor is signed in. */
async function submitCredentials(form, messages) {
  try {
    await refreshSession();
    const options = { method: 'POST', body: new FormData(form), redirect: 'manual' };
    const response = await fetchWithToken(form.action, options);
    if (await refreshSession()) return null;
    return response.status === 422 ? messages.rejected : (await response.json()).message;
  } catch {
    return messages.offline;
  }
}

async function promptSignIn() {
  const template = document.getElementById('sign-in-template');
  const dialog = document.body.appendChild(template.content.firstElementChild.cloneNode(true));
  const errorElement = dialog.querySelector('.field-error');
  dialog.addEventListener('submit', async (event) => {
    event.preventDefault();
    errorElement.textContent = await submitCredentials(event.target, errorElement.dataset);
    if (!errorElement.textContent) dialog.close(SIGNED_IN);
  });

  // The editor may sign in from another tab instead.
  const closeIfSignedIn = async () => (await refreshSession()) && dialog.close(SIGNED_IN);
  window.addEventListener('focus', closeIfSignedIn);
  const isSignedIn = (await showDialog(dialog)) === SIGNED_IN;
  window.removeEventListener('focus', closeIfSignedIn);
  dialog.remove();
  if (isSignedIn) window.dispatchEvent(new Event('console:signed-in'));
  return isSignedIn;
}

/** Resolves to false if the editor declines to sign in. Rejects if the server is unreachable. */
export async function ensureSignedIn() {
  if (await refreshSession()) return true;
  pendingSignIn ??= promptSignIn().finally(() => {
    pendingSignIn = null;
  });
  return pendingSignIn;
}

/** `fetch` with the CSRF token. After a 401 it renews the login and repeats the request. */
export async function sendRequest(url, options) {
  const response = await fetchWithToken(url, options);
  const shouldRetry = response.status === 401 && (await ensureSignedIn());
  return shouldRetry ? fetchWithToken(url, options) : response;
}
