// An element with `id` and `data-live-topic` is rendered again after each event of its topic.

import { socket, subscribeToTopic } from './live';

// Polling covers the passage of time, and events that were lost while Redis was down.
const POLL_INTERVAL_MS = 60_000;

const regions = [...document.querySelectorAll('[data-live-topic]')];
let isRefreshing = false;
let isStale = false;

async function replaceRegions() {
  const response = await fetch(location.href, { headers: { 'X-Requested-With': 'fetch' } });
  if (!response.ok) return;
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const region of regions) {
    const update = page.getElementById(region.id);
    const isInUse = region.querySelector(':focus-visible, :active, [aria-busy], [data-unsaved]');
    if (update && !isInUse && !update.isEqualNode(region)) {
      region.replaceChildren(...update.childNodes);
    }
  }
}

async function refreshRegions() {
  isStale = true;
  if (isRefreshing) return;
  isRefreshing = true;
  while (isStale) {
    isStale = false;
    await replaceRegions().catch((error) => console.warn('Live region refresh failed.', error));
  }
  isRefreshing = false;
}

export function initLiveRegions() {
  if (regions.length === 0) return;
  const topics = new Set(regions.flatMap((region) => region.dataset.liveTopic.split(' ')));
  topics.forEach((topic) => subscribeToTopic(topic, refreshRegions));
  socket.on('connect', refreshRegions);
  setInterval(refreshRegions, POLL_INTERVAL_MS);
}
