import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../types';

export const nativeNetwork: Network = {
  subscribe(listener) {
    // An unknown state counts as online: a failed run costs nothing and offers Retry.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    getNetworkStateAsync().then(reportState, () => listener(true));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
