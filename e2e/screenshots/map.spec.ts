import { EU_COUNTRIES } from "../../src/modules/series/countries";
import { expect, test } from "../support/fixtures";

const AREA_CODES = [...EU_COUNTRIES.map(({ code }) => code), "I10"].join("+");
const KEYS_BY_NAME = {
  debt: `GFS.Q.N.${AREA_CODES}.W0.S13.S1.C.L.LE.GD.T._Z.XDC_R_B1GQ_CY._T.F.V.N._T`,
  "negative-values": `GFS.Q.N.${AREA_CODES}.W0.S13.S1._Z.B.B9._Z._Z._Z.XDC_R_B1GQ_CY._Z.S.V.CY._T`,
  "few-countries": "HICP.M.DE+ES+FR+IT.N.000000.4D0.ANR",
};

for (const [name, key] of Object.entries(KEYS_BY_NAME)) {
  test(`the map and its ranking: ${name}`, async ({ page, saveScreenshot }) => {
    await page.goto(`/#series?view=map&key=${key}`);
    await page.getByRole("button", { name: /^Italy, / }).click();
    await expect(page.getByText(/EU countries · latest/)).toBeInViewport({ ratio: 1 });
    await saveScreenshot(`map-${name}`);

    await page.getByRole("heading", { name: "Ranking" }).evaluate((heading) => heading.scrollIntoView());
    await saveScreenshot(`map-${name}-ranking`);
  });
}

test("the map with an empty range", async ({ page, saveScreenshot }) => {
  await page.goto(`/#series?view=map&key=${KEYS_BY_NAME.debt}&start=1950-01-01&end=1950-12-31`);
  await expect(page.getByText("No data for this selection.")).toBeVisible();
  await saveScreenshot("map-empty-range");
});
