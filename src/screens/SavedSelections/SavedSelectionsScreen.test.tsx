import { fireEvent, screen } from "@testing-library/react-native";
import { buildSavedSelection, encodeStoredState } from "../../../dev/fixtures/savedSelections";
import { enterText, openMenuItem, pressControl, setUpApp, USD_KEY } from "../../../tests/support/appHarness";
import { pressSelectionAction, saveSelectionAs } from "../../../tests/support/savedSelectionSteps";
import { failStorageMethod, STORAGE_KEY } from "../../../tests/support/storeHarness";

const app = setUpApp();

afterEach(() => jest.restoreAllMocks());

const storeRecords = (records: unknown[]) => app.adapters.stateStorage.setItem(STORAGE_KEY, encodeStoredState(records));

async function openList(records: unknown[] = [buildSavedSelection()]) {
  await storeRecords(records);
  await app.start();
  await openMenuItem("Saved selections");
}

describe("the list", () => {
  it("marks a new figure until the selection is opened", async () => {
    await openList([buildSavedSelection({ viewedPeriodByKey: { [USD_KEY]: "2027-01-06" } })]);
    await screen.findByText("New figure");

    await pressControl("button", "USD rate");
    await screen.findByRole("tab", { name: "Chart" });
    await pressControl("button", "Back");

    expect(await screen.findByText("USD per euro · 7 Jan 2027")).toBeOnTheScreen();
    expect(screen.queryByText("New figure")).toBeNull();
  });

  it("shows the transformed figure of a selection, not its level", async () => {
    await openList([buildSavedSelection({ transformation: "change" })]);

    expect(await screen.findByText("Change in USD per euro · 7 Jan 2027")).toBeOnTheScreen();
    expect(screen.getByText("0.0012")).toBeOnTheScreen();
  });

  it("opens a selection with its range, view and transformation", async () => {
    await openList([buildSavedSelection({ range: "10Y", view: "table", transformation: "change" })]);

    await pressControl("button", "USD rate");

    expect(await screen.findByRole("tab", { name: "Table" })).toBeSelected();
    expect(screen.getByRole("radio", { name: "10Y" })).toBeChecked();
    expect(screen.getAllByText("US dollar, change on the previous period")[0]).toBeOnTheScreen();
  });

  it("lists the selections offline with an empty cache", async () => {
    app.adapters.network.setOnline(false);

    await openList([buildSavedSelection({ seriesKeys: ["HICP.M.DE+FR+IT.N.000000.4D0.ANR"], seriesCount: 3 })]);

    expect(await screen.findByText("The latest figure is not available offline.")).toBeOnTheScreen();
    expect(screen.getByText("3 series · Refreshed 7 Jan 2027")).toBeOnTheScreen();
  });

  it("renames a selection inline", async () => {
    await openList();

    await pressSelectionAction("USD rate", "Rename");
    await enterText("Name", "<b>x</b>");
    await pressControl("button", "Save name");

    expect(await screen.findByRole("button", { name: "<b>x</b>" })).toBeOnTheScreen();
  });

  it("keeps a selection whose deletion is cancelled", async () => {
    await openList();

    await pressSelectionAction("USD rate", "Delete");
    await pressControl("button", "Cancel");

    expect(screen.getByRole("button", { name: "USD rate" })).toBeOnTheScreen();
  });

  it("says that a stored record is invalid", async () => {
    await openList([buildSavedSelection(), { name: "Incomplete" }]);

    expect(await screen.findByText("1 saved selection could not be read.")).toBeOnTheScreen();
  });

  it("does not claim to be empty after a failed read", async () => {
    failStorageMethod(app.adapters, "getItem");

    await openList();

    await screen.findByRole("heading", { name: "Your selections and settings could not be read." });
    expect(screen.queryByText("No saved selections yet.")).toBeNull();
  });

  it("loads the selections on Retry after a failed read", async () => {
    const failingRead = failStorageMethod(app.adapters, "getItem");
    await openList();

    failingRead.mockRestore();
    await pressControl("button", "Retry");

    expect(await screen.findByRole("button", { name: "USD rate" })).toBeOnTheScreen();
  });
});

describe("the Save sheet", () => {
  beforeEach(async () => {
    await app.start();
    await app.openLink(`eurogauge://series?key=${USD_KEY}`);
  });

  it("keeps the typed name after a dismissal", async () => {
    await pressControl("button", "Save");
    await enterText("Name", "Dollar for the report");

    fireEvent(screen.getByLabelText("Save selection"), "accessibilityEscape");
    expect(screen.queryByLabelText("Name")).toBeNull();
    await pressControl("button", "Save");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Dollar for the report");
  });

  it("stays open with the name, and confirms nothing, when the write fails", async () => {
    failStorageMethod(app.adapters, "setItem");

    await saveSelectionAs("USD rate");

    expect(await screen.findByText("This could not be saved. Your device may be out of space.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("USD rate");
    expect(screen.queryByText("“USD rate” saved")).toBeNull();
  });
});
