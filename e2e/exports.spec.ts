import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import { readSheet } from "read-excel-file/node";
import { buildExportRequest } from "../dev/fixtures/exportRequest";
import { buildCountrySeries, buildSeries } from "../dev/fixtures/series";
import { buildReportHtml } from "../src/modules/export/pdf/report";
import { EU_COUNTRIES } from "../src/modules/series/countries";
import { FONT_FAMILIES } from "../src/theme/typography";
import { expect, test } from "./support/fixtures";

const INFLATION_LINK = "/#series?key=HICP.M.U2.N.000000.4D0.ANR&range=1Y";

/** The preview downloads what a phone would share. */
async function downloadExport(page, ...buttonNames) {
  const downloadPromise = page.waitForEvent("download");
  for (const name of buttonNames) await page.getByRole("button", { name }).click();
  const download = await downloadPromise;
  return readFile(await download.path());
}

test("the CSV and the workbook hold the same twelve values", async ({ page }) => {
  await page.goto(INFLATION_LINK);

  const records = parse(await downloadExport(page, "Export CSV"), { columns: true });
  const rows = await readSheet(await downloadExport(page, "Share", "Excel workbook"));

  expect(records).toHaveLength(12);
  expect(rows.slice(4)).toEqual(records.map(({ period, value }) => [period, Number(value)]));
});

test("the chart image is a PNG that is wider than the screen", async ({ page }) => {
  await page.goto(INFLATION_LINK);

  const image = await downloadExport(page, "Share", "Chart image");

  expect({ format: image.toString("ascii", 1, 4), width: image.readUInt32BE(16) }).toEqual({
    format: "PNG",
    width: 740,
  });
});

test("the report shows the title, the chart, the table, the source and the fetch time", async ({ page }) => {
  await page.goto(INFLATION_LINK);
  const report = await downloadExport(page, "Export PDF");

  await page.goto("about:blank");
  await page.setContent(report.toString());

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Inflation · Euro area");
  await expect(page.locator("section path[fill=none]")).toBeVisible();
  await expect(page.locator("tbody tr")).toHaveCount(12);
  await expect(page.locator("footer")).toContainText("Source: Sample data, not ECB figures.");
  await expect(page.locator("header")).toContainText(/Fetched \d+ \w+ \d{4}, \d\d:\d\d UTC/);
});

const VALUES = Object.fromEntries(Array.from({ length: 130 }, (_, index) => [1897 + index, (index - 60) * 98765.4321]));

function buildLongTitledSeries(index) {
  const title = `${"Loans to households and NPISH reported by MFIs, ".repeat(4)}series ${index}`;
  return buildSeries(VALUES, { key: `BSI.${"WM_30.".repeat(11)}${index}`, title, unit: `Unit ${index % 5}` });
}

const PRINT_CASES = {
  "one series with a long title": buildExportRequest([buildLongTitledSeries(0)]),
  "a comparison with long titles and five units": buildExportRequest([0, 1, 2, 3, 4, 5].map(buildLongTitledSeries)),
  "a map": buildExportRequest(
    EU_COUNTRIES.map(({ code }) => buildCountrySeries(code, VALUES)),
    { view: "map" },
  ),
};

async function readFont(family) {
  const filePath = require.resolve(`@expo-google-fonts/nunito-sans/${family.split("_")[1]}/${family}.ttf`);
  return { family, base64: await readFile(filePath, "base64") };
}

for (const [name, request] of Object.entries(PRINT_CASES)) {
  test(`no page overflows its A4 sheet in the report of ${name}`, async ({ page }) => {
    const fonts = await Promise.all(Object.values(FONT_FAMILIES).map(readFont));
    await page.setContent(buildReportHtml(request, fonts));

    const pdf = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath("report.pdf") });

    const sheetCount = pdf.toString("latin1").match(/\/Type \/Page\b/g).length;
    await expect(page.locator("footer")).toHaveCount(sheetCount);
  });
}
