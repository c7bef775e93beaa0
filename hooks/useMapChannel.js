// Lets any component of the Map screen exchange messages with the map page.

import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';

/** The message channel of the current page, or null while the page loads. */
export const MapChannelContext = createContext(null);

export default function useMapChannel() {
  return useContext(MapChannelContext);
}

/** Sends `payload` whenever it changes, and again to each page that replaces a failed one. */
export function useMapState(messageType, payload) {
  const channel = useMapChannel();
  useEffect(() => {
    channel?.sendNotification(messageType, payload);
  }, [channel, messageType, payload]);
}

export function useMapFeatures(sourceId, features) {
  const payload = useMemo(() => ({ sourceId, features }), [sourceId, features]);
  useMapState('setFeatures', payload);
}

export function useMapEvent(messageType, listener) {
  const channel = useMapChannel();
  const handleMessage = useEffectEvent(listener);
  useEffect(
    () => channel?.subscribe(messageType, (payload) => handleMessage(payload)),
    [channel, messageType],
  );
}

/** Returns the payload of the page's last notification of `messageType`, or null. */
export function useMapReport(messageType) {
  const channel = useMapChannel();
  const subscribe = useCallback(
    (listener) => channel?.subscribe(messageType, listener),
    [channel, messageType],
  );
  return useSyncExternalStore(subscribe, () => channel?.getLastPayload(messageType) ?? null);
}
