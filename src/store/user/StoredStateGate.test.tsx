import { act, render, screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { Text } from "react-native";
import { createFakeAdapters } from "../../../dev/adapters/fakeAdapters";
import { AdaptersContext } from "../../adapters/AdaptersContext";
import { ToastHost } from "../../components/Toast";
import { StoreProvider } from "../StoreProvider";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.useFakeTimers();

describe("while the read of stored state hangs", () => {
  beforeEach(() => {
    jest.clearAllMocks();
    const adapters = createFakeAdapters();
    adapters.stateStorage.getItem = () => new Promise(() => {});
    render(
      <AdaptersContext value={adapters}>
        <StoreProvider apiUrl="">
          <Text>Home</Text>
          <ToastHost />
        </StoreProvider>
      </AdaptersContext>,
    );
  });

  it("keeps the splash screen for 3 s", () => {
    act(() => jest.advanceTimersByTime(2_999));

    expect(SplashScreen.hide).not.toHaveBeenCalled();
    expect(screen.queryByText("Home")).toBeNull();
  });

  it("opens the app with a notice after 3 s", () => {
    act(() => jest.advanceTimersByTime(3_000));

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
    expect(screen.getByText("Home")).toBeOnTheScreen();
    expect(screen.getByText("Your selections and settings are still loading.")).toBeOnTheScreen();
  });
});
