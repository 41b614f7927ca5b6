import { expect, test } from "./support/fixtures";

const STEP_COUNT = 10;

test.use({ hasTouch: true });

test.beforeEach(({ page }) => page.goto("/#series?key=HICP.M.U2.N.000000.4D0.ANR&start=2020-01-01&end=2020-12-31"));

/** Moves a finger from the centre of the chart, and returns the function that lifts it. */
async function dragOnChart(page, distanceX, distanceY) {
  await expect(page.getByRole("slider")).toBeVisible();
  const { x, y, width, height } = await page.getByRole("slider").boundingBox();
  const protocol = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const progress = step / STEP_COUNT;
    await protocol.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: x + width / 2 + distanceX * progress, y: y + height / 2 + distanceY * progress }],
    });
  }
  return () => protocol.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("a horizontal drag reads out the chart until the finger lifts", async ({ page }) => {
  const liftFinger = await dragOnChart(page, -160, 0);
  await expect(page.getByText("% year on year · Jan 2020")).toBeVisible();

  await liftFinger();
  await expect(page.getByText("% year on year · Jan 2020")).toBeHidden();
});

test("a vertical drag on the chart scrolls the screen and reads out nothing", async ({ page }) => {
  await dragOnChart(page, 10, -250);

  await expect(page.getByRole("tablist")).not.toBeInViewport();
  await expect(page.getByRole("button", { name: /^Clear / })).toBeHidden();
});

test("a tap reads out the full-screen chart", async ({ page }) => {
  await page.getByRole("button", { name: "Full screen" }).click();
  await page.setViewportSize({ width: 844, height: 390 });

  await page.getByRole("slider").tap({ position: { x: 6, y: 60 } });

  await expect(page.getByText("% year on year · Jan 2020")).toBeVisible();
});
