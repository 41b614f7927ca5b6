import { screen, waitFor } from "@testing-library/react-native";
import { buildSavedSelection, encodeStoredState } from "../../dev/fixtures/savedSelections";
import { openMenuItem, pressControl, setUpApp, USD_KEY } from "../support/appHarness";
import { pressSelectionAction, saveSelectionAs } from "../support/savedSelectionSteps";
import { STORAGE_KEY } from "../support/storeHarness";

const app = setUpApp();
const usdRate = buildSavedSelection();

async function startWithUsdRate() {
  await app.adapters.stateStorage.setItem(STORAGE_KEY, encodeStoredState([usdRate]));
  await app.start();
}

async function readStoredRecords() {
  const { savedSelections } = JSON.parse((await app.adapters.stateStorage.getItem(STORAGE_KEY)) ?? "");
  return JSON.parse(savedSelections).records;
}

it("check 2: on a fresh install, Saved selections shows its empty state and the explorer button", async () => {
  await app.start();

  await openMenuItem("Saved selections");

  expect(await screen.findByText("No saved selections yet.")).toBeOnTheScreen();
  expect(screen.getByText("Save one from any chart")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open Data explorer" })).toBeOnTheScreen();
});

it('check 3: the daily dollar rate saved as "USD rate" is listed with 1 series', async () => {
  await app.start();
  await app.openLink(`eurogauge://series?key=${USD_KEY}`);

  await saveSelectionAs("USD rate");
  await pressControl("button", "Back");
  await openMenuItem("Saved selections");

  expect(await screen.findByRole("button", { name: "USD rate" })).toHaveTextContent(/1 series · Refreshed 09:41/);
});

it('check 4: saving "usd rate" beside "USD rate" shows the duplicate error and saves nothing', async () => {
  await startWithUsdRate();
  await app.openLink("eurogauge://series?key=EXR.D.GBP.EUR.SP00.A");

  await saveSelectionAs("usd rate");

  expect(await screen.findByText("A selection with this name exists.")).toBeOnTheScreen();
  expect(await readStoredRecords()).toEqual([usdRate]);
});

it("check 5: after Clear cache, a saved selection is still listed and fetches its data again", async () => {
  await startWithUsdRate();
  await app.openLink(`eurogauge://series?key=${USD_KEY}`);
  await screen.findByRole("tab", { name: "Chart" });
  await pressControl("button", "Back");

  await openMenuItem("Settings");
  expect(await screen.findByText(/^Cache · [1-9]\d* KB$/)).toBeOnTheScreen();
  await pressControl("button", "Clear cache");
  expect(screen.getByText("Cache · 0 KB")).toBeOnTheScreen();
  await openMenuItem("Saved selections");
  await pressControl("button", "USD rate");

  await screen.findByRole("tab", { name: "Chart" });
  expect(screen.getAllByText("1.0844")[0]).toBeOnTheScreen();
  expect(app.api.requests.filter((request) => request === `/series?key=${USD_KEY}`)).toHaveLength(2);
});

it("check 12: Undo within 5 s restores a deleted selection unchanged", async () => {
  await startWithUsdRate();
  await openMenuItem("Saved selections");
  await pressSelectionAction("USD rate", "Delete");
  await pressControl("button", "Delete");
  expect(await readStoredRecords()).toEqual([]);

  await pressControl("button", "Undo");

  expect(await screen.findByRole("button", { name: "USD rate" })).toBeOnTheScreen();
  await waitFor(async () => expect(await readStoredRecords()).toEqual([usdRate]));
});
