import type { Page } from "@playwright/test";
import { openSideMenu } from "./navigation";

export async function openTopScreen(page: Page, name: "Saved selections" | "Settings"): Promise<void> {
  await openSideMenu(page);
  await page.getByRole("menuitem", { name }).click();
  await page.getByRole("heading", { name, exact: true }).waitFor();
}

export async function submitName(page: Page, name: string): Promise<void> {
  const field = page.getByRole("textbox", { name: "Name" });
  await field.fill(name);
  await field.press("Enter");
}

export async function clickSheetButton(page: Page, sheetTitle: string, name: string): Promise<void> {
  await page.getByRole("dialog", { name: sheetTitle }).getByRole("button", { name }).click();
}

export async function clickSelectionAction(page: Page, selectionName: string, action: string): Promise<void> {
  await page.getByRole("button", { name: `Actions for ${selectionName}` }).click();
  await clickSheetButton(page, selectionName, action);
}
