import { expect, test } from "./support/fixtures";
import { getVisibleText, openBasket, openSideMenu } from "./support/navigation";

const BASKETS = [
  { title: "Key indicators", seriesCount: 9 },
  { title: "Exchange rates", seriesCount: 9 },
  { title: "Prices", seriesCount: 7 },
  { title: "Government finance", seriesCount: 7 },
  { title: "Monetary aggregates", seriesCount: 8 },
  { title: "Bank interest rates", seriesCount: 6 },
];

// A card or a row names the year of its period only once it has a figure.
const getFigureButtons = (page) => page.getByRole("button", { name: /\b20\d\d\b/ });

test("Home shows six figures and names their source", async ({ page }) => {
  await page.goto("/");

  await expect(getFigureButtons(page)).toHaveCount(6);
  await expect(page.getByRole("button", { name: "Key indicators" })).toContainText("2.75%");
  await expect(getVisibleText(page, /Sample data, not ECB figures\s+Fetched/)).toBeVisible();
});

for (const { title, seriesCount } of BASKETS) {
  test(`the ${title} basket shows a figure for each series`, async ({ page }) => {
    await page.goto("/");

    await openBasket(page, title);

    await expect(getFigureButtons(page)).toHaveCount(seriesCount);
  });
}

test("the side menu opens another top screen", async ({ page }) => {
  await page.goto("/");

  await openSideMenu(page);
  await page.getByRole("menuitem", { name: "Settings" }).click();

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("Retry loads the figures after a server error", async ({ page, setApiState }) => {
  await setApiState(500);
  await page.goto("/");
  await expect(page.getByText("Data service unavailable").first()).toBeVisible();

  await setApiState("online");
  await page.getByRole("button", { name: "Retry" }).click();

  await expect(getFigureButtons(page)).toHaveCount(6);
});

test("loading resumes when the connection returns", async ({ page, setApiState }) => {
  await setApiState("offline");
  await page.goto("/");
  await expect(page.getByText("You are offline")).toBeVisible();

  await setApiState("online");

  await expect(getFigureButtons(page)).toHaveCount(6);
});
