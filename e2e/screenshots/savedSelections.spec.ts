import type { Page } from "@playwright/test";
import { buildSavedSelection, encodeStoredState } from "../../dev/fixtures/savedSelections";
import { EU_COUNTRIES } from "../../src/modules/series/countries";
import { expect, test } from "../support/fixtures";
import { getVisibleText } from "../support/navigation";
import { clickSelectionAction, clickSheetButton, openTopScreen, submitName } from "../support/savedSelections";

const EU_CODES = EU_COUNTRIES.map(({ code }) => code).join("+");

const STORED_TEXT = encodeStoredState([
  buildSavedSelection({ viewedPeriodByKey: { "EXR.D.USD.EUR.SP00.A": "2026-01-02" } }),
  buildSavedSelection({
    name: "Debt across the EU",
    seriesKeys: [`GFS.Q.N.${EU_CODES}.W0.S13.S1.C.L.LE.GD.T._Z.XDC_R_B1GQ_CY._T.F.V.N._T`],
    seriesCount: 27,
    view: "map",
  }),
  buildSavedSelection({
    name: "Italian spread",
    seriesKeys: ["IRS.M.IT.L.L40.CI.0000.EUR.N.Z", "IRS.M.DE.L.L40.CI.0000.EUR.N.Z"],
    seriesCount: 2,
    transformation: "difference",
  }),
  buildSavedSelection({ name: "Mortgage rates", seriesKeys: ["MIR.M.U2.B.A2C.AM.R.A.2250.EUR.N"], view: "table" }),
]);

async function startWithStoredText(page: Page, storedText: string, url = "/") {
  await page.addInitScript((text) => localStorage.setItem("persist:user", text), storedText);
  await page.goto(url);
}

test("the Save sheet", async ({ page, saveScreenshot }) => {
  await startWithStoredText(page, STORED_TEXT, "/#series?key=EXR.D.USD.EUR.SP00.A");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();
  await saveScreenshot("save");

  await submitName(page, "usd rate");
  await expect(page.getByText("A selection with this name exists.")).toBeVisible();
  await saveScreenshot("save-duplicate-name");
});

test("the list, its actions, rename and delete", async ({ page, saveScreenshot }) => {
  await startWithStoredText(page, STORED_TEXT);
  await openTopScreen(page, "Saved selections");
  await expect(page.getByText(/Highest: |Italy minus Germany/)).toHaveCount(2);
  await saveScreenshot("saved");

  await page.getByRole("button", { name: "Actions for Debt across the EU" }).click();
  await expect(page.getByRole("button", { name: "Delete" })).toBeInViewport();
  await saveScreenshot("saved-actions");

  await clickSheetButton(page, "Debt across the EU", "Rename");
  await saveScreenshot("saved-rename");

  await page.getByRole("button", { name: "Cancel" }).click();
  await clickSelectionAction(page, "USD rate", "Delete");
  await expect(page.getByRole("button", { name: "Cancel" })).toBeInViewport();
  await saveScreenshot("saved-delete");

  await clickSheetButton(page, "Delete this selection?", "Delete");
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  await saveScreenshot("saved-undo");
});

for (const { name, apiState, storedText, expectedText } of [
  { name: "empty", apiState: "online", storedText: encodeStoredState([]), expectedText: "No saved selections yet." },
  { name: "loading", apiState: "loading", storedText: STORED_TEXT, expectedText: "4 selections" },
  { name: "offline", apiState: "offline", storedText: STORED_TEXT, expectedText: "The latest figure is not available" },
  { name: "corrupt", apiState: "online", storedText: "{", expectedText: /^Reset$/ },
] as const) {
  test(`Saved selections: ${name}`, async ({ page, setApiState, saveScreenshot }) => {
    await setApiState(apiState);
    await startWithStoredText(page, storedText);
    await openTopScreen(page, "Saved selections");
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
    await saveScreenshot(`saved-${name}`);
  });
}

test("Settings and About", async ({ page, saveScreenshot }) => {
  await page.goto("/");
  await openTopScreen(page, "Settings");
  await saveScreenshot("settings");

  await page.getByRole("button", { name: "About and data source" }).click();
  await expect(getVisibleText(page, /^Source: /)).toBeVisible();
  await saveScreenshot("about");

  await page.getByText("each © its authors").scrollIntoViewIfNeeded();
  await saveScreenshot("about-licences");
});
