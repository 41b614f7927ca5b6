import baskets from "../../src/modules/baskets/baskets.json";
import { expect, test } from "../support/fixtures";
import { getVisibleText, openBasket, openSideMenu, waitForFigures } from "../support/navigation";

const API_STATES = [
  { name: "loading", apiState: "loading", homeText: "Latest figures", basketText: "7 series" },
  { name: "offline", apiState: "offline", homeText: "You are offline", basketText: "Offline – showing data from" },
  { name: "unavailable", apiState: 500, homeText: "Data service unavailable", basketText: "Showing data from" },
  { name: "no-data", apiState: 404, homeText: "No data for this selection.", basketText: "No data at the moment" },
] as const;

test("Home and the side menu", async ({ page, saveScreenshot }) => {
  await page.goto("/");
  await waitForFigures(page);
  await saveScreenshot("home");

  await openSideMenu(page);
  await expect(page.getByRole("menuitem", { name: "Home" })).toBeInViewport({ ratio: 1 });
  await saveScreenshot("side-menu");
});

test("every basket", async ({ page, saveScreenshot }) => {
  await page.goto("/");
  for (const { id, title, series } of baskets) {
    await openBasket(page, title);
    await expect(page.getByRole("button", { name: series.at(-1).title })).toContainText(/20\d\d|No data/);
    await saveScreenshot(`basket-${id.replaceAll("_", "-")}`);
    await page.getByRole("button", { name: "Back" }).click();
  }
});

for (const { name, apiState, homeText, basketText } of API_STATES) {
  test(`Home with an empty cache: ${name}`, async ({ page, setApiState, saveScreenshot }) => {
    await setApiState(apiState);
    await page.goto("/");
    await expect(page.getByText(homeText).first()).toBeVisible();
    await saveScreenshot(`home-${name}`);
  });

  test(`a basket with only its headline cached: ${name}`, async ({ page, setApiState, saveScreenshot }) => {
    await page.goto("/");
    await waitForFigures(page);
    await setApiState(apiState);
    await openBasket(page, "Prices");
    await expect(getVisibleText(page, basketText).first()).toBeVisible();
    await saveScreenshot(`basket-${name}`);
  });
}
