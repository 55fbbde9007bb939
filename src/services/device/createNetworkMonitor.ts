import type { NetworkState } from 'expo-network';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { ConnectionType, NetworkMonitor } from '../../types/device';

// isInternetReachable is ignored: Android reports false while it validates a working network.
const toConnectionType = ({ type, isConnected }: NetworkState): ConnectionType => {
  if (isConnected === false || type === NetworkStateType.NONE) return 'none';
  if (type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET) return 'wifi';
  return type === NetworkStateType.CELLULAR ? 'cellular' : 'other';
};

export const createNetworkMonitor = (): NetworkMonitor => ({
  getConnectionType: async () => toConnectionType(await getNetworkStateAsync()),
  subscribe: listener => {
    const subscription = addNetworkStateListener(state => listener(toConnectionType(state)));
    return () => subscription.remove();
  },
});
