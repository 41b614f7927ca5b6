import { expect, test } from "./support/fixtures";
import { openBasket } from "./support/navigation";

test("an analyst maps government debt, reads a country and goes back in time", async ({ page }) => {
  await page.goto("/");
  await openBasket(page, "Government finance");
  await page.getByRole("button", { name: "Government debt" }).first().click();
  await page.getByRole("button", { name: "By country" }).click();
  await expect(page.getByText(/^% of GDP · 27 EU countries · latest, Q\d \d{4}$/)).toBeVisible();

  // Sweden is just above the centre of the map.
  const map = page.getByRole("img", { name: "Map of the EU" });
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width * 0.55, y: height * 0.35 } });
  await expect(page.getByRole("status").filter({ hasText: "Sweden" })).toContainText(/\d%.* of 27/);

  await page.getByRole("slider", { name: "Period" }).click();
  await expect(page.getByText(/^% of GDP · 27 EU countries · Q\d \d{4}$/)).toBeVisible();

  await page.getByRole("button", { name: /^Estonia, / }).click();
  await expect(page.getByRole("status").filter({ hasText: "Estonia" })).toBeInViewport();
});
