import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getFixQuality, STALE_FIX_AGE_MS } from '../domain/position';
import { selectNowMs, setCurrentTime } from '../store/device';
import useIsScreenVisible from './useIsScreenVisible';
import useServices from './useServices';

// A timer can fire slightly before the clock reaches its deadline.
const STALE_CHECK_MARGIN_MS = 100;

// iOS reports the permission as denied while location services are off, so they are read first.
async function readAccess(location, readPermission) {
  try {
    return (await location.hasServicesEnabled()) ? await readPermission() : 'disabled';
  } catch {
    // The system's location service is unreachable, and its settings are the only remedy.
    return 'disabled';
  }
}

/**
 * Watches the GPS while `isEnabled` is true, the screen is visible and access is granted. Only
 * `requestAccess` prompts the user; it resolves to the new `access`.
 * @returns {{
 *   access: 'granted' | 'denied' | 'undetermined' | 'disabled' | null,
 *   fix: import('../services/location').Fix | null,
 *   quality: 'accurate' | 'inaccurate' | 'stale' | null,
 *   requestAccess: () => Promise<string>,
 * }}
 */
export default function usePosition(isEnabled = true) {
  const { clock, location } = useServices();
  const dispatch = useDispatch();
  const nowMs = useSelector(selectNowMs);
  const isActive = useIsScreenVisible() && isEnabled;
  const [access, setAccess] = useState(null);
  const [lastFix, setLastFix] = useState(null);

  // No event reports a change in Android's quick settings, so each clock tick reads the access.
  useEffect(() => {
    if (isActive) readAccess(location, location.getPermissionStatus).then(setAccess);
  }, [isActive, location, nowMs]);

  useEffect(() => {
    if (!isActive || access !== 'granted') return undefined;
    // The call rejects if the permission was revoked since it was read.
    const watch = location.watchPosition(setLastFix).catch(() => setAccess('denied'));
    return () => {
      watch.then((stopWatching) => stopWatching?.());
    };
  }, [access, isActive, location]);

  // The store's time advances once a minute, which could show a fix as live for twice its limit.
  useEffect(() => {
    if (!lastFix) return undefined;
    const delayMs = lastFix.timeMs + STALE_FIX_AGE_MS + STALE_CHECK_MARGIN_MS - clock.getTime();
    const timeoutId = setTimeout(() => dispatch(setCurrentTime(clock.getTime())), delayMs);
    return () => clearTimeout(timeoutId);
  }, [clock, dispatch, lastFix]);

  async function requestAccess() {
    const newAccess = await readAccess(location, location.requestPermission);
    setAccess(newAccess);
    return newAccess;
  }

  const fix = isEnabled ? lastFix : null;
  // Without access no newer fix can follow.
  const quality = fix && (access === 'granted' ? getFixQuality(fix, nowMs) : 'stale');
  return { access, fix, quality, requestAccess };
}
