import { expect, test } from "./support/fixtures";
import { getVisibleText } from "./support/navigation";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Search" }).click();
});

test('"mortgage rate spain" opens the Spanish mortgage rate', async ({ page }) => {
  await expect(page.getByRole("searchbox")).toBeFocused();

  await page.keyboard.type("mortgage rate spain");
  await page.getByRole("button", { name: /^New mortgages · Spain/ }).click();

  await expect(page.getByRole("tab", { name: "Chart" })).toBeVisible();
  await expect(getVisibleText(page, "MIR.M.ES.B.A2C.AM.R.A.2250.EUR.N")).toBeVisible();
});

test("the scroll position survives a visit to a series", async ({ page }) => {
  await page.getByRole("searchbox").fill("mortgage rate");
  const listTitle = page.getByRole("heading", { name: /^\d+ series$/ });
  await listTitle.hover();
  await page.mouse.wheel(0, 800);
  await expect(listTitle).not.toBeInViewport();
  const resultRow = page.getByRole("button", { name: /Malta/ });
  await resultRow.click({ trial: true });
  const expectedBounds = await resultRow.boundingBox();

  await resultRow.click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect.poll(() => resultRow.boundingBox()).toEqual(expectedBounds);
});

test("filters narrow a dataset of thousands of series to a key", async ({ page }) => {
  await page.getByRole("button", { name: "Data scheme" }).click();
  await page.getByRole("radio", { name: /^All/ }).click();
  await page.getByRole("button", { name: "Macroeconomic statistics" }).click();
  await page.getByRole("button", { name: "Consumer prices HICP" }).click();
  await expect(page.getByText("More than 200 series match")).toBeVisible();

  await page.getByRole("button", { name: /^Country or area \d+ options/ }).click();
  await page.getByRole("checkbox", { name: "Austria" }).click();
  await page.getByRole("button", { name: "Apply" }).click();

  await expect(page.getByRole("button", { name: "Copy key HICP..AT...." })).toBeVisible();
  await expect(page.getByText("HICP.M.AT.N.000000.4D0.ANR")).toBeVisible();
});
