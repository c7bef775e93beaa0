// The page's one Socket.IO connection, opened by the first subscription.

import { io } from 'socket.io-client';

const PRESENCE_EVENT_NAMES = ['present', 'absent'];

export const socket = io({
  path: '/console/socket.io',
  transports: ['websocket'],
  autoConnect: false,
});

window.addEventListener('console:signed-in', () => {
  // The server reads the login cookie once, when the connection opens.
  if (socket.hasListeners('event')) socket.disconnect().connect();
});

/** Calls `listener(name, payload)` for every event of `topic`, including presence. */
export function subscribeToAllEvents(topic, listener) {
  const joinTopic = () => socket.emit('subscribe', topic);
  socket.on('connect', joinTopic);
  socket.on('event', (event) => event.topic === topic && listener(event.name, event.payload));
  if (socket.connected) joinTopic();
  if (!socket.active) socket.connect();
}

/** Calls `listener(name, payload)` for each `emit_event(topic, name, payload)` of the server. */
export function subscribeToTopic(topic, listener) {
  subscribeToAllEvents(topic, (name, payload) => {
    if (!PRESENCE_EVENT_NAMES.includes(name)) listener(name, payload);
  });
}
