import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { NetworkAdapter } from "../types";

export const nativeNetwork: NetworkAdapter = {
  subscribe(listener) {
    // On Android, `isInternetReachable` is false on a local network that does reach the server.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
