import { screen, waitFor } from "@testing-library/react-native";
import { openMenuItem, pressControl, setUpApp, USD_KEY } from "../../../tests/support/appHarness";
import { STORAGE_KEY } from "../../../tests/support/storeHarness";

const app = setUpApp();

beforeEach(async () => {
  await app.start();
  await screen.findByText("1.0844");
  await openMenuItem("Settings");
});

it("applies the decimal separator after a restart", async () => {
  await pressControl("radio", "Comma 1.234,5");
  await waitFor(async () => expect(await app.adapters.stateStorage.getItem(STORAGE_KEY)).toContain("comma"));

  await app.restart();

  expect(await screen.findByText("1,0844")).toBeOnTheScreen();
});

it("opens a series with the default range", async () => {
  await pressControl("radio", "Max");

  await app.openLink(`eurogauge://series?key=${USD_KEY}`);

  await screen.findByRole("tab", { name: "Chart" });
  expect(screen.getByRole("radio", { name: "Max" })).toBeChecked();
});

it("shows the API's source name in About, also after Clear cache", async () => {
  await pressControl("button", "Clear cache");

  await pressControl("button", "About and data source");

  expect(await screen.findByText("Source: Sample data, not ECB figures")).toBeOnTheScreen();
});

it("shows the version in About", async () => {
  await pressControl("button", "About and data source");

  expect(await screen.findByText("Version 1.0.0")).toBeOnTheScreen();
});
