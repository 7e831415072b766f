import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../network';

export const expoNetwork: Network = {
  fetch: (request) => fetch(request),
  watchConnectivity(listener) {
    // An unknown state counts as connected, because the next request decides it anyway.
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    getNetworkStateAsync().then(reportState, () => listener(true));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
