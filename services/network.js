import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { deviceAppState } from './appState';

export const deviceNetwork = {
  /** Calls `listener(isOnline)` with the current state and on each change. */
  subscribe(listener) {
    const handleState = (state) => listener(state.isConnected !== false);
    const readState = () =>
      getNetworkStateAsync().then(handleState, (error) =>
        console.warn(`Cannot read the network state: ${error.message}`),
      );

    readState();
    const subscription = addNetworkStateListener(handleState);
    // Android reports no network while it blocks a background app's traffic, as in battery saver
    // mode, and expo-network sends no event when the block ends.
    const unsubscribeFromAppState = deviceAppState.subscribe((isForeground) => {
      if (isForeground) readState();
    });
    return () => {
      subscription.remove();
      unsubscribeFromAppState();
    };
  },
};
