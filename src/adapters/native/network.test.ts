import { waitFor } from "@testing-library/react-native";
import { getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";
import { nativeNetwork } from "./network";

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn(), addNetworkStateListener: jest.fn() }));

it("reads the connection again on return from the background", async () => {
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValueOnce({ isConnected: false })
    .mockResolvedValueOnce({ isConnected: true });
  const listener = jest.fn();
  nativeNetwork.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall![1]("active");

  await waitFor(() => expect(listener.mock.calls).toEqual([[false], [true]]));
});
