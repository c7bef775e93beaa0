// Pages announce themselves to each other, so the server keeps no presence state.

import { socket, subscribeToAllEvents } from './live';

const HEARTBEAT_INTERVAL_MS = 20_000;
// Browsers run the timers of a background tab once a minute.
const PEER_TIMEOUT_MS = 90_000;

function trackPresence(element) {
  const topic = element.dataset.presenceTopic;
  const peers = new Map();
  const announcePresence = () => socket.connected && socket.emit('announce', topic);

  function renderPeers() {
    const names = [...peers.values()]
      .filter((peer) => performance.now() - peer.seenAtMs < PEER_TIMEOUT_MS)
      .map((peer) => peer.name);
    element.querySelector('[data-names]').textContent = [...new Set(names)].join(', ');
    element.hidden = names.length === 0;
  }

  subscribeToAllEvents(topic, (eventName, { connection_id: connectionId, name }) => {
    if (eventName === 'absent') peers.delete(connectionId);
    if (eventName === 'present' && connectionId !== socket.id) {
      if (!peers.has(connectionId)) announcePresence();
      peers.set(connectionId, { name, seenAtMs: performance.now() });
    }
    renderPeers();
  });
  socket.on('connect', announcePresence);
  setInterval(() => {
    announcePresence();
    renderPeers();
  }, HEARTBEAT_INTERVAL_MS);
}

export function initPresence() {
  document.querySelectorAll('[data-presence-topic]').forEach(trackPresence);
}
