import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { enterText, pressControl, setUpApp, USD_KEY } from "../../../../tests/support/appHarness";
import * as renderChart from "../../../modules/chart/renderChart";

const app = setUpApp();

const buildInflationKey = (areaCodes) => `HICP.M.${areaCodes}.N.000000.4D0.ANR`;
const EIGHT_AREAS_KEY = buildInflationKey("AT+BE+DE+ES+FR+IT+NL+U2");

const findChart = () => screen.findByRole("adjustable");

async function openChart(query) {
  await app.start();
  await app.openLink(`eurogauge://series?key=${query}`);
  fireEvent(await findChart(), "layout", { nativeEvent: { layout: { width: 330, height: 236 } } });
}

async function getGestureHandlers() {
  const [swipe, , tap] = within(await findChart())
    .UNSAFE_getByType(GestureDetector)
    .props.gesture.toGestureArray();
  return { swipe: swipe.handlers, tap: tap.handlers };
}

async function stepChart(actionName) {
  fireEvent(await findChart(), "accessibilityAction", { nativeEvent: { actionName } });
}

async function enterCustomRange(start, end) {
  await pressControl("radio", "Custom");
  await enterText("Start date", start);
  await enterText("End date", end);
}

afterEach(() => jest.restoreAllMocks());

describe("read-out", () => {
  it("shows the observation under the finger until it lifts", async () => {
    await openChart(USD_KEY);
    const { swipe } = await getGestureHandlers();

    await act(async () => swipe.onStart({ x: 15 }));
    expect(screen.getByText("USD per euro · 10 Dec 2026")).toBeOnTheScreen();
    await act(async () => swipe.onEnd());
    expect(screen.getByText("USD per euro · 7 Jan 2027")).toBeOnTheScreen();
  });

  it("plays one haptic tick per observation", async () => {
    const playHaptic = jest.spyOn(app.adapters, "playSelectionHaptic");
    await openChart(USD_KEY);
    const { swipe } = await getGestureHandlers();

    for (const x of [14, 16, 25]) {
      app.currentTime += 100;
      await act(async () => swipe.onUpdate({ x }));
    }

    expect(playHaptic).toHaveBeenCalledTimes(2);
  });

  it("draws no path again while the finger moves", async () => {
    const renderPanels = jest.spyOn(renderChart, "renderPanels");
    await openChart(USD_KEY);
    const { swipe } = await getGestureHandlers();
    expect(renderPanels).toHaveBeenCalled();
    renderPanels.mockClear();

    for (const x of [20, 120, 220]) await act(async () => swipe.onUpdate({ x }));

    expect(renderPanels).not.toHaveBeenCalled();
  });

  it.each([
    ["button", "Clear 10 Dec 2026"],
    ["radio", "1Y"],
    ["tab", "Table"],
  ])("keeps the read-out of a tap until the %s %s is pressed", async (role, name) => {
    await openChart(USD_KEY);
    const { tap } = await getGestureHandlers();

    await act(async () => tap.onStart({ x: 15 }));
    expect(screen.getByText("USD per euro · 10 Dec 2026")).toBeOnTheScreen();
    await pressControl(role, name);
    expect(screen.getByText("USD per euro · 7 Jan 2027")).toBeOnTheScreen();
  });
});

describe("screen readers", () => {
  it("hear a summary of the range", async () => {
    await openChart(buildInflationKey("U2"));

    expect(await findChart()).toHaveAccessibleName(
      "Line chart. Inflation, % year on year: from −0.2% (Jan 2025) to 2.1% (Dec 2026), " +
        "low −0.2% (Jan 2025), high 2.1% (Dec 2026).",
    );
  });

  it("step through the observations", async () => {
    await openChart(buildInflationKey("DE+FR"));

    await stepChart("decrement");
    await stepChart("decrement");

    expect(await findChart()).toHaveAccessibilityValue({ text: "Nov 2026. France, 3.0%. Germany, 3.1%" });
  });
});

describe("range", () => {
  it("changes the low", async () => {
    await openChart(buildInflationKey("U2"));

    await pressControl("radio", "1Y");

    expect(screen.getByText("Low 1.0%")).toBeOnTheScreen();
  });

  it("applies a custom start and end", async () => {
    await openChart(buildInflationKey("U2"));

    await enterCustomRange("2026-03-31", "2026-06-01");
    await pressControl("button", "Apply");

    expect(screen.getByText("Low 1.2%")).toBeOnTheScreen();
    expect(screen.getByText("High 1.5%")).toBeOnTheScreen();
  });

  it("counts a shortcut back from the end date", async () => {
    await openChart(buildInflationKey("U2"));

    await pressControl("radio", "Custom");
    await pressControl("button", "6 months to the end date");
    await pressControl("button", "Apply");

    expect(screen.getByText("1 Jul 2026 – 31 Dec 2026")).toBeOnTheScreen();
  });

  it("explains a start after the end", async () => {
    await openChart(USD_KEY);

    await enterCustomRange("2026-12-20", "2026-12-19");

    expect(screen.getByRole("alert", { name: /The start date is after the end date/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
  });

  describe("with no data", () => {
    beforeEach(async () => {
      await openChart(USD_KEY);
      await enterCustomRange("1990-01-01", "1990-12-31");
      await pressControl("button", "Apply");
    });

    it("says so", () => {
      expect(screen.getByText("No data for this selection.")).toBeOnTheScreen();
    });

    it("can be replaced with a preset", async () => {
      await pressControl("radio", "Max");

      expect(screen.getByText("High 1.0844")).toBeOnTheScreen();
    });
  });
});

describe("legend", () => {
  it("names the unit and period of a series that has its own", async () => {
    await openChart(`${USD_KEY},${buildInflationKey("U2")}`);

    expect(screen.getByText("% year on year · Dec 2026")).toBeOnTheScreen();
  });

  it("removes a series", async () => {
    await openChart(buildInflationKey("DE+FR+IT"));

    await pressControl("button", "Remove France");

    expect(
      await screen.findByRole("adjustable", { name: /^Line chart of 2 series. Germany.* Italy/ }),
    ).toBeOnTheScreen();
  });

  it("highlights a picked series of a large comparison", async () => {
    await openChart(EIGHT_AREAS_KEY);

    await pressControl("checkbox", /Germany/);

    expect(screen.getByRole("checkbox", { name: /Germany/ })).toBeChecked();
  });

  it("explains why a seventh series is not highlighted", async () => {
    await openChart(EIGHT_AREAS_KEY);

    for (const name of [/Austria/, /Belgium/, /France/, /Germany/, /Italy/]) await pressControl("checkbox", name);

    expect(await screen.findByText(/Up to 6 series can be highlighted/)).toBeOnTheScreen();
  });
});

describe("full screen", () => {
  it("is in landscape until it is closed", async () => {
    const lockOrientation = jest.spyOn(app.adapters, "lockOrientation");
    await openChart(USD_KEY);

    await pressControl("button", "Full screen");
    await pressControl("radio", "1Y");
    await pressControl("button", "Close full screen");

    expect(lockOrientation.mock.calls).toEqual([["landscape"], ["portrait"]]);
  });

  it("has its own read-out", async () => {
    await openChart(USD_KEY);
    await pressControl("button", "Full screen");

    await stepChart("increment");

    expect(screen.getByText("1.0496")).toBeOnTheScreen();
    expect(screen.getByText("USD per euro · 9 Dec 2026")).toBeOnTheScreen();
  });

  it("closes on Android's back button", async () => {
    await openChart(USD_KEY);
    const addBackListener = jest.spyOn(BackHandler, "addEventListener");
    await pressControl("button", "Full screen");

    await act(async () => addBackListener.mock.lastCall[1]());

    expect(screen.getByRole("button", { name: "Full screen" })).toBeOnTheScreen();
  });
});
