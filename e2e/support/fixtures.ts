import path from "node:path";
import { test as baseTest, expect, type Page, type Route } from "@playwright/test";
import { ROOT_DIRECTORY } from "../../scripts/support/environment";
import { API_URL_GLOB, servePreview } from "./preview";
import { getTestEnvironment } from "./testEnvironment";

const API_HANDLERS = {
  online: (route: Route) => route.fallback(),
  offline: (route: Route) => route.abort("internetdisconnected"),
  // A route that is never answered stays pending.
  loading: () => {},
  500: (route: Route) => route.fulfill({ status: 500, json: { detail: "Internal Server Error" } }),
  404: (route: Route) => route.fulfill({ status: 404, json: { detail: "Not Found" } }),
};

interface Fixtures {
  /** Applies to every later API request. `offline` also takes the browser offline. */
  setApiState: (state: keyof typeof API_HANDLERS) => Promise<void>;
  /** Writes screenshots/<project>/<name>.png, once the page has stopped changing. */
  saveScreenshot: (name: string) => Promise<void>;
}

async function saveStableScreenshot(page: Page, filePath: string): Promise<void> {
  await expect(async () => {
    const previousImage = await page.screenshot({ animations: "disabled" });
    const image = await page.screenshot({ animations: "disabled", path: filePath });
    expect(image.equals(previousImage), "two consecutive screenshots are equal").toBe(true);
  }).toPass();
}

export const test = baseTest.extend<Fixtures>({
  context: async ({ context }, provide) => {
    const { previewDirectory, serverUrl } = getTestEnvironment();
    await servePreview(context, previewDirectory, serverUrl);
    const uncaughtErrors: Error[] = [];
    context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
    await provide(context);
    await context.unrouteAll({ behavior: "ignoreErrors" });
    expect(uncaughtErrors, "the page has no uncaught errors").toEqual([]);
  },
  setApiState: async ({ context }, provide) => {
    let apiState: keyof typeof API_HANDLERS = "online";
    await context.route(API_URL_GLOB, (route) => API_HANDLERS[apiState](route));
    await provide(async (state) => {
      apiState = state;
      await context.setOffline(state === "offline");
    });
  },
  saveScreenshot: async ({ page }, provide, { project }) => {
    await provide((name) =>
      saveStableScreenshot(page, path.join(ROOT_DIRECTORY, "screenshots", project.name, `${name}.png`)),
    );
  },
});

export { expect };
