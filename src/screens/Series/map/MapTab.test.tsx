import { fireEvent, screen } from "@testing-library/react-native";
import { buildCountrySeries } from "../../../../dev/fixtures/series";
import { pressControl, setUpApp } from "../../../../tests/support/appHarness";

const INFLATION_QUERY = "key=HICP.M.AT+DE+U2.N.000000.4D0.ANR";

const app = setUpApp();

async function openMap(query = INFLATION_QUERY) {
  await app.start();
  await app.openLink(`eurogauge://series?view=map&${query}`);
}

async function adjustPeriod(actionName) {
  const slider = await screen.findByRole("adjustable", { name: "Period" });
  fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });
}

it("shows the value of the country whose ranking row is tapped", async () => {
  await openMap();

  await pressControl("button", "Germany, 3.2%, 1st of 2");

  expect(screen.getByRole("status", { name: "Germany" })).toHaveTextContent(
    ["Germany", "3.2%", "Dec 2026", "1st of 2"].join(""),
  );
});

it("names the countries that have no value", async () => {
  await openMap();

  expect(
    await screen.findByText(/^No data in this selection: Belgium, Bulgaria, .*, France, Greece, .*, Sweden$/),
  ).toBeOnTheScreen();
});

it("moves the caption and the ranking to the slider's period", async () => {
  await openMap();

  await adjustPeriod("decrement");

  expect(screen.getByText("% year on year · 2 EU countries · Nov 2026")).toBeOnTheScreen();
  expect(screen.getByLabelText("Euro area, 2.0%, for reference")).toBeOnTheScreen();
});

it("returns to the latest values at the slider's end", async () => {
  await openMap();
  await adjustPeriod("decrement");

  await adjustPeriod("increment");

  expect(screen.getByText("% year on year · 2 EU countries · latest, Dec 2026")).toBeOnTheScreen();
});

it("says when the countries have had no new figures for a long time", async () => {
  app.api.setSeries(["AT", "DE", "U2"].map((areaCode) => buildCountrySeries(areaCode, { "2025-12": 2 })));

  await openMap();

  expect(await screen.findByText("No new figures since Dec 2025")).toBeOnTheScreen();
});

it("keeps the range picker usable when the range is empty", async () => {
  await openMap(`${INFLATION_QUERY}&start=1990-01-01&end=1990-12-31`);
  await screen.findByText("No data for this selection.");

  fireEvent.press(screen.getByText("5Y"));

  expect(await screen.findByRole("heading", { name: "Ranking" })).toBeOnTheScreen();
});
