import { act, screen, waitFor } from "@testing-library/react-native";
import { openMenuItem, pressControl, setUpApp, USD_KEY } from "../../../../tests/support/appHarness";
import { pressSelectionAction, saveSelectionAs } from "../../../../tests/support/savedSelectionSteps";
import * as workbook from "../../../modules/export/workbook";

const app = setUpApp();

afterEach(() => jest.restoreAllMocks());

async function openDollarRate(query = "range=1Y") {
  await app.start();
  await app.openLink(`eurogauge://series?key=${USD_KEY}&${query}`);
  await screen.findByRole("button", { name: "Share" });
}

async function pressShareOption(name: string) {
  await pressControl("button", "Share");
  await pressControl("button", name);
}

function waitForSharedFiles(...expectedNames: string[]) {
  return waitFor(() => expect(app.adapters.exports.sharedFiles.map((file) => file.fileName)).toEqual(expectedNames));
}

/** Starts a PDF export and returns the function that lets its printing finish. */
async function startPendingPdf() {
  const { exports: adapter } = app.adapters;
  let finishPrinting;
  jest.spyOn(adapter, "printPdf").mockImplementationOnce(async (path, html) => {
    await new Promise((resolve) => (finishPrinting = resolve));
    await adapter.writeFile(path, html);
  });
  await pressControl("button", "Export PDF");
  await waitFor(() => expect(adapter.printPdf).toHaveBeenCalled());
  return () => act(async () => finishPrinting());
}

it("shows that a file is being prepared", async () => {
  await openDollarRate();

  await startPendingPdf();

  expect(screen.getByRole("button", { name: "Export PDF" })).toBeBusy();
});

it("shares once for a double tap", async () => {
  await openDollarRate();
  const finishPrinting = await startPendingPdf();

  await pressControl("button", "Export PDF");
  await finishPrinting();

  await pressControl("button", "Export CSV");
  await waitForSharedFiles("US dollar_20270108.pdf", "US dollar_20270108.csv");
});

it("does not open the share sheet after the user has left the screen", async () => {
  await openDollarRate();
  const finishPrinting = await startPendingPdf();

  await pressControl("button", "Back");
  await finishPrinting();

  expect(app.adapters.exports.sharedFiles).toEqual([]);
});

it("shows no message when the share sheet closes, since the user may have cancelled", async () => {
  await openDollarRate();

  await pressControl("button", "Export CSV");
  await waitForSharedFiles("US dollar_20270108.csv");

  expect(await screen.findByRole("button", { name: "Export CSV", busy: false })).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});

it("shares the file on Retry after a failed export", async () => {
  await openDollarRate();
  jest.spyOn(app.adapters.exports, "writeFile").mockRejectedValueOnce(new Error("no space left on device"));
  await pressControl("button", "Export CSV");
  await screen.findByText("The CSV file could not be exported.");

  await pressControl("button", "Retry");

  await waitForSharedFiles("US dollar_20270108.csv");
});

it.each([
  ["Chart image", "US dollar_20270108.png"],
  ["PDF report", "US dollar_20270108.pdf"],
  ["CSV", "US dollar_20270108.csv"],
  ["Excel workbook", "US dollar_20270108.xlsx"],
])("shares the %s while offline", async (optionName, expectedName) => {
  await openDollarRate();
  await app.setOnline(false);

  await pressShareOption(optionName);

  await waitForSharedFiles(expectedName);
});

it("removes the previous day's files with the next export", async () => {
  await app.adapters.exports.writeFile({ directoryName: String(app.currentTime - 86_400_000), fileName: "a.csv" }, "");
  await openDollarRate();

  await pressControl("button", "Export CSV");
  await waitForSharedFiles("US dollar_20270108.csv");

  expect(app.adapters.exports.listDirectoryNames()).toEqual([String(app.currentTime)]);
});

it("explains that an empty range cannot be exported", async () => {
  await openDollarRate("start=1980-01-01&end=1980-12-31");

  await pressControl("button", "Export PDF");

  expect(screen.getByText("This range has no figures to export. Choose another range.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Export PDF" })).not.toBeBusy();
});

it("offers CSV instead of a workbook that is too large", async () => {
  jest.spyOn(workbook, "exceedsWorkbookLimit").mockReturnValue(true);
  await openDollarRate();

  await pressShareOption("Excel workbook");
  await pressControl("button", "Use CSV");

  await waitForSharedFiles("US dollar_20270108.csv");
});

describe("the file of a saved selection", () => {
  beforeEach(async () => {
    await openDollarRate();
    await saveSelectionAs("Ανεργία a/b");
    await pressControl("button", "Back");
    await openMenuItem("Saved selections");
    await pressSelectionAction("Ανεργία a/b", "Open");
  });

  it("has the selection's name", async () => {
    await pressControl("button", "Export CSV");

    await waitForSharedFiles("Ανεργία a-b_20270108.csv");
  });

  it("is named after its content once that differs from what was saved", async () => {
    await pressControl("button", "Show as: Level");
    await pressControl("radio", "Index");

    await pressControl("button", "Export CSV");

    await waitForSharedFiles("US dollar per euro, rebased_20270108.csv");
  });
});

it("copies the latest figure", async () => {
  await openDollarRate();

  await pressShareOption("Copy latest figure");

  expect(app.adapters.copiedTexts).toEqual([expect.stringContaining("US dollar (USD per euro): 1.0844 (7 Jan 2027)")]);
});

it("copies a link to the selection", async () => {
  await openDollarRate();

  await pressShareOption("Copy link");

  expect(app.adapters.copiedTexts).toEqual(["eurogauge://series?key=EXR.D.USD.EUR.SP00.A&range=1Y&view=chart"]);
});
