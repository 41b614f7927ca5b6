import { expect, test } from "../support/fixtures";
import { getVisibleText, openBasket, waitForFigures } from "../support/navigation";

const SEARCH_STATES = [
  { name: "results", apiState: "online", query: "mortgage rate spain", expectedText: "New mortgages · Spain" },
  { name: "limit-exceeded", apiState: "online", query: "inflation", expectedText: "More than 200 series match" },
  { name: "no-match", apiState: "online", query: "bitcoin", expectedText: "No published series match" },
  { name: "too-long", apiState: "online", query: "inflation ".repeat(21), expectedText: "This search is too long" },
  { name: "loading", apiState: "loading", query: "debt", expectedText: /^Series$/ },
  { name: "unavailable", apiState: 500, query: "yen", expectedText: "Data service unavailable" },
  { name: "offline", apiState: "offline", query: "gdp", expectedText: "You are offline" },
] as const;

const clickButton = (page, name) => page.getByRole("button", { name }).click();

async function openExplorer(page) {
  await page.goto("/");
  await clickButton(page, "Search");
}

async function openPriceDataset(page, name) {
  await openExplorer(page);
  await clickButton(page, "Macroeconomic statistics");
  await clickButton(page, name);
}

test("the categories and the scheme", async ({ page, saveScreenshot }) => {
  await openExplorer(page);
  await clickButton(page, "Macroeconomic statistics");
  await saveScreenshot("explorer");

  await clickButton(page, "Data scheme");
  await page.getByRole("radio", { name: /^All/ }).click({ trial: true });
  await saveScreenshot("explorer-scheme-sheet");

  await page.getByRole("radio", { name: /^All/ }).click();
  await page.getByRole("searchbox").fill("lending survey");
  await expect(page.getByText("More series may match")).toBeVisible();
  await saveScreenshot("explorer-search-partial");
});

test("the category list is unavailable", async ({ page, setApiState, saveScreenshot }) => {
  await setApiState(500);
  await openExplorer(page);
  await expect(page.getByText("Category list unavailable")).toBeVisible();
  await saveScreenshot("explorer-unavailable");
});

test("every state of a search", async ({ page, setApiState, saveScreenshot }) => {
  await openExplorer(page);
  await waitForFigures(page);
  for (const { name, apiState, query, expectedText } of SEARCH_STATES) {
    await setApiState(apiState);
    await page.getByRole("searchbox").fill(query);
    await expect(getVisibleText(page, expectedText).last()).toBeVisible();
    await saveScreenshot(`explorer-search-${name}`);
  }
});

test("a dataset and its filters", async ({ page, saveScreenshot }) => {
  await openPriceDataset(page, "Consumer prices HICP");
  await expect(page.getByText("More than 200 series match")).toBeVisible();
  await saveScreenshot("dataset-limit-exceeded");

  await clickButton(page, "All filters");
  const sheet = page.getByRole("dialog");
  await expect(sheet.getByRole("heading")).toBeInViewport();
  await saveScreenshot("dataset-all-filters");

  await clickButton(sheet, "Country or area");
  for (const name of ["Austria", "Belgium", "Croatia"]) await sheet.getByRole("checkbox", { name }).click();
  await saveScreenshot("dataset-filter-sheet");

  await clickButton(page, "Apply 3 countries");
  await page.getByRole("searchbox", { name: "Search this dataset" }).fill("energy");
  await expect(page.getByRole("heading", { name: "9 series", exact: true })).toBeVisible();
  for (const name of ["Austria", "Belgium"]) {
    await page.getByRole("checkbox", { name: `Energy inflation · ${name}` }).click();
  }
  await saveScreenshot("dataset-results");
});

test("a dataset whose series the server is still listing", async ({ page, saveScreenshot }) => {
  const origin = { sourceName: "Sample data", fetchedAt: "2027-01-08T09:41:00Z" };
  const json = { status: "loading", series: [], facets: [], datasetIds: [], ...origin };
  await page.route(/\/search\?/, (route) => route.fulfill({ json }));
  await openPriceDataset(page, "Consumer prices HICP");
  await expect(page.getByText("Getting the list from the ECB")).toBeVisible();
  await saveScreenshot("dataset-loading");
});

test("a superseded dataset", async ({ page, saveScreenshot }) => {
  await openPriceDataset(page, "Replaced by HICP");
  await expect(page.getByText("No longer updated")).toBeVisible();
  await saveScreenshot("dataset-superseded");
});

test("the Compare sheet and the series viewed in it", async ({ page, saveScreenshot }) => {
  await page.goto("/");
  await openBasket(page, "Prices");
  await clickButton(page, "Core inflation");
  await clickButton(page, "Compare");
  await page.getByRole("checkbox", { name: "Austria" }).click();
  await expect(page.getByRole("tab", { name: "Chart", includeHidden: true })).toBeVisible();
  await saveScreenshot("compare-countries");

  await page.getByRole("radio", { name: "Baskets" }).click();
  await saveScreenshot("compare-baskets");

  await page.getByRole("searchbox").fill("debt italy");
  await expect(page.getByRole("heading", { name: /^\d+ series$/ })).toBeVisible();
  await saveScreenshot("compare-search");

  for (const name of ["Done", "Back", "Back", "Search"]) await clickButton(page, name);
  await expect(page.getByText("Recently viewed")).toBeVisible();
  await saveScreenshot("explorer-recently-viewed");
});
