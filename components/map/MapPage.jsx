import { createRef, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';

import { createMessageChannel } from '../../domain/messageChannel';
import useIsScreenVisible from '../../hooks/useIsScreenVisible';
import useMapDisplay from '../../hooks/useMapDisplay';
import useServices from '../../hooks/useServices';
import { readArchiveRange } from '../../store/mapArchives';
import { selectCamera } from '../../store/mapPreferences';

const START_TIMEOUT_MS = 30_000;
const HEALTH_CHECK_TIMEOUT_MS = 5000;

function createConnection(dispatch, readRemoteBytes) {
  const hostRef = createRef();
  const channel = createMessageChannel((text) => hostRef.current?.postMessage(text), {
    readRange: (range) => dispatch(readArchiveRange(range, readRemoteBytes)),
  });
  return { hostRef, channel };
}

/**
 * One instance of the map page. `onChannelChange` receives its channel once the map exists, and
 * null when the instance ends. After `onFailure` the instance must be replaced.
 */
export default function MapPage({
  source,
  readRemoteBytes,
  onChannelChange,
  onUnsupported,
  onFailure,
}) {
  const { MapHost } = useServices();
  const store = useStore();
  const display = useMapDisplay();
  const isVisible = useIsScreenVisible();
  const [{ hostRef, channel }] = useState(() => createConnection(store.dispatch, readRemoteBytes));
  const [isStarted, setIsStarted] = useState(false);

  async function startMap() {
    const camera = selectCamera(store.getState());
    const { isSupported } = await channel.sendRequest('createMap', { source, camera, display });
    if (isSupported) setIsStarted(true);
    else onUnsupported();
  }

  const reportFailure = useEffectEvent(onFailure);
  // A page that announces itself twice was reloaded by the system and has lost its state.
  const handlePageLoad = useEffectEvent(() =>
    isStarted ? onFailure() : startMap().catch(onFailure),
  );
  const checkHealth = useEffectEvent(async () => {
    if (isStarted) await channel.sendRequest('checkHealth', { timeoutMs: HEALTH_CHECK_TIMEOUT_MS });
  });

  useEffect(() => channel.subscribe('pageLoaded', () => handlePageLoad()), [channel]);
  useEffect(() => channel.subscribe('contextLost', () => reportFailure()), [channel]);

  useEffect(() => {
    if (!isStarted) return undefined;
    onChannelChange(channel);
    return () => onChannelChange(null);
  }, [channel, isStarted, onChannelChange]);

  useEffect(() => {
    if (isStarted || !isVisible) return undefined;
    const timeoutId = setTimeout(() => reportFailure(), START_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isStarted, isVisible]);

  // A hidden page can lose its process or its workers without any event.
  useEffect(() => {
    if (!isVisible) return undefined;
    const timeoutId = setTimeout(() => reportFailure(), HEALTH_CHECK_TIMEOUT_MS);
    checkHealth().then(
      () => clearTimeout(timeoutId),
      () => reportFailure(),
    );
    return () => clearTimeout(timeoutId);
  }, [isVisible]);

  return <MapHost ref={hostRef} onMessage={channel.receiveText} onTerminate={onFailure} />;
}
