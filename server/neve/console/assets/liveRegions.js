// An element with `id` and `data-live-topic` is rendered again after each event of its topic.

import { socket, subscribeToTopic } from './live';

// Polling covers the passage of time, and events that were lost while Redis was down.
const POLL_INTERVAL_MS = 60_000;
const REQUEST_TIMEOUT_MS = 20_000;

const regions = [...document.querySelectorAll('[data-live-topic]')];
const outdatedTemplate = document.getElementById('outdated-template');
const outdatedNotice = outdatedTemplate?.content.firstElementChild;
let isRefreshing = false;
let isRefreshRequested = false;

const listControls = (region) => [...region.querySelectorAll('a, button')];
const getTargetUrl = (control) => control.href ?? control.form?.action;

/** Keeps the focus on the link or button with the same target. */
function replaceRegion(region, update) {
  const focusedUrl =
    region.contains(document.activeElement) && getTargetUrl(document.activeElement);
  region.replaceChildren(...update.childNodes);
  if (!focusedUrl) return;
  const control = listControls(region).find((candidate) => getTargetUrl(candidate) === focusedUrl);
  control?.focus({ preventScroll: true });
}

/** Resolves to the current page as the server renders it now, or to null after a failure. */
async function fetchPage() {
  try {
    const response = await fetch(location.href, {
      headers: { 'X-Requested-With': 'fetch' },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return response.ok ? new DOMParser().parseFromString(await response.text(), 'text/html') : null;
  } catch {
    return null;
  }
}

async function replaceRegions() {
  const page = await fetchPage();
  if (page) outdatedNotice.remove();
  else outdatedTemplate.after(outdatedNotice);
  for (const region of regions) {
    const update = page?.getElementById(region.id);
    const isInUse = region.querySelector(':active, [aria-busy], [data-unsaved], dialog[open]');
    if (update && !isInUse && !update.isEqualNode(region)) replaceRegion(region, update);
  }
}

async function refreshRegions() {
  isRefreshRequested = true;
  if (isRefreshing) return;
  isRefreshing = true;
  while (isRefreshRequested) {
    isRefreshRequested = false;
    await replaceRegions();
  }
  isRefreshing = false;
}

export function initLiveRegions() {
  if (regions.length === 0) return;
  const topics = new Set(regions.flatMap((region) => region.dataset.liveTopic.split(' ')));
  topics.forEach((topic) => subscribeToTopic(topic, refreshRegions));
  socket.on('connect', refreshRegions);
  document.addEventListener('visibilitychange', () => document.hidden || refreshRegions());
  setInterval(refreshRegions, POLL_INTERVAL_MS);
}
