import type { Locator, Page } from "@playwright/test";

/** Screens below the current one stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** Waits for the source note, which a data screen shows once it has figures. */
export async function waitForFigures(page: Page): Promise<void> {
  await getVisibleText(page, /Fetched /)
    .first()
    .waitFor();
}

export async function openBasket(page: Page, title: string): Promise<void> {
  await page.getByRole("button", { name: title }).click();
  await page.getByRole("heading", { name: title }).waitFor();
}

export async function openSideMenu(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Open menu" }).click();
}
