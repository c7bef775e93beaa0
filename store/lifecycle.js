import {
  selectIsForeground,
  selectIsOnline,
  setCurrentTime,
  setIsForeground,
  setIsOnline,
} from './device';
import { resumeDownloads } from './downloads/thunks';
import { selectIsRenewalDue, verifyEntitlement } from './entitlement';
import { openResource, revalidateOpenResources } from './resources/thunks';

/** Connects the store to the clock, connectivity and app state. Returns the unsubscribe function. */
export function watchDevice() {
  return (dispatch, getState, { clock, network, appState }) => {
    function syncContent() {
      dispatch(revalidateOpenResources());
      dispatch(resumeDownloads());
    }

    function handleClockTick() {
      dispatch(setCurrentTime(clock.getTime()));
      const state = getState();
      if (selectIsRenewalDue(state)) dispatch(verifyEntitlement());
      if (selectIsOnline(state) && selectIsForeground(state)) syncContent();
    }

    function resumeActivity() {
      dispatch(setCurrentTime(clock.getTime()));
      dispatch(verifyEntitlement());
      syncContent();
    }

    function handleConnectivityChange(isOnline) {
      const isReconnected = isOnline && !selectIsOnline(getState());
      dispatch(setIsOnline(isOnline));
      if (isReconnected) resumeActivity();
    }

    function handleAppStateChange(isForeground) {
      dispatch(setIsForeground(isForeground));
      if (isForeground) resumeActivity();
    }

    const unsubscribeFunctions = [
      clock.subscribe(handleClockTick),
      network.subscribe(handleConnectivityChange),
      appState.subscribe(handleAppStateChange),
    ];
    // Every screen needs the range's time zone.
    dispatch(openResource('range'));
    resumeActivity();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
