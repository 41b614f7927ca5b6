import { buildSavedSelection, encodeStoredState } from "../../../dev/fixtures/savedSelections";
import storedStateVersion1 from "../../../dev/fixtures/storedStateVersion1.json";
import { failStorageMethod, setUpStore } from "../../../tests/support/storeHarness";
import { clearCache } from "../resources/thunks";
import { settingsChanged } from "./settingsSlice";
import { readTimedOut } from "./storageStatusSlice";
import { loadStoredState } from "./storageThunks";

const harness = setUpStore();
const VALID_TEXT = encodeStoredState([buildSavedSelection()]);

async function changeState() {
  harness.store.dispatch(settingsChanged({ scheme: "all" }));
  await harness.saveSelection("Another");
  await harness.flushChanges();
}

it("starts a fresh install with the default settings", async () => {
  await harness.start();

  expect(harness.store.getState()).toMatchObject({
    storageStatus: "ready",
    settings: { scheme: "published", defaultRange: "5Y", decimalSeparator: "dot", appearance: "system" },
  });
});

it("opens stored state of version 1 whole", async () => {
  await harness.setStoredText(JSON.stringify(storedStateVersion1));

  await harness.start();

  expect(harness.getNames()).toEqual(["Italian spread", "Πληθωρισμός"]);
  expect(harness.store.getState()).toMatchObject({
    settings: JSON.parse(storedStateVersion1.settings),
    savedSelections: JSON.parse(storedStateVersion1.savedSelections),
    recentSeries: JSON.parse(storedStateVersion1.recentSeries),
  });
});

describe("a saved selection", () => {
  beforeEach(async () => {
    await harness.start();
    await harness.saveSelection("USD rate", { range: { start: "2020-01-01", end: "2020-12-31" }, view: "table" });
  });

  it("survives a restart unchanged", async () => {
    const [record] = harness.getRecords();

    await harness.restart();

    expect(harness.getRecords()).toEqual([record]);
  });

  it("survives Clear cache", async () => {
    harness.store.dispatch(clearCache());
    await harness.restart();

    expect(harness.getNames()).toEqual(["USD rate"]);
  });

  it("survives the eviction of every cache file", async () => {
    await harness.adapters.cacheFiles.writeText("oversized", "x".repeat(50_000_001));

    await harness.store.dispatch((_dispatch, _getState, { fileCache }) => fileCache.writeEntries([]));
    await harness.restart();

    expect(harness.adapters.cacheFiles.getSizeBytes()).toBe(0);
    expect(harness.getNames()).toEqual(["USD rate"]);
  });
});

it("writes nothing during a slow read, and loads the state when it arrives", async () => {
  await harness.setStoredText(VALID_TEXT);
  let resolveRead = (_text: string) => {};
  const pendingRead = new Promise<string>((resolve) => (resolveRead = resolve));
  jest.spyOn(harness.adapters.stateStorage, "getItem").mockReturnValueOnce(pendingRead);
  const startPromise = harness.start();

  harness.store.dispatch(readTimedOut());
  await changeState();
  expect(await harness.getStoredText()).toBe(VALID_TEXT);

  resolveRead(VALID_TEXT);
  await startPromise;
  expect(harness.getNames()).toEqual(["USD rate"]);
});

describe("after a failed read", () => {
  beforeEach(async () => {
    await harness.setStoredText(VALID_TEXT);
    const failingRead = failStorageMethod(harness.adapters, "getItem");
    await harness.start();
    failingRead.mockRestore();
  });

  it("writes nothing", async () => {
    await changeState();

    expect(await harness.getStoredText()).toBe(VALID_TEXT);
  });

  it("refuses to save a selection", async () => {
    expect(await harness.saveSelection("Another")).toBe(
      "This cannot be saved until your saved selections can be read.",
    );
    expect(harness.getNames()).toEqual([]);
  });

  it("does not reset state that proves to be valid", async () => {
    await harness.store.dispatch(loadStoredState({ resetIfCorrupt: true }));

    expect(harness.getNames()).toEqual(["USD rate"]);
  });
});

it.each([
  ["truncated JSON", "corrupt", VALID_TEXT.slice(0, 90)],
  ["an empty string", "corrupt", ""],
  ["JSON of another type", "corrupt", "null"],
  ["a selection list of another type", "corrupt", encodeStoredState([], { savedSelections: "USD rate" })],
  ["state of a newer release", "newerVersion", encodeStoredState([], { _persist: { version: 99, rehydrated: true } })],
])("reports %s as %s and does not overwrite it", async (_description, expectedStatus, text) => {
  await harness.setStoredText(text);
  await harness.start();

  await changeState();

  expect(harness.store.getState().storageStatus).toBe(expectedStatus);
  expect(await harness.getStoredText()).toBe(text);
});

describe("a reset of corrupt state", () => {
  const resetState = () => harness.store.dispatch(loadStoredState({ resetIfCorrupt: true }));

  beforeEach(async () => {
    await harness.setStoredText("{corrupt");
    await harness.start();
  });

  it("keeps a copy of the text", async () => {
    await resetState();

    expect(await harness.adapters.stateStorage.getItem("persist:user:backup:1799409600000")).toBe("{corrupt");
  });

  it("allows saving again", async () => {
    await resetState();
    await harness.saveSelection("Another");
    await harness.restart();

    expect(harness.getNames()).toEqual(["Another"]);
  });

  it("does not take place if the copy fails", async () => {
    const failingWrite = failStorageMethod(harness.adapters, "setItem");
    await resetState();
    failingWrite.mockRestore();

    await changeState();

    expect(await harness.getStoredText()).toBe("{corrupt");
  });
});

it("keeps an invalid record, and the valid ones beside it, through later writes", async () => {
  const invalidRecord = { ...buildSavedSelection({ name: "Pie" }), view: "pie" };
  await harness.setStoredText(encodeStoredState([invalidRecord, buildSavedSelection()]));
  await harness.start();

  await changeState();
  await harness.restart();

  expect(harness.getNames()).toEqual(["Another", "USD rate"]);
  expect(harness.store.getState().savedSelections.invalidRecords).toEqual([invalidRecord]);
});

it("resets only the setting that is invalid", async () => {
  await harness.setStoredText(encodeStoredState([], { settings: { scheme: "all", defaultRange: "2Y" } }));

  await harness.start();

  expect(harness.store.getState().settings).toMatchObject({ scheme: "all", defaultRange: "5Y" });
});

it("drops only the recent series that is invalid", async () => {
  const validSeries = { key: "EXR.D.USD.EUR.SP00.A", title: "US dollar" };
  await harness.setStoredText(encodeStoredState([], { recentSeries: [{ key: 7 }, validSeries] }));

  await harness.start();

  expect(harness.store.getState().recentSeries).toEqual([validSeries]);
});

it("reports a failed write until a later one succeeds", async () => {
  await harness.start();
  const failingWrite = failStorageMethod(harness.adapters, "setItem");

  await changeState();
  expect(harness.store.getState().storageStatus).toBe("writeFailed");

  failingWrite.mockRestore();
  await changeState();
  expect(harness.store.getState().storageStatus).toBe("ready");
});
