import { getNetworkStateAsync } from 'expo-network';
import { createNetworkMonitor } from './createNetworkMonitor';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, 'wifi'],
  [{ type: 'ETHERNET', isConnected: true }, 'wifi'],
  [{ type: 'CELLULAR', isConnected: true }, 'cellular'],
  [{ type: 'VPN', isConnected: true }, 'other'],
  [{ type: 'UNKNOWN', isConnected: true }, 'other'],
  [{ type: 'UNKNOWN', isConnected: false }, 'none'],
  [{ type: 'NONE', isConnected: false }, 'none'],
])('maps %j to %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await createNetworkMonitor().getConnectionType()).toBe(expected);
});
