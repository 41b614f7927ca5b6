import { act, render, screen } from "@testing-library/react-native";
import { showToast, ToastHost } from "./Toast";

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => showToast({ message: "First" }, 1_000));
});

it("shows a toast for its whole duration right after another has expired", () => {
  advanceTime(1_010);

  act(() => showToast({ message: "Second" }, 5_000));
  advanceTime(4_990);

  expect(screen.getByText("Second")).toBeOnTheScreen();
});

it("leaves no timer after unmounting", () => {
  screen.unmount();
  advanceTime(500);

  expect(jest.getTimerCount()).toBe(0);
});
