import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { Network } from '../network';

export const expoNetwork: Network = {
  fetch: (request) => fetch(request),

  watchConnectivity(listener) {
    let lastState: NetworkState | undefined;

    function reportChange(state: NetworkState): void {
      // Android also emits an event when only the signal strength or the bandwidth has changed.
      if (lastState && isSameConnection(lastState, state)) return;
      lastState = state;
      // Android sets `isConnected` to false for an unknown type, which may still carry requests.
      listener(state.type !== NetworkStateType.NONE);
    }

    void getNetworkStateAsync()
      .catch((): NetworkState => ({ type: NetworkStateType.UNKNOWN }))
      .then((initialState) => {
        // An event that arrived in the meantime is more recent.
        if (!lastState) reportChange(initialState);
      });
    const subscription = addNetworkStateListener(reportChange);
    return () => subscription.remove();
  },
};

function isSameConnection(left: NetworkState, right: NetworkState): boolean {
  return left.type === right.type && left.isInternetReachable === right.isInternetReachable;
}
