import { EU_COUNTRIES } from "../../src/modules/series/countries";
import { expect, test } from "../support/fixtures";

const USD_QUERY = "key=EXR.D.USD.EUR.SP00.A";
const buildInflationQuery = (areaCodes) => `key=HICP.M.${areaCodes.join("+")}.N.000000.4D0.ANR`;
const buildDebtQuery = (areaCodes) =>
  `key=GFS.A.N.${areaCodes.join("+")}.W0.S13.S1.C.L.LE.GD.T._Z.XDC_R_B1GQ._T.F.V.N._T`;
const COMPARISON_QUERY = buildInflationQuery(["U2", "DE", "FR", "ES"]);

const QUERIES = {
  line: USD_QUERY,
  steps: "key=FM.D.U2.EUR.4F.KR.DFR.LEV&range=Max",
  bars: `${buildDebtQuery(["I9"])}&range=10Y`,
  "grouped-bars": buildDebtQuery(["DE", "FR", "IT"]),
  "all-countries": buildInflationQuery(["U2", ...EU_COUNTRIES.map(({ code }) => code)]),
  "two-units": `${USD_QUERY}&${buildInflationQuery(["U2"])}`,
  "three-units": "key=EXR.D.GBP+JPY+USD.EUR.SP00.A&range=1Y",
  "empty-range": `${USD_QUERY}&start=1980-01-01&end=1980-12-31`,
};

for (const [name, query] of Object.entries(QUERIES)) {
  test(`the chart: ${name}`, async ({ page, saveScreenshot }) => {
    await page.goto(`/#series?${query}`);
    await expect(page.getByRole("radiogroup", { name: "Range" })).toBeVisible();
    await saveScreenshot(`chart-${name}`);
  });
}

test("the read-out of a comparison", async ({ page, saveScreenshot }) => {
  await page.goto(`/#series?${COMPARISON_QUERY}`);
  await page.getByRole("slider").click({ position: { x: 70, y: 60 } });
  await expect(page.getByRole("button", { name: /^Clear / })).toBeVisible();
  await saveScreenshot("chart-readout");
});

test("the custom range", async ({ page, saveScreenshot }) => {
  await page.goto(`/#series?${USD_QUERY}`);
  await page.getByRole("radio", { name: "Custom" }).click();
  await expect(page.getByRole("button", { name: "Apply" })).toBeInViewport({ ratio: 1 });
  await saveScreenshot("chart-custom-range");

  await page.getByRole("textbox", { name: "End date" }).fill("1 Jan 2000");
  await page.getByRole("textbox", { name: "End date" }).blur();
  await expect(page.getByText("The start date is after the end date.")).toBeVisible();
  await saveScreenshot("chart-custom-range-reversed");
});

for (const [name, query] of Object.entries({ series: `${USD_QUERY}&range=Max`, comparison: COMPARISON_QUERY })) {
  test(`the full-screen chart: ${name}`, async ({ page, viewport, saveScreenshot }) => {
    await page.goto(`/#series?${query}`);
    await page.getByRole("button", { name: "Full screen" }).click();
    await page.setViewportSize({ width: viewport.height, height: viewport.width });
    await expect(page.getByRole("slider")).toBeVisible();
    await saveScreenshot(`chart-full-screen-${name}`);
  });
}
