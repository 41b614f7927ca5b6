import { readSheet } from "read-excel-file/node";
import { buildExportRequest } from "../../../dev/fixtures/exportRequest";
import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import { buildWorkbook, exceedsWorkbookLimit } from "./workbook";

async function readWorkbookSheet(sheetName, seriesList, overrides = {}) {
  const bytes = await buildWorkbook(buildExportRequest(seriesList, overrides));
  return readSheet(Buffer.from(bytes), sheetName);
}

it("gives each series a column with its unit, key and source", async () => {
  const rows = await readWorkbookSheet("Data", [
    buildCountrySeries("DE", { "2026-10": 0, "2026-11": null, "2026-12": 2.1 }),
    buildCountrySeries("FR", { "2026-11": -0.4, "2026-12": 0.9 }),
  ]);

  expect(rows).toEqual([
    ["Series", "HICP - Total · Germany", "HICP - Total · France"],
    ["Unit", "% year on year", "% year on year"],
    ["Key", "HICP.M.DE.N.000000.4D0.ANR", "HICP.M.FR.N.000000.4D0.ANR"],
    ["Source", "Test source", "Test source"],
    ["2026-10", 0, null],
    ["2026-11", null, -0.4],
    ["2026-12", 2.1, 0.9],
  ]);
});

it("stores a number with all its digits, whatever the decimal separator setting", async () => {
  const rows = await readWorkbookSheet("Data", [buildSeries({ 2026: 1234.56789012 })], { decimalSeparator: "comma" });

  expect(rows.at(-1)).toEqual(["2026", 1234.56789012]);
});

it("stores a day as a date", async () => {
  const rows = await readWorkbookSheet("Data", [buildSeries({ "2027-01-07": 1.1684 })]);

  expect(rows.at(-1)[0].toISOString()).toBe("2027-01-07T00:00:00.000Z");
});

it.each(["=1+1", "<b>x</b> & y", "Ανεργία"])("keeps the title %p as text", async (title) => {
  const rows = await readWorkbookSheet("Data", [buildSeries({ 2026: 1 }, { title })]);

  expect(rows[0]).toEqual(["Series", title]);
});

it.each(["P", "E", "D", "S"])("keeps a value with status %s a number", async (status) => {
  const series = buildSeries({}, { observations: [{ period: "2026", value: 2.1, status }] });

  expect((await readWorkbookSheet("Data", [series])).at(-1)).toEqual(["2026", 2.1]);
});

it("notes the periods, the source, the fetch time and the status marks", async () => {
  const series = buildSeries({}, { observations: [{ period: "2026", value: 2.1, status: "P" }] });

  expect((await readWorkbookSheet("Notes", [series])).flat()).toEqual([
    "US dollar",
    "2026",
    "Source: Test source. Dataset: Exchange rates (EXR).",
    expect.stringContaining("Fetched 8 Jan 2027, 09:41 UTC"),
    "P = Provisional",
  ]);
});

it("attributes transformed figures to the app", async () => {
  const rows = await readWorkbookSheet("Data", [buildSeries({ 2025: 1, 2026: 2 })], { transformation: "change" });

  expect(rows[3]).toEqual(["Source", "Test source; calculated by Eurogauge"]);
});

it.each([
  [10_000, false],
  [10_001, true],
])("reports two series of %i observations as exceeding the limit: %p", (length, expected) => {
  const series = { observations: Array.from({ length }) };

  expect(exceedsWorkbookLimit({ seriesList: [series, series] })).toBe(expected);
});
