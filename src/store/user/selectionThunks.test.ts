import { buildSavedSelection, encodeStoredState } from "../../../dev/fixtures/savedSelections";
import { failStorageMethod, setUpStore } from "../../../tests/support/storeHarness";
import { deleteSelection, getUndoableDeletions, renameSelection, undoDeletions } from "./selectionThunks";

const DUPLICATE_MESSAGE = "A selection with this name exists.";

const harness = setUpStore();
const debt = buildSavedSelection({ name: "Debt" });
const wages = buildSavedSelection({ name: "Wages" });
const records = [debt, wages, buildSavedSelection({ name: "Yields" })];

const undoRecentDeletions = () => harness.store.dispatch(undoDeletions(harness.store.dispatch(getUndoableDeletions())));

beforeEach(async () => {
  await harness.setStoredText(encodeStoredState(records));
  await harness.start();
});

describe("saveSelection", () => {
  it("puts the selection first, with its trimmed name and its dates", async () => {
    await harness.saveSelection(" USD rate ", { transformation: "index" });

    expect(harness.getRecords()[0]).toMatchObject({
      name: "USD rate",
      transformation: "index",
      createdAt: "2027-01-08T12:00:00.000Z",
      updatedAt: "2027-01-08T12:00:00.000Z",
      lastRefreshedAt: "2027-01-08T09:41:00Z",
    });
  });

  it.each(["a/b", "..", "=1+1", "<b>x</b>", "Ανεργία", '"\\'])("stores the name %s as text", async (name) => {
    await harness.saveSelection(name);
    await harness.restart();

    expect(harness.getNames()[0]).toBe(name);
  });

  it("refuses a 21st key", async () => {
    const seriesKeys = Array.from({ length: 21 }, (_, index) => `EXR.D.C${index}.EUR.SP00.A`);

    expect(await harness.saveSelection("Currencies", { seriesKeys })).toBe("A selection can hold up to 20 series.");
  });
});

describe("renameSelection", () => {
  it("changes only the name and the update time", async () => {
    await harness.store.dispatch(renameSelection(wages, " Pay "));

    expect(harness.getRecords()[1]).toEqual({ ...wages, name: "Pay", updatedAt: "2027-01-08T12:00:00.000Z" });
  });

  it("accepts the selection's own name in another letter case", async () => {
    await harness.store.dispatch(renameSelection(wages, "WAGES"));

    expect(harness.getNames()).toEqual(["Debt", "WAGES", "Yields"]);
  });

  it("refuses the name of another selection", async () => {
    expect(await harness.store.dispatch(renameSelection(wages, "debt"))).toBe(DUPLICATE_MESSAGE);
  });
});

describe("deleteSelection", () => {
  beforeEach(() => harness.store.dispatch(deleteSelection(wages.id)));

  it("is stored at once", async () => {
    await harness.start();

    expect(harness.getNames()).toEqual(["Debt", "Yields"]);
  });

  it("is undone with the same id, dates and list index", async () => {
    undoRecentDeletions();
    await harness.restart();

    expect(harness.getRecords()).toEqual(records);
  });

  it("is undone together with a second deletion, in the original order", async () => {
    await harness.store.dispatch(deleteSelection(debt.id));

    undoRecentDeletions();

    expect(harness.getNames()).toEqual(["Debt", "Wages", "Yields"]);
  });

  it("reserves the name for 5 s", async () => {
    harness.currentTime += 4_999;

    expect(await harness.saveSelection("wages")).toBe(DUPLICATE_MESSAGE);
  });

  it("reserves the name for as long as the Undo of a second deletion covers it", async () => {
    harness.currentTime += 4_000;
    await harness.store.dispatch(deleteSelection(debt.id));
    harness.currentTime += 4_000;

    expect(await harness.saveSelection("wages")).toBe(DUPLICATE_MESSAGE);
  });

  it("releases the name after 5 s", async () => {
    harness.currentTime += 5_000;

    expect(await harness.saveSelection("wages")).toBeNull();
  });
});

it.each([
  ["save", () => harness.saveSelection("USD rate")],
  ["rename", () => harness.store.dispatch(renameSelection(wages, "Pay"))],
  ["deletion", () => harness.store.dispatch(deleteSelection(wages.id))],
])("rolls back and reports a %s that cannot be written", async (_description, applyChange) => {
  failStorageMethod(harness.adapters, "setItem");

  expect(await applyChange()).toBe("This could not be saved. Your device may be out of space.");
  expect(harness.getRecords()).toEqual(records);
});
