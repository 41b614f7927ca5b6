import { expect, test } from "./support/fixtures";
import { clickSelectionAction, clickSheetButton, openTopScreen, submitName } from "./support/savedSelections";

test.beforeEach(async ({ page }) => {
  await page.goto("/#series?key=EXR.D.USD.EUR.SP00.A&view=table");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();
  await submitName(page, "USD rate");
  await expect(page.getByText("“USD rate” saved")).toBeVisible();
  // A new page load is a restart of the app.
  await page.goto("/");
});

test("a saved selection survives a restart and Clear cache, and opens on its view", async ({ page }) => {
  await openTopScreen(page, "Settings");
  await page.getByRole("button", { name: "Clear cache" }).click();
  await openTopScreen(page, "Saved selections");

  await page.getByRole("button", { name: /^USD rate.*1 series/ }).click();

  await expect(page.getByRole("tab", { name: "Table", selected: true })).toBeVisible();
});

test("a renamed selection returns after Delete and Undo", async ({ page }) => {
  await openTopScreen(page, "Saved selections");
  await clickSelectionAction(page, "USD rate", "Rename");
  await submitName(page, "Δολάριο");

  await clickSelectionAction(page, "Δολάριο", "Delete");
  await clickSheetButton(page, "Delete this selection?", "Delete");
  await expect(page.getByText("No saved selections yet.")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();

  await expect(page.getByRole("button", { name: /^Δολάριο/ })).toContainText("USD per euro");
});
