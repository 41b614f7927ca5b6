import { expect, test } from "../support/fixtures";
import { getVisibleText } from "../support/navigation";

const INFLATION_QUERY = "key=HICP.M.U2.N.000000.4D0.ANR";
const YIELDS_QUERY = "key=IRS.M.IT.L.L40.CI.0000.EUR.N.Z&key=IRS.M.DE.L.L40.CI.0000.EUR.N.Z";
const M3_QUERY = "key=BSI.M.U2.Y.V.M30.X.1.U2.2300.Z01.E";

const QUERIES = {
  table: `${INFLATION_QUERY}&view=table`,
  "table-comparison": `${INFLATION_QUERY}&${M3_QUERY}&${YIELDS_QUERY}&view=table`,
  change: `${INFLATION_QUERY}&transformation=change`,
  "year-on-year": "key=EXR.D.USD.EUR.SP00.A&transformation=yearOnYear",
  index: "key=EXR.D.CHF+GBP+JPY+USD.EUR.SP00.A&transformation=index",
  difference: `${YIELDS_QUERY}&transformation=difference&range=Max`,
  context: "key=FM.D.U2.EUR.4F.KR.DFR.LEV",
  superseded: "key=ICP.M.U2.N.000000.4.ANR",
  "missing-key": `${INFLATION_QUERY}&key=EXR.D.XXX.EUR.SP00.A`,
};

for (const [name, query] of Object.entries(QUERIES)) {
  test(`the Series view: ${name}`, async ({ page, saveScreenshot }) => {
    await page.goto(`/#series?${query}`);
    await expect(page.getByRole("tablist")).toBeVisible();
    await saveScreenshot(`series-${name}`);
  });
}

for (const [name, role, controlName] of [
  ["transformations", "button", "Show as: Level"],
  ["map-unavailable", "tab", "Map, unavailable"],
] as const) {
  test(`the Series view's sheet: ${name}`, async ({ page, saveScreenshot }) => {
    await page.goto(`/#series?${INFLATION_QUERY}&key=HICP.M.U2.N.XEF000.4D0.ANR`);
    await page.getByRole(role, { name: controlName }).click();
    await expect(page.getByRole("dialog")).toBeInViewport({ ratio: 0.9 });
    await saveScreenshot(`series-${name}`);
  });
}

test("a revised figure", async ({ page, saveScreenshot }) => {
  const responsePromise = page.waitForResponse(/\/series\?/);
  await page.goto(`/#series?${INFLATION_QUERY}&view=table`);
  const json = await (await responsePromise).json();
  const latest = json.series[0].observations.at(-1);
  latest.revisedFrom = latest.value - 0.1;
  await page.route(/\/series\?/, (route) => route.fulfill({ json }));
  await page.reload();
  await expect(page.getByText(/revised from/)).toHaveCount(2);
  await saveScreenshot("series-revised");
});

test("the metadata", async ({ page, saveScreenshot }) => {
  await page.goto("/#series?key=GFS.Q.N.IT.W0.S13.S1.C.L.LE.GD.T._Z.XDC_R_B1GQ_CY._T.F.V.N._T");
  await page.getByText("About this series").evaluate((element) => element.scrollIntoView());
  await saveScreenshot("series-metadata");
});

for (const [name, apiState, text] of [
  ["loading", "loading", /^Inflation$/],
  ["offline", "offline", "This data is not on your device yet."],
  ["unavailable", 500, "The data could not be loaded."],
  ["no-data", 404, "The ECB has no figures for it"],
] as const) {
  test(`the Series view with an empty cache: ${name}`, async ({ page, setApiState, saveScreenshot }) => {
    await setApiState(apiState);
    await page.goto(`/#series?${INFLATION_QUERY}`);
    await expect(getVisibleText(page, text).first()).toBeVisible();
    await saveScreenshot(`series-${name}`);
  });
}

test("an invalid link", async ({ page, saveScreenshot }) => {
  await page.goto("/#series?key=dollar");
  await expect(page.getByText("This link cannot be opened")).toBeVisible();
  await saveScreenshot("invalid-link");
});
