import { waitFor } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { deviceNetwork } from '../../services/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it('reads the network state again on return to the foreground', async () => {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  deviceNetwork.subscribe(listener);

  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('active');

  await waitFor(() => expect(listener.mock.calls).toEqual([[false], [true]]));
});
