import { useEffect, useMemo, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import useIsScreenVisible from '../../hooks/useIsScreenVisible';
import useMapChannel, { useMapEvent, useMapState } from '../../hooks/useMapChannel';
import { selectIsOnline, selectNowMs } from '../../store/device';
import { selectReadyManifests } from '../../store/downloads/selectors';
import { verifyStoredFile } from '../../store/downloads/thunks';

/** Tells the page which sectors are on the phone, and when a missing tile is worth a retry. */
export default function MapTiles() {
  const dispatch = useDispatch();
  const channel = useMapChannel();
  const manifests = useSelector(selectReadyManifests);
  const isOnline = useSelector(selectIsOnline);
  const isVisible = useIsScreenVisible();
  const nowMs = useSelector(selectNowMs);
  // Every tile of a damaged archive fails, and one checksum per retry is enough.
  const verifiedKeysRef = useRef(new Set());

  const storedSectors = useMemo(
    () => manifests.map(({ bbox, archives }) => ({ bbox, archives })),
    [manifests],
  );
  useMapState('setStoredSectors', storedSectors);

  useEffect(() => {
    verifiedKeysRef.current.clear();
    if (isVisible) channel?.sendNotification('retryMissingTiles');
  }, [channel, isOnline, isVisible, nowMs, storedSectors]);

  useMapEvent('archiveFailed', ({ key }) => {
    if (!verifiedKeysRef.current.has(key)) dispatch(verifyStoredFile(key));
    verifiedKeysRef.current.add(key);
  });
  return null;
}
