import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const deviceNetwork = {
  /** Calls `listener(isOnline)` with the current state and on each change. */
  subscribe(listener) {
    const handleState = (state) => listener(state.isConnected !== false);
    getNetworkStateAsync().then(handleState, (error) =>
      console.warn(`Cannot read the network state: ${error.message}`),
    );
    const subscription = addNetworkStateListener(handleState);
    return () => subscription.remove();
  },
};
