import { expect, test } from "../support/fixtures";

const DOLLAR_LINK = "/#series?key=EXR.D.USD.EUR.SP00.A";

async function openShareSheet(page, link) {
  await page.goto(link);
  await page.getByRole("button", { name: "Share" }).click();
  await expect(page.getByRole("button", { name: "Copy link" })).toBeInViewport();
}

test("the Share sheet", async ({ page, saveScreenshot }) => {
  await openShareSheet(page, DOLLAR_LINK);
  await saveScreenshot("share");
});

test("the Share sheet for an empty range", async ({ page, saveScreenshot }) => {
  await openShareSheet(page, `${DOLLAR_LINK}&start=1980-01-01&end=1980-12-31`);
  await saveScreenshot("share-empty-range");
});

test("a failed export", async ({ page, saveScreenshot }) => {
  await openShareSheet(page, DOLLAR_LINK);
  // The preview's download fails without it.
  await page.evaluate(() => delete URL.createObjectURL);
  await page.getByRole("button", { name: "PDF report" }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await saveScreenshot("share-failed");
});

test("a workbook that is too large", async ({ page, saveScreenshot }) => {
  await openShareSheet(page, "/#series?key=EXR.D.CHF+GBP+JPY+SEK+USD.EUR.SP00.A&range=Max");
  await page.getByRole("button", { name: "Excel workbook" }).click();
  await expect(page.getByRole("button", { name: "Use CSV" })).toBeVisible();
  await saveScreenshot("share-workbook-too-large");
});
