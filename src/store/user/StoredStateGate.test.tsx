import { act, render, screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { Text } from "react-native";
import { createFakeAdapters } from "../../../dev/adapters/fakeAdapters";
import { AdaptersContext } from "../../adapters/AdaptersContext";
import { StoreProvider } from "../StoreProvider";
import { useStorageProblem } from "./hooks";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.useFakeTimers();

function StorageProblemText() {
  return <Text>{useStorageProblem()}</Text>;
}

describe("while the read of stored state hangs", () => {
  beforeEach(() => {
    jest.clearAllMocks();
    const adapters = createFakeAdapters();
    adapters.stateStorage.getItem = () => new Promise(() => {});
    render(
      <AdaptersContext value={adapters}>
        <StoreProvider apiUrl="">
          <StorageProblemText />
        </StoreProvider>
      </AdaptersContext>,
    );
  });

  it("keeps the splash screen for 3 s", () => {
    act(() => jest.advanceTimersByTime(2_999));

    expect(SplashScreen.hide).not.toHaveBeenCalled();
    expect(screen.toJSON()).toBeNull();
  });

  it("opens the app and reports the delay after 3 s", () => {
    act(() => jest.advanceTimersByTime(3_000));

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
    expect(screen.getByText("readDelayed")).toBeOnTheScreen();
  });
});
