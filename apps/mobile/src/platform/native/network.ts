import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../network';

// Not `isInternetReachable`: it is false on an isolated network that does reach the server.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  onChange(handler) {
    const subscription = addNetworkStateListener((state) => handler(isConnected(state)));
    return () => subscription.remove();
  },
};
