import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import type { NetworkAdapter } from "../types";

export const nativeNetwork: NetworkAdapter = {
  subscribe(listener) {
    // On Android, `isInternetReachable` is false on a local network that does reach the server.
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    const readState = (): void => void getNetworkStateAsync().then(reportState);
    readState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android reports no network to an app whose background data it blocks, and may send no event when that ends.
      AppState.addEventListener("change", (status) => {
        if (status === "active") readState();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
